import { DateTime } from 'luxon';

import type { Clock } from '../../src/services/system';

interface FakeClock extends Clock {
  /** An ISO string without an offset is a wall-clock time in the current zone. */
  setNow(iso: string): void;
  /** Keeps the instant, as travel does. */
  setZone(zone: string): void;
}

export function createFakeClock(initialIso: string, initialZone: string): FakeClock {
  let now = DateTime.fromISO(initialIso, { zone: initialZone });
  return {
    getNow: () => now,
    setNow(iso) {
      now = DateTime.fromISO(iso, { zone: now.zone });
    },
    setZone(zone) {
      now = now.setZone(zone);
    },
  };
}
