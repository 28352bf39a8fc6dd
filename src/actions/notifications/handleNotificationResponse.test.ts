import { createBillInput, createOtherInput } from '../../../test/factories';
import { createReminderTestApp } from '../../../test/reminderTestApp';
import { loadDocument, saveInput } from '../../../test/testContext';
import { archiveDocument, markDocumentDone, undoStatusChange } from '../documents/changeStatus';
import { deleteDocument } from '../documents/deleteDocument';
import { handleNotificationResponse } from './handleNotificationResponse';

const WITHOUT_REMINDERS = createOtherInput({ expiryDate: '2027-06-01', reminderOffsets: [] });

describe('a tap', () => {
  test('opens the one document', async () => {
    const app = await createReminderTestApp();
    const id = await saveInput(app, createBillInput());
    const result = await handleNotificationResponse(app, { action: 'open', documentIds: [id] });
    expect(result).toEqual({ documentId: id, statusChange: null, isSnoozed: false });
  });

  test('opens no document when there are several', async () => {
    const app = await createReminderTestApp();
    const documentIds = [
      await saveInput(app, createBillInput()),
      await saveInput(app, createBillInput()),
    ];
    const result = await handleNotificationResponse(app, { action: 'open', documentIds });
    expect(result.documentId).toBeNull();
  });

  test('opens a period that was not stored when its notification was scheduled', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput({ intervalMonths: 1 }), { id: 'rent' });
    const { documentIds } = app.deliverUntil('2027-07-04T09:00').at(-1)!;
    const result = await handleNotificationResponse(app, { action: 'open', documentIds });
    expect(result.documentId).toBe('rent_5');
  });
});

test.each(['open', 'markPaid', 'snooze'] as const)(
  'ignores %s for a deleted document',
  async (action) => {
    const app = await createReminderTestApp();
    const result = await handleNotificationResponse(app, { action, documentIds: ['deleted'] });
    expect(result).toEqual({ documentId: null, statusChange: null, isSnoozed: false });
  },
);

describe('Mark paid', () => {
  test('marks the bill as done', async () => {
    const app = await createReminderTestApp();
    const id = await saveInput(app, createBillInput());
    await handleNotificationResponse(app, { action: 'markPaid', documentIds: [id] });
    expect((await loadDocument(app, id))?.status).toBe('done');
  });

  test('can be undone', async () => {
    const app = await createReminderTestApp();
    const id = await saveInput(app, createBillInput());
    const result = await handleNotificationResponse(app, { action: 'markPaid', documentIds: [id] });
    await undoStatusChange(app, result.statusChange!);
    expect((await loadDocument(app, id))?.status).toBe('active');
  });

  test('leaves an archived bill unchanged', async () => {
    const app = await createReminderTestApp();
    const id = await saveInput(app, createBillInput());
    await archiveDocument(app, id);
    await handleNotificationResponse(app, { action: 'markPaid', documentIds: [id] });
    expect((await loadDocument(app, id))?.status).toBe('archived');
  });
});

describe('Remind me tomorrow', () => {
  async function createSnoozedApp(input = WITHOUT_REMINDERS) {
    const app = await createReminderTestApp();
    await saveInput(app, input, { id: 'snoozed' });
    await handleNotificationResponse(app, { action: 'snooze', documentIds: ['snoozed'] });
    return app;
  }

  test('schedules a reminder for the next day', async () => {
    const app = await createSnoozedApp();
    expect(app.listFireTimes()).toEqual(['2027-01-10T09:00']);
  });

  test('applies to every document of the notification', async () => {
    const app = await createReminderTestApp();
    const documentIds = ['first', 'second'];
    for (const id of documentIds) await saveInput(app, WITHOUT_REMINDERS, { id });
    await handleNotificationResponse(app, { action: 'snooze', documentIds });
    expect(app.scheduler.pendingRequests).toMatchObject([{ documentIds }]);
  });

  test('survives launches, also under a wrong clock', async () => {
    const app = await createSnoozedApp();
    await app.openAt('2037-01-09T20:00');
    await app.openAt('2027-01-09T20:00');
    expect(app.listFireTimes()).toEqual(['2027-01-10T09:00']);
  });

  test('arrives when the document expires overnight', async () => {
    const app = await createSnoozedApp({ ...WITHOUT_REMINDERS, expiryDate: '2027-01-09' });
    await app.openAt('2027-01-10T08:00');
    expect(app.deliverUntil('2027-01-10T09:00')).toMatchObject([{ body: 'Expired on 9 January' }]);
  });

  test.each([
    ['Mark done', markDocumentDone],
    ['Delete', deleteDocument],
  ])('is cancelled by %s', async (_name, action) => {
    const app = await createSnoozedApp();
    await action(app, 'snoozed');
    expect(app.listFireTimes()).toEqual([]);
  });

  test('reports that a done document was not snoozed', async () => {
    const app = await createReminderTestApp();
    const id = await saveInput(app, createBillInput({ isPaid: true }));
    const result = await handleNotificationResponse(app, { action: 'snooze', documentIds: [id] });
    expect(result.isSnoozed).toBe(false);
  });
});
