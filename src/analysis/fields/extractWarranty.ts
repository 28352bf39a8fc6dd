import type { IsoDate } from '../../domain/dates';
import { MAX_WARRANTY_MONTHS } from '../../domain/document';
import { countWholeMonths } from '../calendarDate';
import { createMention, type Mention } from '../spans';
import { getLeadingSpan } from '../text/sentences';
import { hasTerm, isFollowedBy, isPrecededBy } from '../text/terms';
import type { DateMention, Duration, DurationMention, ParsedText } from '../text/types';
import type { Classification } from './classifyDocument';
import { isEndOfValidity } from './extractExpiryDate';
import { selectBest } from './selectBest';

/** The labelled date of the purchase, or else the date of the receipt, bill or certificate. */
export function extractPurchaseDate(
  content: ParsedText,
  { type, isReminder }: Classification,
  docDate: DateMention | null,
): DateMention | null {
  const labelledDate = content.dates.find(({ labels }) => labels.includes('purchaseDate'));
  if (labelledDate) return labelledDate;
  if (isReminder || type === 'contract' || type === 'other') return null;
  const isProofOfPurchase = type === 'warranty' || content.amounts.length > 0;
  return isProofOfPurchase && !docDate?.labels.includes('revisionDate') ? docDate : null;
}

/** The stated length of the main warranty, or else the months up to its printed end. */
export function extractWarrantyMonths(
  content: ParsedText,
  { type }: Classification,
  purchaseDate: IsoDate | null,
): Mention<number> | null {
  const duration = selectBest(content.durations, (candidate) =>
    scoreWarrantyDuration(content, candidate, type === 'warranty'),
  );
  if (duration) return createMention(convertToMonths(duration.value), duration);
  if (type !== 'warranty' || purchaseDate === null) return null;

  const endDate = content.dates.find(
    (date) => date.labels.includes('endDate') || isEndOfValidity(content, date),
  );
  const monthCount = endDate && countWholeMonths(purchaseDate, endDate.value);
  return monthCount && monthCount <= MAX_WARRANTY_MONTHS
    ? createMention(monthCount, endDate)
    : null;
}

function scoreWarrantyDuration(
  content: ParsedText,
  duration: DurationMention,
  isWarrantyDocument: boolean,
): number {
  const monthCount = convertToMonths(duration.value);
  if (!Number.isInteger(monthCount) || monthCount > MAX_WARRANTY_MONTHS) return 0;

  const countsFromPurchase = isFollowedBy(content, duration, 'purchaseDate', 6);
  const isImplied =
    isWarrantyDocument &&
    (duration.topic === 'length' || (duration.topic === null && countsFromPurchase));
  const leadingSpan = getLeadingSpan(content, duration);
  const isStated =
    duration.topic === 'warranty' ||
    (duration.topic === 'minimumTerm' && hasTerm(content, leadingSpan, 'warranty'));
  if (!isStated && !isImplied) return 0;

  // "Within 30 days" is the time to report a defect.
  const isTimeLimit = isPrecededBy(content, duration, 'within');
  const isInDays = duration.value.unit === 'days';
  if ((isTimeLimit || isImplied) && monthCount < 6) return 0;
  const isSpecial = hasTerm(content, leadingSpan, 'specialWarranty');
  return isSpecial || isTimeLimit || isInDays ? 1 : 2;
}

/** A 90-day warranty lasts 3 months, and a 365-day warranty 12. */
function convertToMonths({ count, unit }: Duration): number {
  if (unit === 'months') return count;
  return count % 365 === 0 ? (count / 365) * 12 : count / 30;
}
