import { type Currency, parseAmount } from '../../domain/money';
import {
  createMention,
  getMatchSpan,
  type Mention,
  sliceAfter,
  sliceBefore,
  type Span,
} from '../spans';
import type { TermConcept } from './lexicon';
import { getTerms } from './terms';
import type { AmountMention, IndexedText } from './types';

export const CURRENCY_CONCEPTS: TermConcept[] = ['swissFranc', 'euro', 'otherCurrency'];
const KNOWN_CURRENCIES: Partial<Record<TermConcept, Currency>> = { swissFranc: 'CHF', euro: 'EUR' };

/** Captures the decimals, which Swiss and German prices can replace with a dash. */
const NUMBER =
  /\d(?<![\d'].|\d[.,/:-].)(?:\d{0,2}(?:(?: ?['"] ?|[`., ])\d{3}){1,3}|\d{0,8})([.,](?:\d\d|-{1,2})|[.,] \d\d(?=[\t\n]|$|\. | ?€))?(?!\d|[.,/:]\d| ?%)/g;

/** Text recognition confuses commas and periods, so the number of digits decides what they mean. */
const GROUP_SEPARATOR = /[ "]|[.,](?=\d{3})/g;
const MINUS_BEFORE = /(?:(?:^|[\s:€$£])-[€$£]?|\t- [€$£]?)$/;
const MINUS_AFTER = /^(?:-| ?cr)(?:\s|$)/;

/** The numbers that have two decimals or a currency. Credits are negative. */
export function findAmounts(
  { foldedText }: IndexedText,
  currencies: Mention<Currency>[],
): AmountMention[] {
  const currenciesByStart = new Map(currencies.map((currency) => [currency.start, currency]));
  const currenciesByEnd = new Map(currencies.map((currency) => [currency.end, currency]));

  const amounts: AmountMention[] = [];
  for (const match of foldedText.matchAll(NUMBER)) {
    const span = getMatchSpan(match);
    const gapBefore = /[.:]?[ \t]?$/.exec(sliceBefore(foldedText, span, 2))?.[0] ?? '';
    const gapAfter = /^[ \t]?/.exec(sliceAfter(foldedText, span, 1))?.[0] ?? '';
    const currency =
      currenciesByEnd.get(span.start - gapBefore.length) ??
      currenciesByStart.get(span.end + gapAfter.length) ??
      null;
    const hasDecimals = match[1] !== undefined;
    if ((!hasDecimals && !currency) || isMisread(foldedText, span, hasDecimals)) continue;

    const result = parseAmount(match[0].replace(GROUP_SEPARATOR, ''));
    if ('error' in result) continue;
    const value = isNegative(foldedText, span) ? -result.amount : result.amount;
    amounts.push({ ...createMention(value, span), currency, hasDecimals });
  }
  return amounts;
}

export function findCurrencies(content: IndexedText): Mention<Currency>[] {
  return CURRENCY_CONCEPTS.flatMap((concept) => getTerms(content, concept))
    .sort((a, b) => a.start - b.start)
    .filter((term) => !isOtherUseOfFr(content, term))
    .map((term) => createMention(KNOWN_CURRENCIES[term.concept] ?? 'other', term));
}

/** "Fr." and "fr. 20" are francs, but "FR", ".fr" and "Mo-Fr" are France and Friday. */
function isOtherUseOfFr({ text, foldedText }: IndexedText, term: Span): boolean {
  if (foldedText.slice(term.start, term.end) !== 'fr') return false;
  const isAbbreviation =
    text.startsWith('Fr', term.start) ||
    /^\sfr\.\s?\d/.test(text.slice(term.start - 1, term.end + 3));
  return !isAbbreviation || sliceBefore(foldedText, term, 2).includes('-');
}

/** Signs that text recognition lost or changed a character: "09,00", ",273,00", "529 87 EUR". */
function isMisread(foldedText: string, span: Span, hasDecimals: boolean): boolean {
  const precedingText = sliceBefore(foldedText, span, 2);
  return (
    /^0\d/.test(foldedText.slice(span.start, span.end)) ||
    /\s[.,‚]$/.test(precedingText) ||
    (!hasDecimals && /\d $/.test(precedingText))
  );
}

function isNegative(foldedText: string, span: Span): boolean {
  return (
    MINUS_BEFORE.test(sliceBefore(foldedText, span, 4)) ||
    MINUS_AFTER.test(sliceAfter(foldedText, span, 4))
  );
}
