import type { IsoDate, Timestamp } from '../dates';
import type { PlannedNotification } from './planNotifications';
import type { Timing } from './timing';

export interface NextReminder {
  fireAt: Timestamp;
  /** Of the document with the earliest deadline in that notification. */
  title: string;
}

/** What Settings and the next run need to know of the latest plan. */
export interface PlanSummary {
  reconciledDate: IsoDate;
  /** The `reconciledDate` from which the date last moved backwards. */
  dateBeforeRewind: IsoDate | null;
  nextReminder: NextReminder | null;
}

export function summarizePlan(
  notifications: readonly PlannedNotification[],
  previous: PlanSummary,
  { now, today }: Timing,
): PlanSummary {
  const next = notifications.find(({ fireAt }) => fireAt > now);
  const deadline = next?.deadlines[0];
  return {
    reconciledDate: today,
    dateBeforeRewind:
      today < previous.reconciledDate ? previous.reconciledDate : previous.dateBeforeRewind,
    nextReminder: deadline ? { fireAt: next.fireAt, title: deadline.title } : null,
  };
}
