import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';

import { getYear, type IsoDate, type TimeOfDay } from '../domain/dates';
import type { Currency, CurrencyTotals, MinorUnits } from '../domain/money';

const DAY_STYLES = {
  /** 6 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Wed 6 Jan */
  shortWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 6 January */
  long: { day: 'numeric', month: 'long' },
  /** Wednesday 6 January */
  longWithWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Systems differ in whether they write "Wed, 6 Jan" or "Wed 6 Jan". */
const COMMA_AFTER_ENGLISH_WEEKDAY = /^([A-Z][a-z]{2}|\w+day),(?= \d)/;

/** A line that ends in the "6." of "6. Januar" reads as a finished sentence. */
const SPACE_AFTER_ORDINAL_DAY = /(\d\.) /;

/** Intl writes "1 avril" for "1er avril". */
const FIRST_DAY_BY_LANGUAGE: Record<string, string> = { fr: '1er', it: '1°' };
const FIRST_DAY = /\b1(?= )/;

type DayStyle = keyof typeof DAY_STYLES;
type MonthStyle = 'narrow' | 'short' | 'long';

export interface Formatter {
  formatDate: (date: IsoDate, style: DayStyle) => string;
  formatDayAndMonth: (date: IsoDate, style: DayStyle) => string;
  /** Omits the year when it is that of `today`. */
  formatNearDate: (date: IsoDate, style: DayStyle, today: IsoDate) => string;
  formatMonthAndYear: (date: IsoDate) => string;
  /** `monthNumber` is from 1 to 12. */
  formatMonth: (monthNumber: number, style: MonthStyle) => string;
  formatWeekday: (date: IsoDate) => string;
  formatTime: (time: TimeOfDay) => string;
  /** The number alone: `1’840.00`. */
  formatAmount: (amount: MinorUnits) => string;
  /** `CHF 1’840.00`, or the number alone for currency `other`. */
  formatMoney: (amount: MinorUnits, currency: Currency) => string;
  /** One sum for each currency. Empty without totals. */
  formatTotals: (totals: CurrencyTotals) => string;
}

/** Intl formats are created on first use and kept: constructing one takes milliseconds on Hermes. */
export function createFormatter(languageTag: string): Formatter {
  const firstDay = FIRST_DAY_BY_LANGUAGE[languageTag.slice(0, 2)] ?? '1';

  function defineDateFormat<Key>(
    getOptions: (key: Key) => Intl.DateTimeFormatOptions,
  ): (isoText: string, key: Key) => string {
    const getFormat = memoize(
      (key: Key) => new Intl.DateTimeFormat(languageTag, { ...getOptions(key), timeZone: 'UTC' }),
    );
    return (isoText, key) =>
      getFormat(key)
        .format(new Date(isoText))
        .replace(COMMA_AFTER_ENGLISH_WEEKDAY, '$1')
        .replace(FIRST_DAY, firstDay)
        .replace(SPACE_AFTER_ORDINAL_DAY, '$1\u00a0');
  }

  const formatDate = defineDateFormat((style: DayStyle) => ({
    ...DAY_STYLES[style],
    year: 'numeric',
  }));
  const formatDayAndMonth = defineDateFormat((style: DayStyle) => DAY_STYLES[style]);
  const formatMonthAndYear = defineDateFormat<void>(() => ({ month: 'long', year: 'numeric' }));
  const formatMonthOfDate = defineDateFormat((month: MonthStyle) => ({ month }));
  const formatWeekday = defineDateFormat<void>(() => ({ weekday: 'long' }));
  const formatTimeOfInstant = defineDateFormat<void>(() => ({
    hour: '2-digit',
    minute: '2-digit',
  }));

  // One pattern serves all amounts. Otherwise en-CH would group EUR with commas, and fr-CH would
  // write a plain number with a decimal comma but money with a point.
  const getMoneyFormat = once(
    () =>
      new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency: 'CHF',
        currencyDisplay: 'code',
        // By default, Italian groups only from five digits on.
        useGrouping: true,
      }),
  );

  function formatMoney(amount: MinorUnits, currency: Currency): string {
    const text = getMoneyFormat()
      .format(amount / 100)
      .replace('CHF', currency === 'other' ? '' : currency);
    // Systems differ in the apostrophe that groups Swiss digits.
    return text.replaceAll("'", '’').trim();
  }

  function formatTotals(totals: CurrencyTotals): string {
    return (['CHF', 'EUR'] as const)
      .flatMap((currency) =>
        totals[currency] === undefined ? [] : formatMoney(totals[currency], currency),
      )
      .join(' · ');
  }

  return {
    formatDate,
    formatDayAndMonth,
    formatNearDate: (date, style, today) =>
      getYear(date) === getYear(today) ? formatDayAndMonth(date, style) : formatDate(date, style),
    formatMonthAndYear,
    formatMonth: (monthNumber, style) =>
      formatMonthOfDate(`2000-${String(monthNumber).padStart(2, '0')}-01`, style),
    formatWeekday,
    formatTime: (time) => formatTimeOfInstant(`2000-01-01T${time}:00Z`),
    formatAmount: (amount) => formatMoney(amount, 'other'),
    formatMoney,
    formatTotals,
  };
}
