import { createBillInput, createContractInput } from '../../../test/factories';
import { createReminderTestApp } from '../../../test/reminderTestApp';
import { saveInput } from '../../../test/testContext';
import { markDocumentDone } from '../../actions/documents/changeStatus';
import { deleteDocument } from '../../actions/documents/deleteDocument';
import { markRemindersSeen } from '../../actions/notifications/markRemindersSeen';
import { updateSettings } from '../../actions/updateSettings';
import type { DocumentInput } from '../../domain/documentInput';
import { findNextReminder } from './reminderQueries';

const ID = 'document';

async function createApp(input: DocumentInput = createBillInput()) {
  const app = await createReminderTestApp();
  await saveInput(app, input, { id: ID });
  return app;
}

describe('listDocumentReminders', () => {
  test('lists the offsets by fire time, without follow-ups', async () => {
    const app = await createApp();
    expect(await app.listReminders(ID)).toMatchObject([
      { kind: 'due', offsetDays: 7, fireAt: '2027-01-29T08:00:00.000Z', state: 'scheduled' },
      { kind: 'due', offsetDays: 1, fireAt: '2027-02-04T08:00:00.000Z', state: 'scheduled' },
    ]);
  });

  test('omits an offset that was past when the document was saved', async () => {
    const app = await createApp(createBillInput({ dueDate: '2027-01-12' }));
    expect(await app.listReminders(ID)).toMatchObject([{ offsetDays: 1 }]);
  });

  test('shows a reminder as fired once its time has passed', async () => {
    const app = await createApp();
    await app.openAt('2027-01-30T08:00');
    expect(await app.listReminders(ID)).toMatchObject([{ state: 'fired' }, { state: 'scheduled' }]);
  });

  test('keeps the time of a fired reminder when the time of day changes', async () => {
    const app = await createApp();
    app.deliverUntil('2027-01-29T12:00');
    await updateSettings(app, { notifyTime: '18:00' });
    expect(await app.listReminders(ID)).toMatchObject([
      { fireAt: '2027-01-29T08:00:00.000Z' },
      { fireAt: '2027-02-04T17:00:00.000Z' },
    ]);
  });

  test('omits a fired reminder whose offset was removed', async () => {
    const app = await createApp();
    await app.openAt('2027-01-30T08:00');
    await saveInput(app, createBillInput({ reminderOffsets: [1] }), { id: ID });
    expect(await app.listReminders(ID)).toMatchObject([{ offsetDays: 1 }]);
  });

  test("omits a contract's earlier periods", async () => {
    const app = await createApp(createContractInput({ reminderOffsets: [14] }));
    await app.openAt('2027-03-01T08:00');
    expect(await app.listReminders(ID)).toMatchObject([{ targetDate: '2028-01-31' }]);
  });

  test('lists reminders without a notification while the master switch is off', async () => {
    const app = await createApp(createBillInput({ reminderOffsets: [1] }));
    await updateSettings(app, { notificationsOn: false });
    expect(await app.listReminders(ID)).toMatchObject([
      { state: 'scheduled', notificationId: null },
    ]);
  });
});

describe('the stored rows', () => {
  test('become cancelled on Mark done', async () => {
    const app = await createApp();
    await markDocumentDone(app, ID);
    expect(app.services.database.runSql('select distinct state from reminders')).toEqual([
      ['cancelled'],
    ]);
  });

  test('keep no title of a deleted document', async () => {
    const app = await createApp();
    app.deliverUntil('2027-01-29T10:00');
    await deleteDocument(app, ID);
    const rows = ['notification_submissions', 'plan_summary'].map((table) =>
      app.services.database.runSql(`select * from ${table}`),
    );
    expect(JSON.stringify(rows)).not.toContain('Electricity');
  });
});

describe('findNextReminder', () => {
  test('gives the time and title of the soonest reminder', async () => {
    const app = await createApp();
    expect(await app.database.runQuery(findNextReminder)).toEqual({
      fireAt: '2027-01-29T08:00:00.000Z',
      title: 'Electricity',
    });
  });

  test("gives next year's when this period's reminders have fired", async () => {
    const app = await createApp(createContractInput());
    await app.openAt('2027-01-20T08:00');
    expect((await app.database.runQuery(findNextReminder))?.fireAt).toBe(
      '2027-12-02T08:00:00.000Z',
    );
  });

  test('is null while the master switch is off', async () => {
    const app = await createApp();
    await updateSettings(app, { notificationsOn: false });
    expect(await app.database.runQuery(findNextReminder)).toBeNull();
  });
});

describe('listUnseenReminderDocumentIds', () => {
  test('lists a document whose reminder came due while the app was closed', async () => {
    const app = await createApp();
    await markRemindersSeen(app);
    await app.openAt('2027-01-29T10:00');
    expect(await app.listUnseenIds()).toEqual([ID]);
  });

  test('is empty after the app has gone to the background', async () => {
    const app = await createApp();
    await app.openAt('2027-01-29T10:00');
    await markRemindersSeen(app);
    expect(await app.listUnseenIds()).toEqual([]);
  });

  test('omits a reminder that came due while the app was open', async () => {
    const app = await createApp();
    await app.openAt('2027-01-29T08:55');
    app.deliverUntil('2027-01-29T09:05');
    await markRemindersSeen(app);
    await app.openAt('2027-01-29T12:00');
    expect(await app.listUnseenIds()).toEqual([]);
  });

  test('lists a period that began and reminded while the app was closed', async () => {
    const app = await createApp(createBillInput({ intervalMonths: 1 }));
    await app.openAt('2027-07-01T10:00');
    expect(await app.listUnseenIds()).toContain(`${ID}_5`);
  });

  test('omits a document that is done', async () => {
    const app = await createApp();
    await app.openAt('2027-01-29T10:00');
    await markDocumentDone(app, ID);
    expect(await app.listUnseenIds()).toEqual([]);
  });
});
