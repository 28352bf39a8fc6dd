import type { IsoDate } from '../../domain/dates';
import { MAX_WARRANTY_MONTHS } from '../../domain/document';
import { countWholeMonths } from '../calendarDate';
import { createMention, findIndexFrom, type Mention } from '../spans';
import { convertToMonths } from '../text/findDurations';
import { getLeadingSpan, getSentence } from '../text/sentences';
import { hasTerm, isFollowedBy, isPrecededBy, selectTerms } from '../text/terms';
import type { DateMention, DurationMention, ParsedText } from '../text/types';
import type { Classification } from './classifyDocument';
import { isEndOfValidity } from './extractExpiryDate';
import { selectBest } from './selectBest';

const RANK = { main: 3, implied: 2, special: 1, none: 0 };
const MIN_IMPLIED_MONTHS = 12;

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
    rankWarrantyDuration(content, candidate, type === 'warranty'),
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

function rankWarrantyDuration(
  content: ParsedText,
  duration: DurationMention,
  isWarrantyDocument: boolean,
): number {
  const monthCount = convertToMonths(duration.value);
  if (!Number.isInteger(monthCount) || monthCount > MAX_WARRANTY_MONTHS) return RANK.none;

  const previous = content.durations[findIndexFrom(content.durations, duration.start) - 1];
  const isSpecial = hasTerm(
    content,
    getLeadingSpan(content, duration, previous),
    'specialWarranty',
  );
  // "Within 30 days" is the time to report a defect.
  if (duration.topic === 'warranty' && !isPrecededBy(content, duration, 'within')) {
    return isSpecial || duration.value.unit === 'days' ? RANK.special : RANK.main;
  }
  if (monthCount < MIN_IMPLIED_MONTHS || isPrecededBy(content, duration, 'after')) return RANK.none;
  if (!impliesWarranty(content, duration, isWarrantyDocument)) return RANK.none;
  return isSpecial ? RANK.special : RANK.implied;
}

/** "The seller is liable for defects for two years", or "Duration: 2 years" on a certificate. */
function impliesWarranty(
  content: ParsedText,
  duration: DurationMention,
  isWarrantyDocument: boolean,
): boolean {
  const { topic } = duration;
  if (topic === 'warranty') return true;
  if (topic === 'renewal' || topic === 'notice') return false;
  const sentence = getSentence(content, duration);
  if (hasTerm(content, sentence, 'defect')) return true;
  if (topic === 'other') return false;
  if (
    selectTerms(content, sentence, ['warranty', 'otherTopic']).some(
      ({ concept }) => concept === 'warranty',
    )
  ) {
    return true;
  }
  return (
    isWarrantyDocument && (topic !== null || isFollowedBy(content, duration, 'purchaseDate', 6))
  );
}
