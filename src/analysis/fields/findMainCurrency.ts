import { countBy } from 'es-toolkit/array/countBy';

import type { Currency } from '../../domain/money';
import type { Mention } from '../spans';
import type { ParsedText } from '../text/types';
import { selectBest } from './selectBest';

/** The currency that the document names most often. */
export function findMainCurrency(content: ParsedText): Mention<Currency> | null {
  const pricedStarts = new Set(content.amounts.map(({ currency }) => currency?.start));
  // Text recognition finds stray currency signs in logos and QR codes.
  const currencies = content.currencies.filter(
    ({ start, end }) => end - start > 1 || content.text[start] === '€' || pricedStarts.has(start),
  );
  const counts = countBy(currencies, ({ value }) => value);
  return selectBest(currencies, ({ value }) => counts[value]);
}
