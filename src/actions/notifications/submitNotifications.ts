import { DateTime } from 'luxon';

import { toIsoDate, toTimestamp } from '../../domain/dates';
import type { PlannedNotification } from '../../domain/reminders/planNotifications';
import type { Submission } from '../../domain/reminders/submissions';
import type { Settings } from '../../domain/settings';
import { getLocale } from '../../i18n/locale';
import type { Services } from '../../services/Services';
import { createContent, createLabels, getContentKey } from './notificationContent';
import { TEST_REMINDER_ID } from './sendTestReminder';

/** Both platforms discard a request whose time has passed when they receive it. */
const MIN_LEAD_SECONDS = 5;

interface SubmitInput {
  notifications: readonly PlannedNotification[];
  pendingSubmissions: readonly Submission[];
  scheduledIds: ReadonlySet<string>;
  settings: Settings;
  resubmitsAll: boolean;
}

interface SubmitResult {
  /** What the operating system holds now. A call that failed leaves its entry unchanged. */
  pendingSubmissions: Submission[];
  hasFailed: boolean;
}

function toSubmission(
  { deadlines, ...schedule }: PlannedNotification,
  settings: Settings,
): Submission {
  return {
    ...schedule,
    documentIds: deadlines.map(({ documentId }) => documentId),
    contentKey: getContentKey(deadlines, settings),
  };
}

/** Makes the operating system's pending requests equal to `notifications`. Never rejects. */
export async function submitNotifications(
  { clock, notificationScheduler: scheduler }: Services,
  input: SubmitInput,
): Promise<SubmitResult> {
  const { notifications, scheduledIds, settings, resubmitsAll } = input;
  const submissionsById = new Map(input.pendingSubmissions.map((entry) => [entry.id, entry]));
  const now = clock.getNow();
  const earliestFireAt = toTimestamp(now.plus({ seconds: MIN_LEAD_SECONDS }));

  async function cancelRequest(id: string): Promise<void> {
    await scheduler.cancelNotification(id);
    submissionsById.delete(id);
  }

  async function submitRequest(notification: PlannedNotification): Promise<void> {
    const submission = toSubmission(notification, settings);
    const { id, documentIds, contentKey } = submission;
    const isDue = submission.fireAt < earliestFireAt;
    const isUnchanged = submissionsById.get(id)?.contentKey === contentKey;
    if (isUnchanged && (isDue || !resubmitsAll)) return;

    const fireAt = DateTime.fromMillis(Date.parse(isDue ? earliestFireAt : submission.fireAt), {
      zone: now.zone,
    });
    const content = createContent(notification.deadlines, toIsoDate(fireAt), settings);
    await scheduler.scheduleNotification({ id, fireAt, documentIds, ...content });
    submissionsById.set(id, submission);
  }

  const retainedIds = new Set([TEST_REMINDER_ID, ...notifications.map(({ id }) => id)]);
  const obsoleteIds = [...scheduledIds].filter((id) => !retainedIds.has(id));
  // In this order: a request needs its channel, and a free slot under the limit.
  const results = [
    ...(await Promise.allSettled([scheduler.registerLabels(createLabels(getLocale(settings)))])),
    ...(await Promise.allSettled(obsoleteIds.map(cancelRequest))),
    ...(await Promise.allSettled(notifications.map(submitRequest))),
  ];
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) console.warn(failure.reason);
  return { pendingSubmissions: [...submissionsById.values()], hasFailed: failure !== undefined };
}
