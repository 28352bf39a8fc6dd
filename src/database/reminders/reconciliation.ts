import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { IsoDate, Timestamp } from '../../domain/dates';
import type { ReminderSource, SeriesSource } from '../../domain/reminders/deadlines';
import type { Snooze } from '../../domain/reminders/occurrences';
import type { ReminderChanges, StoredReminder } from '../../domain/reminders/planReminderChanges';
import type { PlanSummary } from '../../domain/reminders/planSummary';
import type { Submission } from '../../domain/reminders/submissions';
import type { Settings } from '../../domain/settings';
import type { Database, Session } from '../openDatabase';
import { getSettings, writeSettings } from '../settings';
import { getPlanSummary, writePlanSummary } from './planSummary';
import { listReminderSources, listSeriesSources } from './reminderSources';
import { applyReminderChanges, listScheduledReminders } from './reminderStates';
import { listCurrentSnoozes } from './snoozes';
import { deleteSubmissions, listSubmissions, writeSubmissions } from './submissions';

/** Everything that one reconciliation reads. */
interface Snapshot {
  settings: Settings;
  sources: ReminderSource[];
  seriesSources: SeriesSource[];
  snoozes: Snooze[];
  scheduledReminders: StoredReminder[];
  submissions: Submission[];
  summary: PlanSummary;
}

/** Everything that one reconciliation writes. */
interface Outcome {
  reminderChanges: ReminderChanges;
  submissions: Submission[];
  summary: PlanSummary;
  hasSchedulingFailed: boolean;
  now: Timestamp;
}

export async function readSnapshot(session: Session, today: IsoDate): Promise<Snapshot> {
  const snoozes = await listCurrentSnoozes(session, today);
  const snoozedIds = snoozes.map(({ documentId }) => documentId);
  return {
    settings: await getSettings(session),
    sources: await listReminderSources(session, snoozedIds),
    seriesSources: await listSeriesSources(session, today),
    snoozes,
    scheduledReminders: await listScheduledReminders(session),
    submissions: await listSubmissions(session),
    summary: await getPlanSummary(session, today),
  };
}

/** Commits only when `outcome` differs from `snapshot`: each commit refetches the visible queries. */
export async function storeOutcome(
  database: Database,
  snapshot: Snapshot,
  outcome: Outcome,
): Promise<void> {
  const { reminderChanges, submissions, summary, hasSchedulingFailed, now } = outcome;
  const storedKeys = new Map(snapshot.submissions.map(({ id, contentKey }) => [id, contentKey]));
  const changedSubmissions = submissions.filter(
    ({ id, contentKey }) => storedKeys.get(id) !== contentKey,
  );
  const retainedIds = new Set(submissions.map(({ id }) => id));
  const obsoleteIds = [...storedKeys.keys()].filter((id) => !retainedIds.has(id));

  const isUnchanged =
    Object.values(reminderChanges).flat().length === 0 &&
    changedSubmissions.length === 0 &&
    obsoleteIds.length === 0 &&
    isEqual(summary, snapshot.summary) &&
    hasSchedulingFailed === snapshot.settings.hasSchedulingFailed;
  if (isUnchanged) return;

  await database.runTransaction(async (session) => {
    await applyReminderChanges(session, reminderChanges, now);
    await deleteSubmissions(session, obsoleteIds);
    await writeSubmissions(session, changedSubmissions);
    await writePlanSummary(session, summary);
    await writeSettings(session, { hasSchedulingFailed });
  });
}
