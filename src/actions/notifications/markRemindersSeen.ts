import { listUnseenIds, markSeen } from '../../database/reminders/reminderStates';
import { toTimestamp } from '../../domain/dates';
import type { ActionContext } from '../ActionContext';

/** Runs when the app goes to the background, and clears the marks in Upcoming. */
export async function markRemindersSeen(context: ActionContext): Promise<void> {
  const { database, services } = context;
  const now = toTimestamp(services.clock.getNow());
  await context.notificationMutex.runExclusive(async () => {
    const ids = await database.runQuery((session) => listUnseenIds(session, now));
    if (ids.length > 0) await database.runTransaction((session) => markSeen(session, ids, now));
  });
}
