import { refreshDocuments } from '../../src/actions/documents/refreshDocuments';
import {
  listDocumentReminders,
  listUnseenReminderDocumentIds,
} from '../../src/database/reminders/reminderQueries';
import { createTestContext } from '../factories';

/** The actions on a fake phone at 2027-01-09T08:00 in Zurich, with shortcuts for reminder tests. */
export async function createReminderTestApp() {
  const context = await createTestContext();
  const { clock, notificationScheduler: scheduler } = context.services;
  return {
    ...context,
    clock,
    scheduler,
    /** Delivers nothing, so a request whose time has passed is late. */
    async openAt(localTime: string) {
      clock.setNow(localTime);
      await refreshDocuments(context);
    },
    deliverUntil(localTime: string) {
      clock.setNow(localTime);
      return scheduler.deliverDue();
    },
    listFireTimes: () =>
      scheduler.pendingRequests.map(({ fireAt }) => fireAt.toISO()!.slice(0, 16)),
    listFireDates: () => scheduler.pendingRequests.map(({ fireAt }) => fireAt.toISODate()),
    listReminders: (id: string) =>
      context.database.runQuery((session) => listDocumentReminders(session, id)),
    listUnseenIds: () => context.database.runQuery(listUnseenReminderDocumentIds),
  };
}
