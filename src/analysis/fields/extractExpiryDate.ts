import { getSentence } from '../text/sentences';
import { hasTerm, isPrecededBy } from '../text/terms';
import type { DateMention, ParsedText } from '../text/types';
import type { Classification } from './classifyDocument';

/** The "valid until" date of a passport, permit or voucher. */
export function extractExpiryDate(
  content: ParsedText,
  { type }: Classification,
): DateMention | null {
  // On a bill, "scadenza" and "Verfalldatum" are the due date.
  const dates = content.dates.filter(
    ({ labels }) => type !== 'bill' || !labels.includes('dueDate'),
  );
  return dates.find((date) => isEndOfValidity(content, date)) ?? null;
}

export function isEndOfValidity(content: ParsedText, date: DateMention): boolean {
  if (date.labels.includes('expiryDate')) return true;
  const isEnd = date.rangePosition === 'end' || isPrecededBy(content, date, 'until');
  return isEnd && hasTerm(content, getSentence(content, date), 'valid');
}
