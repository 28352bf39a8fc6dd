import type { TFunction } from 'i18next';

import type { NoticeUnit } from '../domain/document';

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
  return t(`common.${unit}`, { count });
}
