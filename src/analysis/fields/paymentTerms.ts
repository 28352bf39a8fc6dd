import { addDays, addMonths, getMonthStart, type IsoDate, isDateInRange } from '../../domain/dates';
import { createMention, type Mention } from '../spans';
import { MAX_PAYMENT_TERM } from '../text/keywords';
import { getLeadingSpan } from '../text/sentences';
import { hasTerm, isFollowedBy, isPrecededBy } from '../text/terms';
import type { DurationMention, ParsedText } from '../text/types';

/** The last day of each payment term, counted from `docDate`. */
export function calculateTermEnds(content: ParsedText, docDate: IsoDate): Mention<IsoDate>[] {
  return content.durations
    .filter((duration) => isPaymentTerm(content, duration))
    .map((term) => createMention(calculateTermEnd(content, term, docDate), term))
    .filter(({ value }) => isDateInRange(value));
}

function isPaymentTerm(content: ParsedText, duration: DurationMention): boolean {
  const { count, unit } = duration.value;
  if (duration.topic !== 'payment' || count > MAX_PAYMENT_TERM[unit]) return false;
  // "Due after 30 days" is a term, but "interest is payable after 30 days" is not.
  const isDue =
    isPrecededBy(content, duration, 'dueDate', 1) || isFollowedBy(content, duration, 'dueDate');
  if (isPrecededBy(content, duration, 'after') && !isDue) return false;
  const countsFromDueDate = isFollowedBy(content, duration, 'fromDueDate', 1);
  if (countsFromDueDate || hasTerm(content, getLeadingSpan(content, duration), 'refund'))
    return false;
  return unit === 'days' || isPrecededBy(content, duration, 'within');
}

function calculateTermEnd(content: ParsedText, term: DurationMention, docDate: IsoDate): IsoDate {
  const { count, unit } = term.value;
  if (unit === 'months') return addMonths(docDate, count);
  if (!isFollowedBy(content, term, 'endOfMonth', 3)) return addDays(docDate, count);
  // In "60 days end of month", trade counts 30 days as one month.
  const termEnd = count % 30 === 0 ? addMonths(docDate, count / 30) : addDays(docDate, count);
  return addDays(addMonths(getMonthStart(termEnd), 1), -1);
}
