import {
  listDocumentReminders,
  listUnseenReminderDocumentIds,
} from '../src/database/reminders/reminderQueries';
import { createTestContext, openAppAt } from './testContext';

/** Two offsets and three follow-ups for the due date of `createBillInput`, 2027-02-05. */
export const BILL_FIRE_DATES = [
  '2027-01-29',
  '2027-02-04',
  '2027-02-06',
  '2027-02-13',
  '2027-02-20',
];

/** The actions on a fake phone at 2027-01-09T08:00 in Zurich, with shortcuts for reminder tests. */
export async function createReminderTestApp() {
  const context = await createTestContext();
  const { clock, notificationScheduler: scheduler } = context.services;
  return {
    ...context,
    clock,
    scheduler,
    /** Delivers nothing, so a request whose time has passed is late. */
    openAt: (localTime: string) => openAppAt(context, localTime),
    deliverUntil(localTime: string) {
      clock.setNow(localTime);
      return scheduler.deliverDueRequests();
    },
    listFireTimes: () =>
      scheduler.pendingRequests.map(({ fireAt }) => fireAt.toISO()!.slice(0, 16)),
    listFireDates: () => scheduler.pendingRequests.map(({ fireAt }) => fireAt.toISODate()),
    listReminders: (id: string) =>
      context.database.runQuery((session) => listDocumentReminders(session, id)),
    listUnseenIds: () => context.database.runQuery(listUnseenReminderDocumentIds),
  };
}
