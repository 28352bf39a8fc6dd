import { type IsoDate, isDateInRange } from '../domain/dates';

/** Null for a day that does not exist, or that lies outside the range that documents accept. */
export function createCalendarDate(year: number, month: number, day: number): IsoDate | null {
  const instant = new Date(Date.UTC(year, month - 1, day));
  if (instant.getUTCMonth() !== month - 1 || instant.getUTCDate() !== day) return null;
  const date = instant.toISOString().slice(0, 10);
  return isDateInRange(date) ? date : null;
}
