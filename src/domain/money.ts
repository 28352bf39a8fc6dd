export const CURRENCIES = ['CHF', 'EUR', 'other'] as const;
export type Currency = (typeof CURRENCIES)[number];

/** A currency whose amounts can be added. `other` stands for any number of different ones. */
export type KnownCurrency = Exclude<Currency, 'other'>;

/** An integer count of centimes or cents. */
export type MinorUnits = number;

export type CurrencyTotals = Partial<Record<KnownCurrency, MinorUnits>>;

export const MAX_AMOUNT: MinorUnits = 99_999_999_999;

export type AmountError = 'amountInvalid' | 'amountAmbiguous' | 'amountTooLarge';
type AmountResult = { amount: MinorUnits } | { error: AmountError };

const CURRENCY_NAME = String.raw`chf|franken|s?fr\.?|euros?|eur|€|usd|gbp|[$£]`;
const CURRENCY_AFFIX = new RegExp(
  String.raw`^(?:${CURRENCY_NAME})\s*|\s*(?:${CURRENCY_NAME})$`,
  'gi',
);
const DASH_DECIMALS = /[.,]\s?[-–—]{1,2}$/;
/** `1.234` is either 1234 or an amount with three decimals. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Each pattern captures the integer part and the decimals. */
const AMOUNT_FORMATS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:['’‘`´ʼ\s]\d{3})+)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
];

/** Parses an amount as people type it: `15,38`, `1’234.50`, `335.–`, `Fr. 80`. */
export function parseAmount(text: string): AmountResult {
  const number = text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(CURRENCY_AFFIX, '')
    .replace(DASH_DECIMALS, (suffix) => `${suffix.charAt(0)}00`);
  if (AMBIGUOUS_AMOUNT.test(number)) return { error: 'amountAmbiguous' };

  const match = AMOUNT_FORMATS.find((format) => format.test(number))?.exec(number);
  if (!match || !/\d/.test(text)) return { error: 'amountInvalid' };

  const [, integerPart = '', decimals = ''] = match;
  const amount = Number(integerPart.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return amount > MAX_AMOUNT ? { error: 'amountTooLarge' } : { amount };
}

/** The currency that a typed or pasted amount names, if any. */
export function findNamedCurrency(text: string): Currency | null {
  if (/usd|gbp|[$£]/i.test(text)) return 'other';
  if (/eur|€/i.test(text)) return 'EUR';
  return /chf|fr/i.test(text) ? 'CHF' : null;
}

/** The locale-independent form of QR-bills and archives: `1234.50`. */
export function toDecimalString(amount: MinorUnits): string {
  return (amount / 100).toFixed(2);
}

/** The inverse of `toDecimalString`. The caller has checked the format of `text`. */
export function parseDecimalString(text: string): MinorUnits {
  return Math.round(Number(text) * 100);
}

/** Leaves out entries without an amount and entries in currency `other`. */
export function sumByCurrency(
  entries: readonly { amount: MinorUnits | null; currency: Currency | null }[],
): CurrencyTotals {
  const totals: CurrencyTotals = {};
  for (const { amount, currency } of entries) {
    if (amount === null || currency === null || currency === 'other') continue;
    totals[currency] = (totals[currency] ?? 0) + amount;
  }
  return totals;
}
