import { getHorizontalOverlap } from '../layout/bounds';
import { getHorizontalRange } from '../layout/locateSpan';
import { findCellAbove, followCells, getLeftCell } from '../layout/neighbors';
import type { Cell } from '../layout/types';
import { getSpanAt, type Span } from '../spans';
import type { TermConcept } from './lexicon';
import { getSentence } from './sentences';
import { hasTerm } from './terms';
import type { IndexedText } from './types';

/** In line heights. */
const MAX_HEADER_GAP = 3;
const MAX_LEFT_CELL_COUNT = 5;

export function getCell({ cells }: IndexedText, span: Span): Cell {
  return getSpanAt(cells, span.start);
}

export function hasWords({ foldedText }: IndexedText, { start, end }: Span): boolean {
  return /[a-z]{3}/.test(foldedText.slice(start, end));
}

/** The cells with words to the left of `value`, nearest first. */
export function getLeftLabelCells(content: IndexedText, value: Span): Cell[] {
  return followCells(getCell(content, value), MAX_LEFT_CELL_COUNT, (cell) =>
    getLeftCell(content.rows, cell),
  ).filter((cell) => hasWords(content, cell));
}

/** The cell directly over `value`. */
export function findHeaderCell(content: IndexedText, value: Span): Cell | undefined {
  const cell = getCell(content, value);
  return findCellAbove(content.rows, cell, MAX_HEADER_GAP, getHorizontalRange(cell, value));
}

/** How far two spans on different lines overlap horizontally. Negative for a gap. */
export function getColumnOverlap(content: IndexedText, first: Span, second: Span): number {
  return getHorizontalOverlap(
    getHorizontalRange(getCell(content, first), first),
    getHorizontalRange(getCell(content, second), second),
  );
}

/** The sentence of `span`, and the label to its left. */
export function getContextSpans(content: IndexedText, span: Span): Span[] {
  return [getSentence(content, span), ...getLeftLabelCells(content, span).slice(0, 1)];
}

export function isInContextOf(content: IndexedText, span: Span, concepts: TermConcept[]): boolean {
  return getContextSpans(content, span).some((range) =>
    concepts.some((concept) => hasTerm(content, range, concept)),
  );
}
