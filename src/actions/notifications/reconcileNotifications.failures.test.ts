import { createBillInput } from '../../../test/factories';
import { BILL_FIRE_DATES, createReminderTestApp } from '../../../test/reminderTestApp';
import { loadDocument, saveInput } from '../../../test/testContext';
import { deleteDocuments } from '../../database/writeDocuments';
import type { ActionContext } from '../ActionContext';
import { markDocumentDone } from '../documents/changeStatus';
import { loadSettings } from '../loadSettings';
import { reconcileNotifications } from './reconcileNotifications';

async function hasSchedulingFailed(context: ActionContext) {
  return (await loadSettings(context)).hasSchedulingFailed;
}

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

  test('saves the document when scheduling fails', async () => {
    const app = await createFailingApp('scheduleNotification');
    expect(await loadDocument(app, await saveInput(app, createBillInput()))).not.toBeNull();
  });

  test.each(['scheduleNotification', 'listScheduledIds', 'registerLabels'] as const)(
    'sets hasSchedulingFailed when %s rejects',
    async (method) => {
      const app = await createFailingApp(method);
      await saveInput(app, createBillInput());
      expect(await hasSchedulingFailed(app)).toBe(true);
    },
  );

  test('submits a failed request in the next run', async () => {
    const app = await createFailingApp('scheduleNotification');
    await saveInput(app, createBillInput());
    await reconcileNotifications(app);
    expect(app.listFireDates()).toEqual(BILL_FIRE_DATES);
  });

  test('clears hasSchedulingFailed after a successful run', async () => {
    const app = await createFailingApp('scheduleNotification');
    await saveInput(app, createBillInput());
    await reconcileNotifications(app);
    expect(await hasSchedulingFailed(app)).toBe(false);
  });

  test('repeats a failed cancellation in the next run', async () => {
    const app = await createReminderTestApp();
    jest.spyOn(app.scheduler, 'cancelNotification').mockRejectedValueOnce(new Error('Rejected'));
    await markDocumentDone(app, await saveInput(app, createBillInput()));
    await reconcileNotifications(app);
    expect(app.listFireDates()).toEqual([]);
  });

  test('does not report a refusal while permission is denied', async () => {
    const app = await createFailingApp('scheduleNotification');
    app.scheduler.setPermission('denied');
    await saveInput(app, createBillInput());
    expect(await hasSchedulingFailed(app)).toBe(false);
  });

  test('resolves when the database is unavailable', async () => {
    const app = await createReminderTestApp();
    await app.database.close();
    await expect(reconcileNotifications(app)).resolves.toBeUndefined();
  });

  test('tolerates a document that is deleted during the run', async () => {
    const app = await createReminderTestApp();
    jest
      .spyOn(app.scheduler, 'registerLabels')
      .mockImplementationOnce(() =>
        app.database.runTransaction((session) => deleteDocuments(session, ['bill'])),
      );
    await saveInput(app, createBillInput(), { id: 'bill' });
    expect(await hasSchedulingFailed(app)).toBe(false);
  });

  test('submits requests that are still listed when resubmitsAll is set', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    const schedule = jest.spyOn(app.scheduler, 'scheduleNotification');
    await reconcileNotifications(app, { resubmitsAll: true });
    expect(schedule).toHaveBeenCalledTimes(BILL_FIRE_DATES.length);
  });

  test('submits a request that the operating system has lost', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    await app.scheduler.cancelNotification(app.scheduler.pendingRequests[0]!.id);
    await reconcileNotifications(app);
    expect(app.listFireDates()).toEqual(BILL_FIRE_DATES);
  });
});
