import { countrySpecs } from 'ibantools';

import {
  isQrIban,
  isValidCreditorReference,
  isValidIban,
  isValidQrReference,
} from '../../domain/paymentCodes';
import { createMention, getMatchSpan, type Mention, type Span } from '../spans';
import { findHeaderCell, isInContextOf } from '../text/labelCells';
import { hasTerm } from '../text/terms';
import type { ParsedText } from '../text/types';
import { selectBest } from './selectBest';

/** Letters that text recognition returns for digits. */
const DIGITS_BY_LETTER: Record<string, string> = {
  O: '0',
  Q: '0',
  D: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};
/** After the check digits, an Italian IBAN has one letter and a British or Dutch one has four. */
const LEADING_LETTER_COUNTS = [0, 1, 4];

const IBAN_START = /[A-Z1l][A-Z](?<=(?:\b|IBAN)..)(?: ?[\dOoIlSB]){2}(?=[ -]?[A-Z\d])/g;
const MAX_PRINTED_IBAN_LENGTH = 50;
const LOWER_CASE_WORD = /[a-z]{4}/;
const QR_REFERENCE = /\b[\dO](?: ?[\dOoIlSB]){26}\b/g;
const CREDITOR_REFERENCE = /\bRF[\dOIlSB]{2}(?: ?[A-Z\d]{1,4}){1,6}\b/g;

/** The account to pay into: the one on the payment part, or else the first that is printed. */
export function extractIban(content: ParsedText): Mention<string> | null {
  const ibans = Array.from(content.text.matchAll(IBAN_START)).flatMap(
    (match) => readIban(content.text, match.index) ?? [],
  );
  return selectBest(ibans, (iban) => {
    const header = findHeaderCell(content, iban);
    if (isQrIban(iban.value) || (header && hasTerm(content, header, 'creditorHeading'))) return 2;
    return isDebtorAccount(content, iban) ? 0 : 1;
  });
}

/** The first QR reference or creditor reference with a valid checksum. */
export function extractReference({ text }: ParsedText): Mention<string> | null {
  for (const match of text.matchAll(QR_REFERENCE)) {
    const reference = restoreDigits(match[0].replaceAll(' ', ''));
    if (isValidQrReference(reference)) return createMention(reference, getMatchSpan(match));
  }
  for (const match of text.matchAll(CREDITOR_REFERENCE)) {
    const code = match[0].replaceAll(' ', '');
    const reference = listReadings(code).find(isValidCreditorReference);
    if (reference) return createMention(reference, getMatchSpan(match));
  }
  return null;
}

/** Reads as many characters as the country's IBAN has, however they are grouped. */
function readIban(text: string, start: number): Mention<string> | null {
  const country = text.slice(start, start + 2).replace(/^[1l]/, 'I');
  const length = countrySpecs[country]?.chars;
  if (!length) return null;

  const printedText = text.slice(start, start + MAX_PRINTED_IBAN_LENGTH);
  const characters = Array.from(printedText.matchAll(/[A-Za-z\d]/g)).slice(0, length);
  const account = characters.slice(2).join('');
  if (characters.length < length || LOWER_CASE_WORD.test(account)) return null;
  const iban = listReadings(country + account.toUpperCase()).find(isValidIban);
  return iban ? { value: iban, start, end: start + (characters.at(-1)?.index ?? 0) + 1 } : null;
}

/** `code` has two letters and two check digits. Its body is tried as printed, then as digits. */
function listReadings(code: string): string[] {
  const head = code.slice(0, 2) + restoreDigits(code.slice(2, 4));
  const body = code.slice(4);
  const readings = [body.length, ...LEADING_LETTER_COUNTS].map(
    (letterCount) => head + body.slice(0, letterCount) + restoreDigits(body.slice(letterCount)),
  );
  return [...new Set(readings)];
}

function restoreDigits(text: string): string {
  return text.toUpperCase().replace(/[A-Z]/g, (letter) => DIGITS_BY_LETTER[letter] ?? letter);
}

/** A direct debit notice prints the customer's own account. */
function isDebtorAccount(content: ParsedText, iban: Span): boolean {
  const header = findHeaderCell(content, iban);
  const spans = header?.text.endsWith(':') ? [iban, header] : [iban];
  return spans.some((span) => isInContextOf(content, span, ['debtorAccount']));
}
