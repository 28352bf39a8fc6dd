import type { DateMention, ParsedText } from '../text/types';
import type { Classification } from './classifyDocument';

/** The "valid until" date of a passport, permit or voucher. */
export function extractExpiryDate(
  content: ParsedText,
  { type }: Classification,
): DateMention | null {
  const expiryDate = content.dates.find(
    // On a bill, "scadenza" and "Verfalldatum" are the due date.
    ({ labels }) =>
      labels.includes('expiryDate') && !(type === 'bill' && labels.includes('dueDate')),
  );
  return expiryDate ?? null;
}
