import { range } from 'es-toolkit/math/range';

import { exportBytes, importBytes } from '../../../test/backup/archives';
import {
  createBillInput,
  createOtherInput,
  loadDocument,
  saveInput,
} from '../../../test/factories';
import { createReminderTestApp } from '../../../test/simulation/reminderTestApp';
import { getSettings } from '../../database/settings';
import { deleteDocuments } from '../../database/writeDocuments';
import { addDays } from '../../domain/dates';
import type { ActionContext } from '../ActionContext';
import { archiveDocument, markDocumentDone, undoStatusChange } from '../documents/changeStatus';
import { deleteDocument } from '../documents/deleteDocument';
import { updateSettings } from '../updateSettings';
import { reconcileNotifications } from './reconcileNotifications';
import { sendTestReminder } from './sendTestReminder';

/** Two offsets and three follow-ups for the factory's due date, 2027-02-05. */
const BILL_FIRE_DATES = ['2027-01-29', '2027-02-04', '2027-02-06', '2027-02-13', '2027-02-20'];

async function hasSchedulingFailed({ database }: ActionContext) {
  return (await database.runQuery(getSettings)).hasSchedulingFailed;
}

describe('after a write', () => {
  it('schedules the offsets and follow-ups of a saved bill', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    expect(app.listFireDates()).toEqual(BILL_FIRE_DATES);
  });

  it('replaces the requests when the date moves', async () => {
    const app = await createReminderTestApp();
    const id = await saveInput(app, createBillInput({ dueDate: '2027-01-12' }));
    await saveInput(app, createBillInput(), { id });
    expect(app.listFireDates()).toEqual(BILL_FIRE_DATES);
  });

  it.each([
    ['Mark done', markDocumentDone],
    ['Archive', archiveDocument],
    ['Delete', deleteDocument],
  ])('cancels the requests on %s', async (_name, action) => {
    const app = await createReminderTestApp();
    await action(app, await saveInput(app, createBillInput()));
    expect(app.listFireDates()).toEqual([]);
  });

  it('schedules again on Undo', async () => {
    const app = await createReminderTestApp();
    const change = await markDocumentDone(app, await saveInput(app, createBillInput()));
    await undoStatusChange(app, change!);
    expect(app.listFireDates()).toEqual(BILL_FIRE_DATES);
  });

  it('submits only the requests that changed', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    const schedule = jest.spyOn(app.scheduler, 'scheduleNotification');
    await saveInput(app, createOtherInput({ expiryDate: '2027-06-01', reminderOffsets: [0] }));
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('commits nothing when nothing changed', async () => {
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

  it('reminds only of the imported documents after Replace all', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput({ intervalMonths: 1 }));
    await importBytes(app, await exportBill(), 'replace');
    expect(app.scheduler.pendingRequests).toMatchObject(
      BILL_FIRE_DATES.map(() => ({ documentIds: ['imported'] })),
    );
  });

  it('delivers each reminder once after a concurrent save and return to the foreground', async () => {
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
  it('cancels every request when the master switch is turned off', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    await updateSettings(app, { notificationsOn: false });
    expect(app.listFireDates()).toEqual([]);
  });

  it('cancels the follow-ups when they are turned off', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    await updateSettings(app, { followUpsOn: false });
    expect(app.listFireDates()).toEqual(['2027-01-29', '2027-02-04']);
  });

  it('rewrites pending requests in a new language', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput({ amount: null }));
    await updateSettings(app, { language: 'de' });
    expect(app.scheduler.pendingRequests[0]?.body).toBe('Fällig in 7 Tagen, am 5.\u00a0Februar');
  });

  it('renames the channel in a new language', async () => {
    const app = await createReminderTestApp();
    await updateSettings(app, { language: 'fr' });
    expect(app.scheduler.labels?.channelName).toBe('Rappels');
  });

  it('removes titles and amounts from pending requests when the app lock is turned on', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    await updateSettings(app, { appLockOn: true });
    expect(JSON.stringify(app.scheduler.pendingRequests)).not.toMatch(/Electricity|120\.50/);
  });

  it('delivers when permission is granted while the app stays closed', async () => {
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

  it('schedules the earliest days', async () => {
    const app = await createFullApp();
    expect(app.listFireDates()).toEqual(fireDates.slice(0, 63));
  });

  it('schedules the following days at the next launch', async () => {
    const app = await createFullApp();
    app.deliverUntil(`${fireDates[61]}T10:00`);
    await app.openAt(`${fireDates[61]}T10:00`);
    expect(app.listFireDates()).toEqual(fireDates.slice(62, 125));
  });

  it('leaves a slot for the test reminder', async () => {
    const app = await createFullApp();
    await sendTestReminder(app);
    expect(app.scheduler.pendingRequests.at(-1)?.title).toBe('More reminders are waiting');
  });
});

describe('the test reminder', () => {
  it('survives a reconciliation and arrives within seconds', async () => {
    const app = await createReminderTestApp();
    await sendTestReminder(app);
    await reconcileNotifications(app, { resubmitsAll: true });
    expect(app.deliverUntil('2027-01-09T08:00:05')).toMatchObject([{ title: 'Test reminder' }]);
  });
});

describe('failures', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });

  async function createFailingApp(
    method: 'scheduleNotification' | 'listScheduledIds' | 'registerLabels',
  ) {
    const app = await createReminderTestApp();
    jest.spyOn(app.scheduler, method).mockRejectedValueOnce(new Error('Rejected'));
    return app;
  }

  it('saves the document when scheduling fails', async () => {
    const app = await createFailingApp('scheduleNotification');
    expect(await loadDocument(app, await saveInput(app, createBillInput()))).not.toBeNull();
  });

  it.each(['scheduleNotification', 'listScheduledIds', 'registerLabels'] as const)(
    'sets hasSchedulingFailed when %s rejects',
    async (method) => {
      const app = await createFailingApp(method);
      await saveInput(app, createBillInput());
      expect(await hasSchedulingFailed(app)).toBe(true);
    },
  );

  it('submits a failed request in the next run', async () => {
    const app = await createFailingApp('scheduleNotification');
    await saveInput(app, createBillInput());
    await reconcileNotifications(app);
    expect(app.listFireDates()).toEqual(BILL_FIRE_DATES);
  });

  it('clears hasSchedulingFailed after a successful run', async () => {
    const app = await createFailingApp('scheduleNotification');
    await saveInput(app, createBillInput());
    await reconcileNotifications(app);
    expect(await hasSchedulingFailed(app)).toBe(false);
  });

  it('repeats a failed cancellation in the next run', async () => {
    const app = await createReminderTestApp();
    jest.spyOn(app.scheduler, 'cancelNotification').mockRejectedValueOnce(new Error('Rejected'));
    await markDocumentDone(app, await saveInput(app, createBillInput()));
    await reconcileNotifications(app);
    expect(app.listFireDates()).toEqual([]);
  });

  it('does not report a refusal while permission is denied', async () => {
    const app = await createFailingApp('scheduleNotification');
    app.scheduler.setPermission('denied');
    await saveInput(app, createBillInput());
    expect(await hasSchedulingFailed(app)).toBe(false);
  });

  it('resolves when the database is unavailable', async () => {
    const app = await createReminderTestApp();
    await app.database.close();
    await expect(reconcileNotifications(app)).resolves.toBeUndefined();
  });

  it('tolerates a document that is deleted during the run', async () => {
    const app = await createReminderTestApp();
    jest
      .spyOn(app.scheduler, 'registerLabels')
      .mockImplementationOnce(() =>
        app.database.runTransaction((session) => deleteDocuments(session, ['bill'])),
      );
    await saveInput(app, createBillInput(), { id: 'bill' });
    expect(await hasSchedulingFailed(app)).toBe(false);
  });

  it('submits requests that are still listed when resubmitsAll is set', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    const schedule = jest.spyOn(app.scheduler, 'scheduleNotification');
    await reconcileNotifications(app, { resubmitsAll: true });
    expect(schedule).toHaveBeenCalledTimes(BILL_FIRE_DATES.length);
  });

  it('submits a request that the operating system has lost', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    await app.scheduler.cancelNotification(app.scheduler.pendingRequests[0]!.id);
    await reconcileNotifications(app);
    expect(app.listFireDates()).toEqual(BILL_FIRE_DATES);
  });
});
