import {
  addDays,
  addMonths,
  countMonthsBetween,
  type IsoDate,
  isDateInRange,
} from '../domain/dates';

/** Null for a day that does not exist, or that lies outside the range that documents accept. */
export function createCalendarDate(year: number, month: number, day: number): IsoDate | null {
  const instant = new Date(Date.UTC(year, month - 1, day));
  if (instant.getUTCFullYear() !== year || instant.getUTCMonth() !== month - 1) return null;
  const date = instant.toISOString().slice(0, 10);
  return isDateInRange(date) ? date : null;
}

/**
 * The months of a period that ends on its anniversary or on the day before it. Null for any other
 * `endDate`.
 */
export function countWholeMonths(startDate: IsoDate, endDate: IsoDate): number | null {
  for (const anniversary of [addDays(endDate, 1), endDate]) {
    const monthCount = countMonthsBetween(startDate, anniversary);
    if (monthCount > 0 && addMonths(startDate, monthCount) === anniversary) return monthCount;
  }
  return null;
}
