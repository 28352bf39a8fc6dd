import { getHeight } from './bounds';
import { findCellBelow, getLeftCell, getRightCell } from './neighbors';
import type { Cell, Layout } from './types';

/** In line heights. */
const MAX_LINE_GAP = 1.3;
const MAX_INDENT = 2.5;
/** A line in larger print is a heading. */
const MAX_HEIGHT_RATIO = 1.6;

const FIVE_WORDS = /^(?:\S{1,40} ){4}\S/;
const TWO_LOWER_CASE_WORDS = /(?:^| )[a-zß-ÿ].{1,60} [a-zß-ÿ]/;
const LOWER_CASE_START = /^[a-zß-ÿ]{1,30}(?:[ ,;'’]|\.?$|\. )/;
/** The second half of "three (3) years". */
const NUMBER_IN_PARENTHESES = /^\(\d{1,3}\) [a-z]/;
const LABEL_START = /^[A-ZÀ-Ü][^\s:.]{0,30}(?: [^\s:.]{1,30}){0,3} ?:/;
const LIST_ITEM_START = /^(?:[-–•*§]|\(?[a-z\d]\)|\d\d?\.\d\d? |(?:Art|ART)\S{0,5} \d)/;
/** A line that ends in a lower-case word or a comma is not a heading or an address. */
const OPEN_END = /(?: [a-zß-ÿ'’]{1,30}|[,-])$/;
const HYPHENATED_END = /[a-zß-ÿ][-\u00ad]$/;
/** Only running text fills a line of this many characters. */
const FULL_LINE_LENGTH = 60;
const COLUMN_LINE_LENGTH = 35;
const MIN_PROSE_LENGTH = 15;
/** A line that is much shorter than the next one had room for more words. */
const MIN_LENGTH_RATIO = 0.65;

/**
 * Writes the cells into one text, and sets their `start` and `end`. A wrapped line directly follows
 * the line that it continues, so the sentences of side-by-side columns stay whole.
 */
export function joinCells(rows: Cell[][]): Pick<Layout, 'text' | 'cells'> {
  const writtenCells = new Set<Cell>();
  let text = '';
  let previous: Cell | undefined;

  for (const firstLine of rows.flat()) {
    if (writtenCells.has(firstLine)) continue;
    if (previous) text += previous.rowIndex === firstLine.rowIndex ? '\t' : '\n';

    let line: Cell | undefined = firstLine;
    while (line) {
      writtenCells.add(line);
      const continuation = findContinuation(rows, line);
      const next = continuation && !writtenCells.has(continuation) ? continuation : undefined;
      const isHyphenated = next && HYPHENATED_END.test(line.text) && /^[a-zß-ÿ]/.test(next.text);
      line.start = text.length;
      text += isHyphenated ? line.text.slice(0, -1) : line.text;
      line.end = text.length;
      if (next && !isHyphenated) text += ' ';
      previous = line;
      line = next;
    }
  }
  return { text, cells: [...writtenCells] };
}

function findContinuation(rows: Cell[][], line: Cell): Cell | undefined {
  const next = findCellBelow(rows, line, MAX_LINE_GAP);
  if (!next || Math.abs(next.left - line.left) > getHeight(line) * MAX_INDENT) return undefined;
  if (getHeight(next) > getHeight(line) * MAX_HEIGHT_RATIO) return undefined;
  if (!isWrapped(line.text, next.text)) return undefined;
  return isTableCell(rows, line) && isTableCell(rows, next) ? undefined : next;
}

function isTableCell(rows: Cell[][], cell: Cell): boolean {
  const neighbor = getRightCell(rows, cell) ?? getLeftCell(rows, cell);
  return neighbor !== undefined && !FIVE_WORDS.test(neighbor.text);
}

function isWrapped(line: string, nextLine: string): boolean {
  if (LOWER_CASE_START.test(nextLine) || NUMBER_IN_PARENTHESES.test(nextLine)) return true;
  if (line.length < MIN_PROSE_LENGTH || LABEL_START.test(nextLine)) return false;

  const isOpenEnded = OPEN_END.test(line);
  if (line.length >= FULL_LINE_LENGTH) return isOpenEnded || !LIST_ITEM_START.test(nextLine);
  if (line.length < nextLine.length * MIN_LENGTH_RATIO || LIST_ITEM_START.test(nextLine)) {
    return false;
  }
  const proseSigns = [
    isOpenEnded,
    TWO_LOWER_CASE_WORDS.test(line),
    line.length >= COLUMN_LINE_LENGTH,
  ];
  return proseSigns.filter(Boolean).length >= 2;
}
