import { range } from 'es-toolkit/math/range';

import { exportBytes, importBytes } from '../../../test/backup/archives';
import { createBillInput, createOtherInput } from '../../../test/factories';
import { BILL_FIRE_DATES, createReminderTestApp } from '../../../test/reminderTestApp';
import { saveInput } from '../../../test/testContext';
import { addDays } from '../../domain/dates';
import { archiveDocument, markDocumentDone, undoStatusChange } from '../documents/changeStatus';
import { deleteDocument } from '../documents/deleteDocument';
import { updateSettings } from '../updateSettings';
import { reconcileNotifications } from './reconcileNotifications';
import { sendTestReminder } from './sendTestReminder';

describe('after a write', () => {
  test('schedules the offsets and follow-ups of a saved bill', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    expect(app.listFireDates()).toEqual(BILL_FIRE_DATES);
  });

  test('replaces the requests when the date moves', async () => {
    const app = await createReminderTestApp();
    const id = await saveInput(app, createBillInput({ dueDate: '2027-01-12' }));
    await saveInput(app, createBillInput(), { id });
    expect(app.listFireDates()).toEqual(BILL_FIRE_DATES);
  });

  test.each([
    ['Mark done', markDocumentDone],
    ['Archive', archiveDocument],
    ['Delete', deleteDocument],
  ])('cancels the requests on %s', async (_name, action) => {
    const app = await createReminderTestApp();
    await action(app, await saveInput(app, createBillInput()));
    expect(app.listFireDates()).toEqual([]);
  });

  test('schedules again on Undo', async () => {
    const app = await createReminderTestApp();
    const change = await markDocumentDone(app, await saveInput(app, createBillInput()));
    await undoStatusChange(app, change!);
    expect(app.listFireDates()).toEqual(BILL_FIRE_DATES);
  });

  test('submits only the requests that changed', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    const schedule = jest.spyOn(app.scheduler, 'scheduleNotification');
    await saveInput(app, createOtherInput({ expiryDate: '2027-06-01', reminderOffsets: [0] }));
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('commits nothing when nothing changed', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput({ intervalMonths: 1 }));
    app.deliverUntil('2027-04-04T10:00');
    await app.openAt('2027-04-04T10:00');
    const listener = jest.fn();
    app.database.subscribeToCommits(listener);
    await reconcileNotifications(app, { resubmitsAll: true });
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('import', () => {
  async function exportBill() {
    const source = await createReminderTestApp();
    await saveInput(source, createBillInput(), { id: 'imported' });
    return exportBytes(source);
  }

  test('reminds only of the imported documents after Replace all', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput({ intervalMonths: 1 }));
    await importBytes(app, await exportBill(), 'replace');
    expect(app.scheduler.pendingRequests).toMatchObject(
      BILL_FIRE_DATES.map(() => ({ documentIds: ['imported'] })),
    );
  });

  test('delivers each reminder once after a concurrent save and return to the foreground', async () => {
    const app = await createReminderTestApp();
    const archive = await exportBill();
    await Promise.all([
      importBytes(app, archive, 'merge'),
      saveInput(app, createBillInput(), { id: 'saved' }),
      app.openAt('2027-01-09T08:00'),
    ]);
    expect(app.deliverUntil('2027-03-01T00:00')).toMatchObject(
      BILL_FIRE_DATES.map(() => ({ documentIds: ['imported', 'saved'] })),
    );
  });
});

describe('settings and permission', () => {
  test('cancels every request when the master switch is turned off', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    await updateSettings(app, { notificationsOn: false });
    expect(app.listFireDates()).toEqual([]);
  });

  test('cancels the follow-ups when they are turned off', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    await updateSettings(app, { followUpsOn: false });
    expect(app.listFireDates()).toEqual(['2027-01-29', '2027-02-04']);
  });

  test('rewrites pending requests in a new language', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput({ amount: null }));
    await updateSettings(app, { language: 'de' });
    expect(app.scheduler.pendingRequests[0]?.body).toBe('Fällig in 7 Tagen, am 5.\u00a0Februar');
  });

  test('renames the channel in a new language', async () => {
    const app = await createReminderTestApp();
    await updateSettings(app, { language: 'fr' });
    expect(app.scheduler.labels?.channelName).toBe('Rappels');
  });

  test('removes titles and amounts from pending requests when the app lock is turned on', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    await updateSettings(app, { appLockOn: true });
    expect(JSON.stringify(app.scheduler.pendingRequests)).not.toMatch(/Electricity|120\.50/);
  });

  test('delivers when permission is granted while the app stays closed', async () => {
    const app = await createReminderTestApp();
    app.scheduler.setPermission('denied');
    await saveInput(app, createBillInput());
    app.scheduler.setPermission('granted');
    expect(app.deliverUntil('2027-01-29T09:00')).toHaveLength(1);
  });
});

describe('with 100 documents of 2 offsets', () => {
  const fireDates = range(200).map((index) => addDays('2027-02-01', index));

  async function createFullApp() {
    const app = await createReminderTestApp();
    for (const index of range(100).reverse()) {
      await saveInput(
        app,
        createOtherInput({ expiryDate: fireDates[2 * index + 1], reminderOffsets: [1, 0] }),
      );
    }
    return app;
  }

  test('schedules the earliest days', async () => {
    const app = await createFullApp();
    expect(app.listFireDates()).toEqual(fireDates.slice(0, 63));
  });

  test('schedules the following days at the next launch', async () => {
    const app = await createFullApp();
    app.deliverUntil(`${fireDates[61]}T10:00`);
    await app.openAt(`${fireDates[61]}T10:00`);
    expect(app.listFireDates()).toEqual(fireDates.slice(62, 125));
  });

  test('leaves a slot for the test reminder', async () => {
    const app = await createFullApp();
    await sendTestReminder(app);
    expect(app.scheduler.pendingRequests.at(-1)?.title).toBe('More reminders are waiting');
  });
});

describe('the test reminder', () => {
  test('survives a reconciliation and arrives within seconds', async () => {
    const app = await createReminderTestApp();
    await sendTestReminder(app);
    await reconcileNotifications(app, { resubmitsAll: true });
    expect(app.deliverUntil('2027-01-09T08:00:05')).toMatchObject([{ title: 'Test reminder' }]);
  });
});
