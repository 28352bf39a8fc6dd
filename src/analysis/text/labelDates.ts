import { maxBy } from 'es-toolkit/array/maxBy';

import type { IsoDate } from '../../domain/dates';
import { getRightCell } from '../layout/neighbors';
import type { Mention, Span } from '../spans';
import { findHeaderCell, getColumnOverlap, getLeftLabelCells, hasWords } from './labelCells';
import type { TermConcept } from './lexicon';
import { getLeadingSpan } from './sentences';
import { countTokensBetween, isPrecededBy, selectTerms, type Term } from './terms';
import type { DateMention, IndexedText } from './types';

const DATE_LABELS: TermConcept[] = [
  'invoiceDate',
  'documentDate',
  'revisionDate',
  'date',
  'dueDate',
  'purchaseDate',
  'orderDate',
  'startDate',
  'endDate',
  'expiryDate',
  'birthDate',
  'otherDate',
];
const PREPOSITIONS: TermConcept[] = ['weekday', 'on', 'from', 'until'];
/** In tokens. */
const MAX_LABEL_GAP = 5;
const AMOUNT_CELL = /^[€$£]?[\d']{1,7}[.,]\d\d(?: ?€)?$/;
const RANGE_DASH = /^\s?-\s?$/;

/** Gives each date the label that stands before it, to its left or over it. */
export function labelDates(content: IndexedText, dates: Mention<IsoDate>[]): DateMention[] {
  return dates.map((date, index) => {
    const previous = dates[index - 1];
    const next = dates[index + 1];
    if (previous && isRange(content, previous, date)) {
      return { ...date, labels: [], rangePosition: 'end' };
    }
    return {
      ...date,
      labels: findLabelTerms(content, date, previous).map(({ concept }) => concept),
      rangePosition: next && isRange(content, date, next) ? 'start' : null,
    };
  });
}

function isRange(content: IndexedText, first: Mention<IsoDate>, second: Mention<IsoDate>): boolean {
  if (first.value > second.value || countTokensBetween(content, first, second) > 3) return false;
  const gap = { start: first.end, end: second.start };
  if (RANGE_DASH.test(content.foldedText.slice(gap.start, gap.end))) return true;
  // "Zahlen Sie die Rechnung vom 3.1. bis 5.2." has the words of a period, but is none.
  if (isPrecededBy(content, first, 'billName', 1)) return false;
  const [connector] = selectTerms(content, gap, ['rangeTo']);
  return connector !== undefined && !hasWords(content, { start: gap.start, end: connector.start });
}

function findLabelTerms(content: IndexedText, date: Span, previous: Span | undefined): Term[] {
  const leadingSpan = getLeadingSpan(content, date, previous);
  const inlineLabel = findFinalLabel(content, leadingSpan);
  if (inlineLabel.length > 0 || leadingSpan.start === previous?.end) return inlineLabel;

  const [preposition] = selectTerms(content, leadingSpan, PREPOSITIONS);
  if (hasWords(content, { ...leadingSpan, end: preposition?.start ?? date.start })) return [];

  const [leftCell] = getLeftLabelCells(content, date);
  const isBesideDate = leftCell && !(previous && previous.start > leftCell.end);
  const leftLabel = isBesideDate ? findFinalLabel(content, leftCell) : [];
  // In a table, the cell on the left describes the row, and the header names the date.
  const isOwnLabel = leftLabel.some(({ concept }) => concept !== 'otherDate');
  const headerLabel = isOwnLabel ? [] : findHeaderLabel(content, date);
  return headerLabel.length > 0 ? headerLabel : leftLabel;
}

/** The meanings of the label at the end of `range`. */
function findFinalLabel(content: IndexedText, range: Span): Term[] {
  const terms = selectTerms(content, range, DATE_LABELS);
  const last = terms.at(-1);
  if (!last) return [];
  const gap = { start: last.end, end: range.end };
  const gapLength = countTokensBetween(content, last, { start: range.end, end: range.end });
  if (gapLength > MAX_LABEL_GAP || /\d{3}|\d[./]\d/.test(content.text.slice(gap.start, gap.end))) {
    return [];
  }

  // Further words change what a label dates: "date de pose", "date de facture précédente".
  const isQualified = /^ [a-z' ]{7}/.test(content.foldedText.slice(gap.start, gap.end));
  if (isQualified && (last.concept === 'date' || last.concept === 'invoiceDate')) {
    return [{ ...last, concept: 'otherDate' }];
  }
  const previous = terms.at(-2);
  const isCompound =
    last.concept === 'date' && previous && countTokensBetween(content, previous, last) <= 0;
  return terms.filter((term) => term.start === (isCompound ? previous : last).start);
}

/** Text recognition can join the headers of a table into one cell; the one over the date counts. */
function findHeaderLabel(content: IndexedText, date: Span): Term[] {
  const header = findHeaderCell(content, date);
  if (!header || /\d\d/.test(header.text)) return [];
  // "Balance due" names the amount beside it, not the date under it.
  if (AMOUNT_CELL.test(getRightCell(content.rows, header)?.text ?? '')) return [];
  const terms = selectTerms(content, header, DATE_LABELS);
  const nearest = maxBy(terms, (term) => getColumnOverlap(content, term, date));
  return nearest ? findFinalLabel(content, { start: header.start, end: nearest.end }) : [];
}
