import type { TFunction } from 'i18next';

import { getLastDay } from '../domain/contractPeriods';
import { addDays } from '../domain/dates';
import type { ContractPeriod, ContractTerms, NoticeUnit } from '../domain/document';
import type { Locale } from './locale';

const DAYS_PER_YEAR = 365;

/** `dayCount` is negative for a date in the past. Months and years are rounded down. */
export function formatCountdown(t: TFunction, dayCount: number): string {
  if (dayCount < 0) return t('common.countdown.daysLate', { count: -dayCount });
  if (dayCount === 0) return t('common.countdown.today');
  if (dayCount === 1) return t('common.countdown.tomorrow');
  if (dayCount <= DAYS_PER_YEAR) return t('common.countdown.inDays', { count: dayCount });
  const yearCount = dayCount / DAYS_PER_YEAR;
  if (yearCount < 3) return t('common.countdown.inMonths', { count: Math.floor(yearCount * 12) });
  return t('common.countdown.inYears', { count: Math.floor(yearCount) });
}

export function formatOffset(t: TFunction, offsetDays: number): string {
  return offsetDays === 0 ? t('common.onTheDay') : t('common.daysBefore', { count: offsetDays });
}

export function formatDuration(t: TFunction, count: number, unit: NoticeUnit): string {
  return count === 0 ? t('common.none') : t(`common.${unit}`, { count });
}

/** Rounded up to whole kilobytes or megabytes. */
export function formatFileSize(t: TFunction, bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1024) return t('common.kilobytes', { size: kilobytes });
  return t('common.megabytes', { size: Math.ceil(kilobytes / 1024) });
}

export function formatEndMonths({ t, formatMonth }: Locale, endMonths: readonly number[]): string {
  if (endMonths.length === 0) return t('review.endMonths.monthly');
  if (endMonths.length === 12) return t('review.endMonths.anyMonth');
  return t('review.endMonths.endOf', {
    months: endMonths.map((month) => formatMonth(month, 'short')).join(', '),
  });
}

/** A contract's next end and deadline. The health-insurance aid shows both as inclusive days. */
export function formatContractDates(
  { t, formatDate }: Locale,
  contract: ContractTerms & ContractPeriod,
): { nextEnd: string; deadline: string } {
  const { nextEndDate, cancelDeadline } = contract;
  if (contract.isHealthInsuranceCH) {
    return {
      nextEnd: formatDate(getLastDay(contract), 'short'),
      deadline: formatDate(addDays(cancelDeadline, -1), 'short'),
    };
  }
  return {
    nextEnd: formatDate(nextEndDate, 'short'),
    deadline: t('review.before', { date: formatDate(cancelDeadline, 'short') }),
  };
}
