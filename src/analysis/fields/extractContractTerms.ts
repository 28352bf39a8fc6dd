import type { IsoDate } from '../../domain/dates';
import { MAX_TERM_MONTHS } from '../../domain/document';
import { countWholeMonths } from '../calendarDate';
import { createMention, findIndexFrom, type Mention, type Span } from '../spans';
import { getLeftLabelCells } from '../text/labelCells';
import type { TermConcept } from '../text/lexicon';
import { getSentence } from '../text/sentences';
import { getTerms, hasTerm, isPrecededBy } from '../text/terms';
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
  // A repair extends a warranty, which is no renewal.
  const renewal = selectMonths(content, 'renewal').find(
    (months) =>
      isInContextOf(content, months, ['contractName']) ||
      !isInContextOf(content, months, ['warranty']),
  );
  if (renewal) return renewal;

  const isAboutRenewal = (term: Span): boolean => isInContextOf(content, term, ['renewal']);
  const sameLength = getTerms(content, 'sameLength').find(isAboutRenewal);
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
    .filter((duration) => duration.topic === topic && isTermLength(content, duration))
    .map((duration) => createMention(duration.value.count, duration));
}

/** "Within", "after" and "at most" introduce time limits, not the length of a term. */
function isTermLength(content: ParsedText, duration: DurationMention): boolean {
  const { count, unit } = duration.value;
  const isTimeLimit = (['within', 'after', 'atMost'] as const).some((concept) =>
    isPrecededBy(content, duration, concept, concept === 'atMost' ? 1 : 0),
  );
  // "Frühestens nach 12 Monaten kündbar" is a minimum term all the same.
  const isLength = !isTimeLimit || isPrecededBy(content, duration, 'minimumTerm');
  return unit === 'months' && count <= MAX_TERM_MONTHS && isLength;
}

function findEndDate(content: ParsedText, startDate: DateMention): Mention<IsoDate> | undefined {
  const { dates } = content;
  if (startDate.rangePosition === 'start') return dates[findIndexFrom(dates, startDate.end)];
  return dates.find(({ labels }) => labels.includes('endDate') || labels.includes('expiryDate'));
}

function isInContextOf(content: ParsedText, span: Span, concepts: TermConcept[]): boolean {
  return [getSentence(content, span), ...getLeftLabelCells(content, span).slice(0, 1)].some(
    (range) => concepts.some((concept) => hasTerm(content, range, concept)),
  );
}
