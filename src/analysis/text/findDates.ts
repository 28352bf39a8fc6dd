import type { CountryCode } from '../../domain/countries';
import { getYear, type IsoDate } from '../../domain/dates';
import { createCalendarDate } from '../calendarDate';
import { createMention, getMatchSpan, type Mention } from '../spans';
import { getLexicon } from './lexicon';
import type { IndexedText } from './types';

/** Each pattern captures three parts of the date, in the order that its name gives. */
const DAY_MONTH_YEAR_PATTERNS = [
  // Text recognition reads some periods as commas.
  /\b(\d\d?)[.,] ?(\d\d?)[.,] ?((?:19|20)\d\d)(?!\d|[.,]\d)/g,
  /\b(\d\d?)\.(\d\d?)\.(\d\d)(?!\d|[.,]\d)/g,
  // Identity documents print "14 03 2031" and "14 MAR/MARS 31".
  /\b(\d\d)(?<!\d \d\d) (\d\d) ((?:19|20)\d\d)(?! ?\d)/g,
  /\b(\d\d?)(?:er|st|nd|rd|th|[°º])?(?:\. ?|(?: day)? of |[ /-])?([a-z]{3,9})(?: ?\/ ?[a-z]{3,4})?\.?,?[ /-]?(\d{4}|\d\d)(?!\d|[.,:]\d)/g,
];
const MONTH_DAY_YEAR_PATTERN = /\b([a-z]{3,9})\.? ?(\d\d?)(?:st|nd|rd|th)?(?: ?[,.] ?| )(\d{4})\b/g;
const YEAR_MONTH_DAY_PATTERN = /\b(\d{4})(?<![a-z]-\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d|[-/.]\d)/g;
/** Month first in the United States, and day first elsewhere. */
const REGIONAL_PATTERN = /\b(\d\d?)(?: ?\/ ?|-)(\d\d?)(?: ?\/ ?|-)(\d{4}|\d\d)(?!\d|[/.]\d)/g;

const US_STATE_AND_ZIP_CODE = /[a-z], [A-Z]{2} \d{5}(?:-\d{4})?$/m;
/** Digits and a separator: what follows is the tail of a longer number. */
const NUMBER_HEAD = /\d[./-]$/;
/** A two-digit year further ahead than this belongs to the last century. */
const MAX_YEARS_AHEAD = 30;

export function findDates(
  { text, foldedText }: IndexedText,
  country: CountryCode,
  today: IsoDate,
): Mention<IsoDate>[] {
  const candidates = [
    ...DAY_MONTH_YEAR_PATTERNS.flatMap((pattern) => matchDates(foldedText, pattern, 'dmy', today)),
    ...matchDates(foldedText, MONTH_DAY_YEAR_PATTERN, 'mdy', today),
    ...matchDates(foldedText, YEAR_MONTH_DAY_PATTERN, 'ymd', today),
    ...matchDates(foldedText, REGIONAL_PATTERN, isMonthFirst(text, country) ? 'mdy' : 'dmy', today),
  ].sort((a, b) => a.start - b.start);

  const dates: Mention<IsoDate>[] = [];
  for (const date of candidates) {
    const previousEnd = dates.at(-1)?.end ?? 0;
    const precedingText = foldedText.slice(Math.max(previousEnd, date.start - 2), date.start);
    if (date.start >= previousEnd && !NUMBER_HEAD.test(precedingText)) dates.push(date);
  }
  return dates;
}

function matchDates(
  text: string,
  pattern: RegExp,
  order: 'dmy' | 'mdy' | 'ymd',
  today: IsoDate,
): Mention<IsoDate>[] {
  const dates: Mention<IsoDate>[] = [];
  for (const match of text.matchAll(pattern)) {
    const getPart = (part: string): string => match[order.indexOf(part) + 1] ?? '';
    const date = parseDateParts(getPart('y'), getPart('m'), getPart('d'), today);
    if (date) dates.push(createMention(date, getMatchSpan(match)));
  }
  return dates;
}

/** One date that is valid in only one order decides for the whole document. */
function isMonthFirst(text: string, country: CountryCode): boolean {
  for (const [date, first, second] of text.matchAll(REGIONAL_PATTERN)) {
    if (!/\/|\d{4}/.test(date) || Math.max(Number(first), Number(second)) > 31) continue;
    if (Number(first) > 12 !== Number(second) > 12) return Number(second) > 12;
  }
  return country === 'US' || US_STATE_AND_ZIP_CODE.test(text);
}

function parseDateParts(year: string, month: string, day: string, today: IsoDate): IsoDate | null {
  const monthNumber = getLexicon().monthNumbers.get(month) ?? Number(month);
  return createCalendarDate(parseYear(year, today), monthNumber, Number(day));
}

function parseYear(digits: string, today: IsoDate): number {
  if (digits.length === 4) return Number(digits);
  const year = 2000 + Number(digits);
  return year > getYear(today) + MAX_YEARS_AHEAD ? year - 100 : year;
}
