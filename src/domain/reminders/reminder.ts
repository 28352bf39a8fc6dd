import type { DateTime, Zone } from 'luxon';

import {
  addDays,
  createLocalDateTime,
  type IsoDate,
  type TimeOfDay,
  type Timestamp,
} from '../dates';
import type { TargetKind } from '../documentStatus';

/** `fired` follows from the clock. No row becomes `dismissed`: Android reports no dismissal. */
export type ReminderState = 'scheduled' | 'fired' | 'dismissed' | 'cancelled';

export type ReminderPurpose = 'offset' | 'followUp' | 'snooze';

export interface Reminder {
  id: string;
  documentId: string;
  kind: TargetKind;
  purpose: ReminderPurpose;
  targetDate: IsoDate;
  /** Negative for a follow-up or a snooze after `targetDate`. */
  offsetDays: number;
  fireAt: Timestamp;
  /** Null while notifications are off, and beyond the limit of pending requests. */
  notificationId: string | null;
  state: ReminderState;
}

export function calculateFireAt(
  targetDate: IsoDate,
  offsetDays: number,
  notifyTime: TimeOfDay,
  zone: Zone,
): DateTime {
  const fireAt = createLocalDateTime(addDays(targetDate, -offsetDays), notifyTime, zone);
  // Of a time that DST repeats, luxon picks the one with today's UTC offset. This takes the first.
  return fireAt.getPossibleOffsets()[0] ?? fireAt;
}
