import type { Occurrence } from './occurrences';
import type { PlanInput, PlannedNotification } from './planNotifications';
import type { PlanSummary } from './planSummary';
import type { Reminder } from './reminder';
import { includesOccurrence } from './submissions';

export type StoredReminder = Pick<Reminder, 'id' | 'fireAt' | 'notificationId'>;

export interface ReminderChanges {
  /** New rows, and rows with another `fireAt` or `notificationId`. */
  scheduled: Reminder[];
  /** Rows for a period that began, and reminded, while the app was closed. */
  backfilled: Reminder[];
  firedIds: string[];
  /** Backfilled rows that had fired before a wrong clock removed their period. */
  seenIds: string[];
  obsoleteIds: string[];
}

interface ChangesInput extends Pick<PlanInput, 'currentOccurrences' | 'submissions' | 'timing'> {
  notifications: readonly PlannedNotification[];
  scheduledReminders: readonly StoredReminder[];
  /** Of the previous run. */
  summary: PlanSummary;
}

type Delivery = Pick<Reminder, 'fireAt' | 'notificationId'>;

function isSameDelivery(first: Delivery, second: Delivery): boolean {
  return first.fireAt === second.fireAt && first.notificationId === second.notificationId;
}

function getReminderId({ deadline, purpose, offsetDays }: Occurrence): string {
  return `${deadline.documentId}:${deadline.kind}:${deadline.targetDate}:${purpose}:${offsetDays}`;
}

function createReminder(
  occurrence: Occurrence,
  delivery: Delivery,
  state: Reminder['state'],
): Reminder {
  const { deadline, purpose, offsetDays } = occurrence;
  const { documentId, kind, targetDate } = deadline;
  const id = getReminderId(occurrence);
  return { id, documentId, kind, purpose, targetDate, offsetDays, ...delivery, state };
}

function hasFiredBeforeRewind(
  { fireDate }: Occurrence,
  { summary, timing }: ChangesInput,
): boolean {
  const { dateBeforeRewind } = summary;
  // A `dateBeforeRewind` after today was itself the wrong date.
  return (
    dateBeforeRewind !== null && fireDate <= dateBeforeRewind && dateBeforeRewind <= timing.today
  );
}

/** The difference between the `scheduled` rows and the reminders that are still ahead. */
export function planReminderChanges(input: ChangesInput): ReminderChanges {
  const { currentOccurrences, submissions, timing, summary } = input;
  const notificationsByDate = new Map(input.notifications.map((entry) => [entry.fireDate, entry]));
  const unmatchedRows = new Map(input.scheduledReminders.map((row) => [row.id, row]));
  const changes: ReminderChanges = {
    scheduled: [],
    backfilled: [],
    firedIds: [],
    seenIds: [],
    obsoleteIds: [],
  };

  function findFutureDelivery(occurrence: Occurrence): Delivery | null {
    const { fireDate, deadline } = occurrence;
    if (fireDate < timing.earliestFireDate) return null;
    if (submissions.delivered.some((entry) => includesOccurrence(entry, occurrence))) return null;
    const notification = notificationsByDate.get(fireDate);
    const isPlanned =
      notification &&
      notification.deadlines.some(({ documentId }) => documentId === deadline.documentId);
    const delivery = isPlanned
      ? { fireAt: notification.fireAt, notificationId: notification.id }
      : { fireAt: timing.getFireAt(fireDate), notificationId: null };
    return delivery.fireAt > timing.now ? delivery : null;
  }

  for (const occurrence of currentOccurrences) {
    const { fireDate } = occurrence;
    const id = getReminderId(occurrence);
    const row = unmatchedRows.get(id);
    unmatchedRows.delete(id);
    const delivery = findFutureDelivery(occurrence);
    if (delivery) {
      if (!row || !isSameDelivery(row, delivery)) {
        changes.scheduled.push(createReminder(occurrence, delivery, 'scheduled'));
      }
    } else if (row) {
      changes.firedIds.push(id);
    } else if (fireDate > summary.reconciledDate && fireDate <= timing.today) {
      const pastDelivery = { fireAt: timing.getFireAt(fireDate), notificationId: null };
      changes.backfilled.push(createReminder(occurrence, pastDelivery, 'fired'));
      changes.firedIds.push(id);
      if (hasFiredBeforeRewind(occurrence, input)) changes.seenIds.push(id);
    }
  }

  for (const { id, fireAt } of unmatchedRows.values()) {
    if (fireAt <= timing.now) changes.firedIds.push(id);
    else changes.obsoleteIds.push(id);
  }
  return changes;
}
