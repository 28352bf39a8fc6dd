import { countBy } from 'es-toolkit/array/countBy';

import type { Currency } from '../../domain/money';
import type { Mention } from '../spans';
import { findCurrencies } from '../text/findAmounts';
import type { AmountMention, ParsedText } from '../text/types';
import { selectBest } from './selectBest';

/** The currency beside `amount`, or else the one that the document names most often. */
export function extractCurrency(
  content: ParsedText,
  amount: AmountMention | null,
): Mention<Currency> | null {
  if (amount?.currency) return amount.currency;

  const pricedStarts = new Set(content.amounts.map(({ currency }) => currency?.start));
  // Text recognition finds stray currency signs in logos and QR codes.
  const currencies = findCurrencies(content, { start: 0, end: content.text.length }).filter(
    ({ start, end }) => end - start > 1 || content.text[start] === '€' || pricedStarts.has(start),
  );
  const counts = countBy(currencies, ({ value }) => value);
  return selectBest(currencies, ({ value }) => counts[value]);
}
