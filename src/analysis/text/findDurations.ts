import {
  createMention,
  findIndexFrom,
  getMatchSpan,
  type Mention,
  sliceAfter,
  sliceBefore,
  type Span,
} from '../spans';
import type { TermConcept } from './lexicon';
import { getLeadingSpan } from './sentences';
import { getTerms, hasTerm, isFollowedBy, isPrecededBy, type Term } from './terms';
import type { Token } from './tokens';
import type { Duration, IndexedText } from './types';

const UNIT_LENGTHS: [TermConcept, Duration][] = [
  ['days', { count: 1, unit: 'days' }],
  ['weeks', { count: 7, unit: 'days' }],
  ['months', { count: 1, unit: 'months' }],
  ['years', { count: 12, unit: 'months' }],
];
const MAX_ADJECTIVE_COUNT = 2;
/** "Net 30" and "2/10 n/30" state days without a unit. */
const NET_DAYS =
  /\b(?:net[ -]?(?:[a-z-]{3,10} \()?|n\/)(7|10|14|15|20|21|28|30|45|60|90)\b(?![.,']\d| ?[%€$£]| \d{3})/g;

/** Every length of time in the text: "30 Tage", "twelve (12) months", "anni quattro". */
export function findDurations(content: IndexedText): Mention<Duration>[] {
  const numberWords = getTerms(content, 'number');
  const countedDurations = UNIT_LENGTHS.flatMap(([concept, length]) =>
    getTerms(content, concept).flatMap((unit) => {
      const number = findNumberOfUnit(content, numberWords, unit);
      if (!number || hasTerm(content, unit, 'workingDays')) return [];
      return {
        value: { count: number.value * length.count, unit: length.unit },
        start: Math.min(number.start, unit.start),
        end: Math.max(number.end, unit.end),
      };
    }),
  );
  const namedMonths = [
    ...getTerms(content, 'period'),
    ...getTerms(content, 'frequency').filter((term) => isBesideTopic(content, term)),
  ].map((term) => createMention<Duration>({ count: term.value, unit: 'months' }, term));
  const namedDays = getTerms(content, 'dayPeriod').map((term) =>
    createMention<Duration>({ count: term.value, unit: 'days' }, term),
  );
  const netDays = Array.from(content.foldedText.matchAll(NET_DAYS), (match) => {
    const { end } = getMatchSpan(match);
    const digits = match[1] ?? '';
    return {
      value: { count: Number(digits), unit: 'days' as const },
      start: end - digits.length,
      end,
    };
  });

  return [...countedDurations, ...namedMonths, ...namedDays, ...netDays]
    .sort((a, b) => a.start - b.start || b.end - a.end)
    .filter((duration, index, sorted) => duration.start >= (sorted[index - 1]?.end ?? 0));
}

/** 90 days are 3 months and 365 days are 12. Most other counts of days give a fraction. */
export function convertToMonths({ count, unit }: Duration): number {
  if (unit === 'months') return count;
  return count % 365 === 0 ? (count / 365) * 12 : count / 30;
}

function findNumberOfUnit(
  content: IndexedText,
  numberWords: Term[],
  unit: Span,
): Mention<number> | null {
  const { tokens } = content;
  const unitIndex = findIndexFrom(tokens, unit.start);
  const numberToken = tokens
    .slice(Math.max(0, unitIndex - 1 - MAX_ADJECTIVE_COUNT), unitIndex)
    .findLast((token) => !hasTerm(content, token, 'unitAdjective'));
  const numberBefore = readNumber(content, numberWords, numberToken);
  if (numberBefore) return includeRepetition(content, numberWords, numberBefore);

  return hasTerm(content, unit, 'leadingUnit')
    ? readNumber(content, numberWords, tokens[unitIndex + 1])
    : null;
}

/** Contracts write a number twice: "thirty (30)", "30 (trenta)". */
function includeRepetition(
  content: IndexedText,
  numberWords: Term[],
  number: Mention<number>,
): Mention<number> {
  const previousToken = content.tokens[findIndexFrom(content.tokens, number.start) - 1];
  const previous = readNumber(content, numberWords, previousToken);
  return previous?.value === number.value ? { ...number, start: previous.start } : number;
}

/** The number in digits or words that ends with `token`. */
function readNumber(
  { foldedText }: IndexedText,
  numberWords: Term[],
  token: Token | undefined,
): Mention<number> | null {
  if (!token) return null;
  if (/^\d{1,3}$/.test(token.text)) {
    const isPartOfNumber =
      /\d[.,]$/.test(sliceBefore(foldedText, token, 2)) ||
      /^[.,/]\d/.test(sliceAfter(foldedText, token, 2));
    return isPartOfNumber ? null : createMention(Number(token.text), token);
  }
  // "twenty-four" starts before the "four" inside it, so the longest number comes first.
  const index = findIndexFrom(numberWords, token.end);
  const nearbyWords = numberWords.slice(Math.max(0, index - 4), index);
  const number = nearbyWords.find((word) => word.end === token.end);
  // The end of an unlisted compound, such as "twenty-six", is not the number.
  if (!number || nearbyWords.some((word) => word.end === number.start - 1 && word.value >= 20)) {
    return null;
  }
  return number;
}

function isBesideTopic(content: IndexedText, frequency: Span): boolean {
  return (
    (isPrecededBy(content, frequency, 'renewal', 4) &&
      hasTerm(content, getLeadingSpan(content, frequency), 'renewal') &&
      !isFollowedBy(content, frequency, 'termination')) ||
    isFollowedBy(content, frequency, 'renewal') ||
    isPrecededBy(content, frequency, 'minimumTerm', 1) ||
    isPrecededBy(content, frequency, 'length') ||
    isPrecededBy(content, frequency, 'notice') ||
    isPrecededBy(content, frequency, 'warranty')
  );
}
