// The model's own date arithmetic. It uses neither src/domain nor luxon, so that a fault in how
// the app uses them cannot hide in the expected values.
import { memoize } from 'es-toolkit/function/memoize';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function shiftDays(date: string, dayCount: number) {
  const result = new Date(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, 10);
}

export function shiftMonths(date: string, monthCount: number) {
  const result = new Date(date);
  const day = result.getUTCDate();
  result.setUTCMonth(result.getUTCMonth() + monthCount);
  if (result.getUTCDate() !== day) result.setUTCDate(0);
  return result.toISOString().slice(0, 10);
}

export function getPreviousWeekday(date: string) {
  const daysBackFromSunday = [2, 3, 1, 1, 1, 1, 1];
  return shiftDays(date, -daysBackFromSunday[new Date(date).getUTCDay()]!);
}

const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' }),
);

/** `2027-01-09T09:00:00` */
export function toWallClock(instant: number, zone: string) {
  return getWallClockFormat(zone).format(instant).replace(' ', 'T');
}

function getUtcOffset(instant: number, zone: string) {
  return Date.parse(`${toWallClock(instant, zone)}Z`) - instant;
}

const getInstantConverter = memoize((zone: string) =>
  memoize((wallClock: string) => {
    const asUtc = Date.parse(`${wallClock}Z`);
    const offsetBefore = getUtcOffset(asUtc - DAY, zone);
    const offsetAfter = getUtcOffset(asUtc + DAY, zone);
    const validOffset = [offsetBefore, offsetAfter].find(
      (offset) => getUtcOffset(asUtc - offset, zone) === offset,
    );
    return asUtc - (validOffset ?? offsetBefore);
  }),
);

/** A time that DST skips moves forward, and one that it repeats is taken the first time. */
export function toInstant(wallClock: string, zone: string) {
  return getInstantConverter(zone)(wallClock);
}
