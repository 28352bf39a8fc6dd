import type { IsoDate } from '../../domain/dates';
import { findCellAbove, findCellBelow } from '../layout/neighbors';
import { selectWithin, sliceAfter, sliceBefore } from '../spans';
import { getCell, getLeftLabelCells } from '../text/labelCells';
import { getLeadingSpan, isInRunningText } from '../text/sentences';
import { isPrecededBy, selectTerms } from '../text/terms';
import type { DateMention, ParsedText } from '../text/types';
import type { Classification } from './classifyDocument';
import { DOCUMENT_NAMES } from './findHeading';
import { selectBest } from './selectBest';

const RANK = {
  ownLabel: 8,
  inHeading: 7,
  dateline: 6,
  afterOwnName: 5,
  bareLabel: 4,
  withTime: 3,
  standalone: 2,
  relatedLabel: 1,
  none: 0,
};

/** "Bern, ", "Köln, den ", "St. Gallen, am ", "Lyon le ". */
const DATELINE_PREFIX =
  /(?:^|[,\t] ?)(?:\d{4,5} )?[A-ZÀ-Ü][^\d,:\t]{1,30}(?:,\s?(?:den|am|le|il|l[iì])?|\s(?:den|le|l[iì])),?\s?$/;
/** "Basel ", "Befund vom ". */
const TOWN_OR_TITLE = /^[A-ZÀ-Ü][a-zß-ÿ-]{2,25} (?:(?:vom|du|del) )?$/;
/** "Nr. 17 vom ", "Prot. n. 17 del ". */
const DOCUMENT_NUMBER = /^(?:(?:prot\.|documento) )?n[ro°]?\.? ?\S{1,20} (?:vom|du|del|of) $/i;
const SEPARATOR = /^ [-/|·] $/;
const TIME = /^[\s,/-]{1,3}(?:um |a |at |ore )?\d\d?[:h] ?\d\d/;

/** In characters. */
const MAX_LINE_LENGTH = 60;

export function extractDocumentDate(
  content: ParsedText,
  classification: Classification,
  today: IsoDate,
): DateMention | null {
  return selectBest(content.dates, (date) => {
    const rank = rankDate(content, classification, date);
    // Without a label, a future date is more likely a deadline or an appointment.
    if (date.labels.length === 0 && rank < RANK.afterOwnName && date.value > today)
      return RANK.none;
    // A dunning letter is more recent than the bill that it quotes.
    return classification.isReminder && rank >= RANK.standalone ? Date.parse(date.value) : rank;
  });
}

function rankDate(content: ParsedText, classification: Classification, date: DateMention): number {
  if (date.rangePosition !== null) return RANK.none;
  return date.labels.length > 0
    ? rankLabelledDate(content, classification, date)
    : rankUnlabelledDate(content, classification, date);
}

function rankLabelledDate(
  content: ParsedText,
  { isReminder }: Classification,
  date: DateMention,
): number {
  switch (date.labels[0]) {
    case 'invoiceDate':
      return isReminder ? RANK.none : RANK.ownLabel;
    case 'documentDate':
      return RANK.ownLabel;
    case 'date':
      return isLineItemDate(content, date) ? RANK.none : RANK.bareLabel;
    case 'purchaseDate':
    case 'orderDate':
    case 'revisionDate':
      return RANK.relatedLabel;
    default:
      return RANK.none;
  }
}

function rankUnlabelledDate(
  content: ParsedText,
  classification: Classification,
  date: DateMention,
): number {
  if (isDateOfHeading(content, classification, date)) {
    if (getCell(content, date).rowIndex === classification.heading?.cell.rowIndex)
      return RANK.inHeading;
    // Elsewhere, the name can be that of an earlier document of the same kind.
    return isInRunningText(content, date) ? RANK.relatedLabel : RANK.afterOwnName;
  }
  if (isPrecededBy(content, date, 'until')) return RANK.none;
  if (isDateline(content, date)) return RANK.dateline;
  if (isLineItemDate(content, date)) return RANK.none;
  // A till prints the time with the date, and so does a letter that makes an appointment.
  const hasTime = TIME.test(sliceAfter(content.foldedText, date, 14));
  if (hasTime && classification.type !== 'other') return RANK.withTime;

  const leadingSpan = getLeadingSpan(content, date);
  const [preposition] = selectTerms(content, leadingSpan, ['weekday', 'on']);
  const precedingText = content.text.slice(leadingSpan.start, (preposition ?? date).start);
  if (DOCUMENT_NUMBER.test(precedingText)) return RANK.standalone;
  if (!/[a-z]{3}/i.test(precedingText)) {
    return isPrecededBy(content, date, 'after') ? RANK.none : RANK.standalone;
  }
  const isOnlyDate = content.dates.length === 1;
  return isOnlyDate && TOWN_OR_TITLE.test(precedingText) ? RANK.standalone : RANK.none;
}

function isDateline(content: ParsedText, date: DateMention): boolean {
  const [leftCell] = getLeftLabelCells(content, date);
  const { start } = leftCell?.end === date.start - 1 ? leftCell : getLeadingSpan(content, date);
  return DATELINE_PREFIX.test(
    content.text.slice(Math.max(start, date.start - MAX_LINE_LENGTH), date.start),
  );
}

/** "Rechnung Nr. 17 vom 5. Januar", but not the "Lieferschein vom" that a bill cites. */
function isDateOfHeading(
  content: ParsedText,
  { type, heading, isReminder }: Classification,
  date: DateMention,
): boolean {
  const leadingSpan = getLeadingSpan(content, date);
  const isLinked =
    isPrecededBy(content, date, 'dated', 2) ||
    SEPARATOR.test(sliceBefore(content.foldedText, date, 3));
  if (!isLinked || date.start - leadingSpan.start > MAX_LINE_LENGTH) return false;
  if (isLineItemDate(content, date) && getCell(content, date) !== heading?.cell) return false;

  const names = [leadingSpan, ...getLeftLabelCells(content, date)].flatMap((span) =>
    selectTerms(content, span, DOCUMENT_NAMES),
  );
  // In "Mahnung zur Rechnung vom …" the date is the bill's.
  if (isReminder) return names.at(-1)?.concept === 'reminderName';
  const ownName = type === 'bill' ? 'billName' : heading?.name.concept;
  return names.some((name) => name.concept === ownName);
}

/** True in a column of dates beside amounts. */
function isLineItemDate(content: ParsedText, date: DateMention): boolean {
  const cell = getCell(content, date);
  const row = content.rows[cell.rowIndex] ?? [];
  const lastCell = row.at(-1) ?? cell;
  if (selectWithin(content.amounts, lastCell).length === 0) return false;
  if (cell.columnIndex === 0) return true;
  const neighbors = [findCellBelow(content.rows, cell, 3)];
  // The last row of a column has no label of its own.
  if (date.labels.length === 0) neighbors.push(findCellAbove(content.rows, cell, 3));
  return neighbors.some((neighbor) => neighbor && selectWithin(content.dates, neighbor).length > 0);
}
