import type { DateTime } from 'luxon';

import {
  addDays,
  toIsoDate,
  toTimestamp,
  type IsoDate,
  type TimeOfDay,
  type Timestamp,
} from '../dates';
import { calculateFireAt } from './reminder';

/** UTC offsets span 26 hours, so travel changes the local date by at most this many days. */
export const MAX_ZONE_SHIFT_DAYS = 2;

/** The clock and the user's time of day, as strings that compare without luxon. */
export interface Timing {
  now: Timestamp;
  /** The wall-clock date and time: `2027-01-09T09:00`. */
  localNow: string;
  today: IsoDate;
  /** No notification for an earlier day can still be pending. */
  earliestFireDate: IsoDate;
  notifyTime: TimeOfDay;
  getFireAt: (fireDate: IsoDate) => Timestamp;
}

/** Every Save needs the same several hundred instants, and luxon takes 60 µs or more for each. */
const fireAtCache = new Map<string, Timestamp>();

export function createTiming(now: DateTime, notifyTime: TimeOfDay): Timing {
  const today = toIsoDate(now);
  const zoneName = now.zone.name;
  return {
    now: toTimestamp(now),
    localNow: `${today}T${now.toISOTime()?.slice(0, 5)}`,
    today,
    earliestFireDate: addDays(today, -MAX_ZONE_SHIFT_DAYS),
    notifyTime,
    getFireAt(fireDate) {
      const key = `${fireDate} ${notifyTime} ${zoneName}`;
      const fireAt =
        fireAtCache.get(key) ?? toTimestamp(calculateFireAt(fireDate, 0, notifyTime, now.zone));
      fireAtCache.set(key, fireAt);
      return fireAt;
    },
  };
}
