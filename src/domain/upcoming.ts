import { addDays, countDaysBetween, type IsoDate } from './dates';
import {
  sumByCurrency,
  type Currency,
  type CurrencyTotals,
  type KnownCurrency,
  type MinorUnits,
} from './money';

export const SOON_DAY_COUNT = 7;
export const SUMMARY_DAY_COUNT = 30;

type UpcomingGroup = 'overdue' | 'next7Days' | 'next30Days' | 'later';

/** The open bills that share a due date and a currency. */
export interface DailyBillTotal {
  dueDate: IsoDate;
  currency: Currency;
  /** Null when none of the bills has an amount. */
  amount: MinorUnits | null;
  billCount: number;
  withoutAmountCount: number;
}

/** The open bills that are overdue or due up to `endDate`. */
export interface PaymentSummary {
  endDate: IsoDate;
  billCount: number;
  /** The currency of the large number and the chart. */
  currency: KnownCurrency;
  totals: CurrencyTotals;
  /** Indexed by days from today. Index 0 includes everything overdue. */
  dailyAmounts: MinorUnits[];
  overdueCount: number;
  withoutAmountCount: number;
  otherCurrencyCount: number;
}

export function getUpcomingGroup(date: IsoDate, today: IsoDate): UpcomingGroup {
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) return 'overdue';
  if (dayCount <= SOON_DAY_COUNT) return 'next7Days';
  return dayCount <= SUMMARY_DAY_COUNT ? 'next30Days' : 'later';
}

export function sumGroup(
  dailyTotals: readonly DailyBillTotal[],
  group: UpcomingGroup,
  today: IsoDate,
): CurrencyTotals {
  return sumByCurrency(
    dailyTotals.filter(({ dueDate }) => getUpcomingGroup(dueDate, today) === group),
  );
}

/** The home currency, unless only the other one has a total. */
export function selectMainCurrency(totals: CurrencyTotals, homeCurrency: Currency): KnownCurrency {
  const [preferred, alternative] =
    homeCurrency === 'EUR' ? (['EUR', 'CHF'] as const) : (['CHF', 'EUR'] as const);
  return totals[preferred] === undefined && totals[alternative] !== undefined
    ? alternative
    : preferred;
}

export function summarizePayments(
  dailyTotals: readonly DailyBillTotal[],
  homeCurrency: Currency,
  today: IsoDate,
): PaymentSummary {
  const endDate = addDays(today, SUMMARY_DAY_COUNT);
  const coveredTotals = dailyTotals.filter(({ dueDate }) => dueDate <= endDate);
  const totals = sumByCurrency(coveredTotals);
  const summary: PaymentSummary = {
    endDate,
    billCount: 0,
    currency: selectMainCurrency(totals, homeCurrency),
    totals,
    dailyAmounts: new Array<MinorUnits>(SUMMARY_DAY_COUNT + 1).fill(0),
    overdueCount: 0,
    withoutAmountCount: 0,
    otherCurrencyCount: 0,
  };

  for (const { dueDate, currency, amount, billCount, withoutAmountCount } of coveredTotals) {
    summary.billCount += billCount;
    summary.withoutAmountCount += withoutAmountCount;
    if (dueDate < today) summary.overdueCount += billCount;
    if (currency === 'other') summary.otherCurrencyCount += billCount - withoutAmountCount;
    if (currency !== summary.currency) continue;
    const dayIndex = Math.max(0, countDaysBetween(today, dueDate));
    summary.dailyAmounts[dayIndex] = (summary.dailyAmounts[dayIndex] ?? 0) + (amount ?? 0);
  }
  return summary;
}
