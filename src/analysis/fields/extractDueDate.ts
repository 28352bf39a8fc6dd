import { maxBy } from 'es-toolkit/array/maxBy';
import { partition } from 'es-toolkit/array/partition';

import type { IsoDate } from '../../domain/dates';
import { createMention, type Mention, selectWithin, type Span } from '../spans';
import {
  findHeaderCell,
  getContextSpans,
  getLeftLabelCells,
  isInContextOf,
} from '../text/labelCells';
import { getLeadingSpan, getSentence, isInRunningText } from '../text/sentences';
import { getTerms, hasTerm, isPrecededBy, selectTerms } from '../text/terms';
import type { DateMention, ParsedText } from '../text/types';
import type { Classification } from './classifyDocument';
import { calculateTermEnds } from './paymentTerms';

/** A printed deadline, or else the end of the payment term counted from `docDate`. */
export function extractDueDate(
  content: ParsedText,
  { type, isReminder }: Classification,
  docDate: IsoDate | null,
): Mention<IsoDate> | null {
  const printedDates = findPrintedDueDates(content).filter(
    (date) => type === 'bill' || type === null || !date.labels.includes('expiryDate'),
  );
  if (docDate === null) return selectNetDeadline(content, printedDates);

  // A dunning letter quotes the deadline that has passed.
  const comingDates = printedDates.filter((date) => date.value >= docDate);
  const printedDeadline = selectNetDeadline(content, comingDates);
  // The payment terms of a contract or an offer apply to later bills.
  if (printedDeadline || (type !== 'bill' && type !== null)) return printedDeadline;
  return (
    selectNetDeadline(content, calculateTermEnds(content, docDate)) ??
    selectNetDeadline(content, findImpliedDueDates(content, docDate)) ??
    (isReminder ? null : selectNetDeadline(content, printedDates)) ??
    findImmediateDeadline(content, docDate)
  );
}

/** In reading order, but the fields of a form come before running text. */
export function findPrintedDueDates(content: ParsedText): DateMention[] {
  const dueDates = content.dates.filter(
    (date) =>
      date.rangePosition === null &&
      !isPrecededBy(content, date, 'next', 2) &&
      (date.labels.includes('dueDate') || isRequestedPaymentDate(content, date)),
  );
  return partition(dueDates, (date) => !isInRunningText(content, date)).flat();
}

/** The first deadline without a discount. Of several in one sentence, that is the latest. */
export function selectNetDeadline(
  content: ParsedText,
  deadlines: Mention<IsoDate>[],
): Mention<IsoDate> | null {
  const sortedDeadlines = [...deadlines].sort((a, b) => a.start - b.start);
  for (const deadline of deadlines) {
    const sentence = getSentence(content, deadline);
    const conditions = getContextSpans(content, deadline).flatMap((span) =>
      selectTerms(content, span, ['discount', 'withoutDiscount']).map((term) => term.concept),
    );
    const hasDiscount = conditions.includes('discount');
    const hasPercentage = content.text.slice(sentence.start, sentence.end).includes('%');
    const alternatives = selectWithin(sortedDeadlines, sentence);
    if (alternatives.length > 1 && (hasDiscount || hasPercentage)) {
      return maxBy(alternatives, ({ value }) => Date.parse(value)) ?? null;
    }
    if (!hasDiscount || conditions.includes('withoutDiscount')) return deadline;
  }
  return null;
}

/** "Begleichen Sie die Summe bis …", "wird am … abgebucht", "2. Rate …". */
function isRequestedPaymentDate(content: ParsedText, date: DateMention): boolean {
  if (date.labels.some((label) => label !== 'otherDate')) return false;
  const sentence = getSentence(content, date);
  if (selectTerms(content, sentence, ['paymentReceived', 'refund', 'termination']).length > 0) {
    return false;
  }
  if (!isInRunningText(content, date) && isInContextOf(content, date, ['instalment'])) {
    return !isPrecededBy(content, date, 'dated');
  }
  if (isPrecededBy(content, date, 'until', 2)) return isAboutPayment(content, date);
  return isPrecededBy(content, date, 'on') && hasTerm(content, sentence, 'fallsDue');
}

function isAboutPayment(content: ParsedText, span: Span): boolean {
  const sentence = getSentence(content, span);
  const label = getLeftLabelCells(content, sentence)[0] ?? findHeaderCell(content, sentence);
  const hasOwnSubject = getLeadingSpan(content, span).start < span.start - 20;
  return (
    hasTerm(content, sentence, 'payment') ||
    hasTerm(content, sentence, 'withoutDiscount') ||
    (!hasOwnSubject && label !== undefined && hasTerm(content, label, 'payment'))
  );
}

/** A payment after `docDate` has not been made yet: "Bonifico al …", "Zahlungsdatum …". */
function findImpliedDueDates(content: ParsedText, docDate: IsoDate): DateMention[] {
  return content.dates.filter(
    (date) =>
      date.value > docDate &&
      date.rangePosition === null &&
      date.labels.every((label) => label === 'otherDate') &&
      isInContextOf(content, date, ['payment', 'fallsDue']) &&
      !isInContextOf(content, date, [
        'next',
        'paymentReceived',
        'refund',
        'termination',
        'otherTopic',
      ]),
  );
}

/** "Zahlbar sofort" and "due on receipt", unless a number of days goes with it. */
function findImmediateDeadline(content: ParsedText, docDate: IsoDate): Mention<IsoDate> | null {
  const term = getTerms(content, 'immediately').find((candidate) => {
    const sentence = getSentence(content, candidate);
    const isQualified =
      selectWithin(content.durations, sentence).length > 0 ||
      selectTerms(content, sentence, ['condition', 'otherTopic']).length > 0 ||
      /\d/.test(content.text.slice(sentence.start, candidate.start));
    return !isQualified && isAboutPayment(content, candidate);
  });
  return term ? createMention(docDate, term) : null;
}
