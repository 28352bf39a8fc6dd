import { DateTime, type Zone } from 'luxon';

/** A calendar date without a time zone: `2027-03-23`. String order is date order. */
export type IsoDate = string;

/** A calendar month: `2027-03`. */
export type IsoMonth = string;

/** An instant in UTC with milliseconds: `2027-03-23T08:00:00.000Z`. String order is time order. */
export type Timestamp = string;

/** A wall-clock time: `09:00`. */
export type TimeOfDay = string;

export const MIN_DATE: IsoDate = '1990-01-01';
export const MAX_DATE: IsoDate = '2100-12-31';

const MILLISECONDS_PER_DAY = 86_400_000;
export const AVERAGE_DAYS_PER_MONTH = 365.25 / 12;
const SUNDAY = 0;
const SATURDAY = 6;

// Date arithmetic runs once per list row and reminder. It uses UTC epoch time because each call to
// luxon costs about 60 µs on Hermes.
export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Clamps to the last day of a shorter month, so callers add a total and never add repeatedly. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  const monthIndex = getMonthNumber(date) - 1 + monthCount;
  const sameDay = Date.UTC(getYear(date), monthIndex, getDayOfMonth(date));
  const lastDay = Date.UTC(getYear(date), monthIndex + 1, 0);
  return new Date(Math.min(sameDay, lastDay)).toISOString().slice(0, 10);
}

/** The difference between the two calendar months, ignoring the day. */
export function countMonthsBetween(startDate: IsoDate, endDate: IsoDate): number {
  const yearCount = getYear(endDate) - getYear(startDate);
  return yearCount * 12 + getMonthNumber(endDate) - getMonthNumber(startDate);
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** 1 for January to 12 for December. */
export function getMonthNumber(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function getIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getMonthStart(date: IsoDate): IsoDate {
  return `${getIsoMonth(date)}-01`;
}

export function isWeekend(date: IsoDate): boolean {
  const weekday = new Date(date).getUTCDay();
  return weekday === SATURDAY || weekday === SUNDAY;
}

export function isDateInRange(date: IsoDate): boolean {
  return date >= MIN_DATE && date <= MAX_DATE;
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

/** The calendar date of `dateTime` in its own zone. */
export function toIsoDate(dateTime: DateTime): IsoDate {
  const date = dateTime.toISODate();
  if (date === null) throw new RangeError(`dateTime is invalid: ${dateTime.invalidReason}`);
  return date;
}

export function toTimestamp(dateTime: DateTime): Timestamp {
  return dateTime.toJSDate().toISOString();
}

/** A time that a DST change skips moves forward by the length of the gap. */
export function createLocalDateTime(date: IsoDate, time: TimeOfDay, zone: Zone): DateTime {
  return DateTime.fromISO(`${date}T${time}`, { zone });
}

/** `now`, or 1 ms after `previous` when the clock is behind it: `updatedAt` never decreases. */
export function advanceTimestamp(previous: Timestamp, now: DateTime): Timestamp {
  return new Date(Math.max(now.toMillis(), Date.parse(previous) + 1)).toISOString();
}
