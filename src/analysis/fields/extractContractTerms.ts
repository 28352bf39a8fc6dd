import type { IsoDate } from '../../domain/dates';
import { MAX_TERM_MONTHS } from '../../domain/document';
import { countWholeMonths } from '../calendarDate';
import { createMention, findIndexFrom, type Mention, type Span } from '../spans';
import { convertToMonths } from '../text/findDurations';
import { isInContextOf } from '../text/labelCells';
import { getTerms, isFollowedBy, isPrecededBy } from '../text/terms';
import type { DateMention, DurationMention, DurationTopic, ParsedText } from '../text/types';
import type { Classification } from './classifyDocument';
import { selectBest } from './selectBest';

const NO_RENEWAL = 0;
const UNTIL_CANCELLED = 1;

export function extractStartDate(
  content: ParsedText,
  { type }: Classification,
): DateMention | null {
  return selectBest(content.dates, (date) => {
    if (date.labels.includes('startDate')) return 2;
    const isStart = date.rangePosition === 'start' || isPrecededBy(content, date, 'from');
    if (type !== 'contract' || !isStart) return 0;
    return isInContextOf(content, date, ['contractName', 'minimumTerm', 'length']) ? 1 : 0;
  });
}

/** The stated minimum term, or else the months from `startDate` to the printed end. */
export function extractMinimumTerm(
  content: ParsedText,
  { type }: Classification,
  startDate: DateMention | null,
): Mention<number> | null {
  const minimumTerm = selectMonths(content, 'minimumTerm').find(
    (months) => type === 'contract' || !isInContextOf(content, months, ['warranty']),
  );
  if (minimumTerm) return minimumTerm;

  const lengths = selectMonths(content, 'length');
  const length =
    lengths.find((months) => isInContextOf(content, months, ['contractName'])) ??
    (type === 'contract' ? lengths[0] : undefined);
  if (length) return length;

  const endDate = type === 'contract' && startDate && findEndDate(content, startDate);
  const monthCount = endDate && countWholeMonths(startDate.value, endDate.value);
  return monthCount && monthCount <= MAX_TERM_MONTHS ? createMention(monthCount, endDate) : null;
}

export function extractRenewal(
  content: ParsedText,
  minTermMonths: number | null,
): Mention<number> | null {
  // Warranties and time limits are extended too.
  const renewal = selectMonths(content, 'renewal').find(
    (months) =>
      isInContextOf(content, months, ['contractName', 'termination']) ||
      !isInContextOf(content, months, ['warranty', 'timeLimit']),
  );
  if (renewal) return renewal;

  const isAboutRenewal = (term: Span): boolean => isInContextOf(content, term, ['renewal']);
  const sameLength = getTerms(content, 'same')
    .filter(
      (term) => isFollowedBy(content, term, 'length') || isPrecededBy(content, term, 'length'),
    )
    .find(isAboutRenewal);
  if (sameLength) return minTermMonths === null ? null : createMention(minTermMonths, sameLength);

  const indefinite = getTerms(content, 'indefinite').find(isAboutRenewal);
  if (indefinite) return createMention(UNTIL_CANCELLED, indefinite);

  const noRenewal = getTerms(content, 'noRenewal').find(
    (term) => !isInContextOf(content, term, ['condition', 'otherTopic']),
  );
  return noRenewal ? createMention(NO_RENEWAL, noRenewal) : null;
}

function selectMonths(content: ParsedText, topic: DurationTopic): Mention<number>[] {
  return content.durations
    .filter(({ value }) => value.unit === 'months' || topic !== 'length')
    .filter((duration) => duration.topic === topic && !isTimeLimit(content, duration))
    .map((duration) => createMention(convertToMonths(duration.value), duration))
    .filter(({ value }) => Number.isInteger(value) && value <= MAX_TERM_MONTHS);
}

/** "Within a year", "at most a year" and "a year after termination" are not the length of a term. */
function isTimeLimit(content: ParsedText, duration: DurationMention): boolean {
  // "Frühestens nach 12 Monaten kündbar" is a minimum term all the same.
  if (isPrecededBy(content, duration, 'minimumTerm')) return false;
  if (isPrecededBy(content, duration, 'within') || isPrecededBy(content, duration, 'after')) {
    return true;
  }
  if (duration.topic === 'renewal') return false;
  const isAfterEnd =
    isFollowedBy(content, duration, 'after') &&
    (isFollowedBy(content, duration, 'termination', 3) ||
      isFollowedBy(content, duration, 'endDate', 3));
  return isAfterEnd || isPrecededBy(content, duration, 'atMost', 1);
}

function findEndDate(content: ParsedText, startDate: DateMention): Mention<IsoDate> | undefined {
  const { dates } = content;
  if (startDate.rangePosition === 'start') return dates[findIndexFrom(dates, startDate.end)];
  return dates.find(({ labels }) => labels.includes('endDate') || labels.includes('expiryDate'));
}
