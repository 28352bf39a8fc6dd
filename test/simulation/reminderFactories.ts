import { DateTime } from 'luxon';

import type { Deadline } from '../../src/domain/reminders/deadlines';
import { createTiming } from '../../src/domain/reminders/timing';

export function createDeadline(overrides: Partial<Deadline> = {}): Deadline {
  return {
    documentId: 'passport',
    title: 'Passport',
    kind: 'expiry',
    targetDate: '2027-02-05',
    offsets: [0],
    payment: null,
    ...overrides,
  };
}

/** With 09:00 as the time of day. */
export function createTimingAt(localTime: string, zone = 'Europe/Zurich') {
  return createTiming(DateTime.fromISO(localTime, { zone }), '09:00');
}
