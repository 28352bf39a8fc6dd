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
import { selectTerms } from './terms';
import type { AmountMention, IndexedText } from './types';

export const CURRENCY_CONCEPTS: TermConcept[] = ['swissFranc', 'euro', 'otherCurrency'];
const KNOWN_CURRENCIES: Partial<Record<TermConcept, Currency>> = { swissFranc: 'CHF', euro: 'EUR' };

/** Captures the decimals, which Swiss and German prices can replace with a dash. */
const NUMBER =
  /\d(?<![\d'].|\d[.,/:-].)(?:\d{0,2}(?:(?:' ?|[`., ])\d{3}){1,3}|\d{0,8})([.,](?:\d\d|-{1,2})|[.,] \d\d(?=[\t\n]))?(?!\d|[.,/:]\d| ?%)/g;
const LEADING_ZERO = /^0\d/;
const MINUS_BEFORE = /(?:(?:^|[\s:€$£])-[€$£]?|\t- [€$£]?)$/;
const MINUS_AFTER = /^(?:-| ?cr)(?:\s|$)/;

/** The numbers that have two decimals or a currency. Credits are negative. */
export function findAmounts(content: IndexedText): AmountMention[] {
  const { foldedText } = content;
  const currencies = findCurrencies(content, { start: 0, end: foldedText.length });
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
    if ((match[1] === undefined && !currency) || LEADING_ZERO.test(match[0])) continue;

    const result = parseAmount(match[0].replaceAll(' ', ''));
    if ('error' in result) continue;
    const value = isNegative(foldedText, span) ? -result.amount : result.amount;
    amounts.push({ ...createMention(value, span), currency });
  }
  return amounts;
}

export function findCurrencies(content: IndexedText, range: Span): Mention<Currency>[] {
  return selectTerms(content, range, CURRENCY_CONCEPTS)
    .filter((term) => !isOtherUseOfFr(content, term))
    .map((term) => createMention(KNOWN_CURRENCIES[term.concept] ?? 'other', term));
}

/** "Fr." is the franc, but "FR", ".fr" and "Mo-Fr" are France and Friday. */
function isOtherUseOfFr({ text, foldedText }: IndexedText, term: Span): boolean {
  if (foldedText.slice(term.start, term.end) !== 'fr') return false;
  return !text.startsWith('Fr', term.start) || sliceBefore(foldedText, term, 2).includes('-');
}

function isNegative(foldedText: string, span: Span): boolean {
  return (
    MINUS_BEFORE.test(sliceBefore(foldedText, span, 4)) ||
    MINUS_AFTER.test(sliceAfter(foldedText, span, 4))
  );
}
