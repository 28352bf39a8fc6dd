import { noop } from 'es-toolkit/function/noop';

import type { Database } from '../../database/openDatabase';
import { readSnapshot, storeOutcome } from '../../database/reminders/reconciliation';
import { listPrematureIds, markScheduled } from '../../database/reminders/reminderStates';
import { writeSettings } from '../../database/settings';
import { toIsoDate, toTimestamp, type Timestamp } from '../../domain/dates';
import { listCurrentOccurrences } from '../../domain/reminders/occurrences';
import { planNotifications } from '../../domain/reminders/planNotifications';
import { planReminderChanges } from '../../domain/reminders/planReminderChanges';
import { summarizePlan } from '../../domain/reminders/planSummary';
import { classifySubmissions } from '../../domain/reminders/submissions';
import { createTiming } from '../../domain/reminders/timing';
import type { ActionContext } from '../ActionContext';
import { submitNotifications } from './submitNotifications';

interface ReconcileOptions {
  /** Also submits unchanged requests: Android still lists a request after it clears the alarm. */
  resubmitsAll?: boolean;
}

async function resetPrematureReminders(database: Database, now: Timestamp): Promise<void> {
  const ids = await database.runQuery((session) => listPrematureIds(session, now));
  if (ids.length > 0) await database.runTransaction((session) => markScheduled(session, ids));
}

async function runReconciliation(
  { database, services }: ActionContext,
  resubmitsAll: boolean,
): Promise<void> {
  const scheduler = services.notificationScheduler;
  // Before the clock is read, so that a request that fires in between does not count as lost.
  const scheduledIds = new Set(await scheduler.listScheduledIds());
  const now = services.clock.getNow();
  await resetPrematureReminders(database, toTimestamp(now));
  const snapshot = await database.runQuery((session) => readSnapshot(session, toIsoDate(now)));
  const { settings, sources, seriesSources, snoozes, scheduledReminders, summary } = snapshot;

  const { followUpsOn } = settings;
  const timing = createTiming(now, settings.notifyTime);
  const submissions = classifySubmissions(snapshot.submissions, scheduledIds, timing);
  const currentOccurrences = listCurrentOccurrences(sources, snoozes, followUpsOn);
  const input = { sources, seriesSources, currentOccurrences, submissions, followUpsOn, timing };
  const notifications = settings.notificationsOn ? planNotifications(input) : [];

  // Also without permission, which the user can grant later without opening the app.
  const { pendingSubmissions, hasFailed } = await submitNotifications(services, {
    notifications,
    pendingSubmissions: submissions.pending,
    scheduledIds,
    settings,
    resubmitsAll: resubmitsAll || settings.hasSchedulingFailed,
  });

  await storeOutcome(database, snapshot, {
    reminderChanges: planReminderChanges({
      ...input,
      notifications,
      scheduledReminders,
      summary,
    }),
    submissions: [...submissions.delivered, ...pendingSubmissions],
    summary: summarizePlan(notifications, summary, timing),
    // iOS can refuse requests without permission, for which Upcoming has its own banner.
    hasSchedulingFailed: hasFailed && (await scheduler.getPermission()) === 'granted',
    now: timing.now,
  });
}

/**
 * Makes the reminder rows and the pending notifications follow the documents and settings. Never
 * rejects: a failure sets `hasSchedulingFailed`, and the next run repairs it.
 */
export function reconcileNotifications(
  context: ActionContext,
  { resubmitsAll = false }: ReconcileOptions = {},
): Promise<void> {
  return context.notificationMutex.runExclusive(async () => {
    try {
      await runReconciliation(context, resubmitsAll);
    } catch (error) {
      console.warn(error);
      await context.database
        .runTransaction((session) => writeSettings(session, { hasSchedulingFailed: true }))
        .catch(noop);
    }
  });
}
