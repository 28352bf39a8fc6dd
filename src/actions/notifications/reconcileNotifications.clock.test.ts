import { createBillInput, createContractInput, createOtherInput } from '../../../test/factories';
import { createReminderTestApp } from '../../../test/reminderTestApp';
import { saveInput } from '../../../test/testContext';
import { markDocumentDone } from '../documents/changeStatus';
import { updateSettings } from '../updateSettings';
import { markRemindersSeen } from './markRemindersSeen';

function createInputDueOn(expiryDate: string) {
  return createOtherInput({ expiryDate, reminderOffsets: [0] });
}

const DUE_TODAY = createInputDueOn('2027-01-09');

describe("today's notification", () => {
  test('is left alone at 09:05 while its 09:00 request is pending', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, DUE_TODAY);
    const [request] = app.scheduler.pendingRequests;
    await app.openAt('2027-01-09T09:05');
    expect(app.scheduler.pendingRequests[0]).toBe(request);
  });

  test('is cancelled while it is late when its document is done', async () => {
    const app = await createReminderTestApp();
    const id = await saveInput(app, DUE_TODAY);
    await app.openAt('2027-01-09T09:05');
    await markDocumentDone(app, id);
    expect(app.listFireTimes()).toEqual([]);
  });

  test('arrives for the remaining document when another is done while it is late', async () => {
    const app = await createReminderTestApp();
    const doneId = await saveInput(app, DUE_TODAY);
    const remainingId = await saveInput(app, DUE_TODAY);
    await app.openAt('2027-01-09T09:05');
    await markDocumentDone(app, doneId);
    expect(app.deliverUntil('2027-01-09T09:06')).toMatchObject([{ documentIds: [remainingId] }]);
  });

  test('is not repeated when the time of day moves to 18:00 at noon', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, DUE_TODAY);
    app.deliverUntil('2027-01-09T12:00');
    await app.openAt('2027-01-09T12:00');
    await updateSettings(app, { notifyTime: '18:00' });
    expect(app.listFireTimes()).toEqual([]);
  });

  test('is followed by one for a document that was saved after it', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, DUE_TODAY);
    app.deliverUntil('2027-01-09T12:00');
    await updateSettings(app, { notifyTime: '18:00' });
    const id = await saveInput(app, DUE_TODAY);
    expect(app.deliverUntil('2027-01-09T18:00')).toMatchObject([{ documentIds: [id] }]);
  });

  test('keeps its time when the time of day moves into the past', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, DUE_TODAY);
    await updateSettings(app, { notifyTime: '07:00' });
    expect(app.listFireTimes()).toEqual(['2027-01-09T09:00']);
  });

  test('survives midnight while it is less than an hour late', async () => {
    const app = await createReminderTestApp();
    await updateSettings(app, { notifyTime: '23:45' });
    await saveInput(app, createBillInput());
    await app.openAt('2027-01-30T00:00');
    expect(app.listFireTimes()[0]).toBe('2027-01-29T23:45');
  });

  test('is cancelled on the next day when its alarm never fired', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    await app.openAt('2027-01-30T08:00');
    expect(app.listFireDates()[0]).toBe('2027-02-04');
  });
});

describe('time zones', () => {
  test('moves 09:00 in Zurich to 09:00 in New York when the app is opened there', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    app.clock.setZone('America/New_York');
    await app.openAt('2027-01-10T12:00');
    expect(app.scheduler.pendingRequests[0]?.fireAt.toISO()).toBe('2027-01-29T09:00:00.000-05:00');
  });

  test('does not repeat a notification after travel to the west', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, DUE_TODAY);
    app.deliverUntil('2027-01-09T09:00');
    app.clock.setZone('Pacific/Honolulu');
    await app.openAt('2027-01-08T23:00');
    expect(app.listFireTimes()).toEqual([]);
  });

  test('keeps a pending notification whose time travel to the east has skipped', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createInputDueOn('2027-01-11'));
    app.clock.setZone('Asia/Tokyo');
    await app.openAt('2027-01-11T12:00');
    expect(app.listFireTimes()).toEqual(['2027-01-11T17:00']);
  });

  test('sends one reminder at 03:30 for 02:30 in the DST gap', async () => {
    const app = await createReminderTestApp();
    await updateSettings(app, { notifyTime: '02:30' });
    await saveInput(app, createInputDueOn('2027-03-28'));
    for (const time of ['01:59', '03:00', '03:29', '03:30', '04:30']) {
      app.deliverUntil(`2027-03-28T${time}`);
      await app.openAt(`2027-03-28T${time}`);
    }
    const deliveryTimes = app.scheduler.deliveredRequests.map(({ fireAt }) => fireAt.toISO());
    expect(deliveryTimes).toEqual(['2027-03-28T03:30:00.000+02:00']);
  });
});

describe('a wrong clock', () => {
  test.each(['2037-01-09T10:00', '2027-02-10T10:00', '2026-12-01T10:00', '2017-01-09T10:00'])(
    'leaves no trace of a launch at %s',
    async (wrongTime) => {
      const app = await createReminderTestApp();
      await saveInput(app, createBillInput({ dueDate: '2027-01-12', intervalMonths: 1 }));
      await saveInput(app, createBillInput({ isPaidAutomatically: true }));
      await saveInput(app, createContractInput());
      await saveInput(app, createContractInput({ minTermMonths: 36, renewalMonths: 0 }));
      const readState = async () => ({
        requests: JSON.stringify(app.scheduler.pendingRequests),
        rows: app.services.database.runSql(
          'select id, fireAt, notificationId, state from reminders order by id',
        ),
        unseenIds: await app.listUnseenIds(),
      });
      const expectedState = await readState();

      app.deliverUntil(wrongTime);
      await app.openAt(wrongTime);
      app.deliverUntil('2027-01-09T08:00');
      await app.openAt('2027-01-09T08:00');

      expect(await readState()).toEqual(expectedState);
    },
  );

  test('does not count a reminder as seen because it was seen in the future', async () => {
    const app = await createReminderTestApp();
    const id = await saveInput(app, createBillInput());
    await app.openAt('2037-01-09T10:00');
    await markRemindersSeen(app);
    await app.openAt('2027-01-29T10:00');
    expect(await app.listUnseenIds()).toEqual([id]);
  });

  test('does not make a seen reminder unseen', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput());
    await app.openAt('2027-01-29T10:00');
    await markRemindersSeen(app);
    await app.openAt('2017-01-09T10:00');
    await app.openAt('2027-01-29T11:00');
    expect(await app.listUnseenIds()).toEqual([]);
  });

  test('does not mark the periods that it removed as unseen when they return', async () => {
    const app = await createReminderTestApp();
    await saveInput(app, createBillInput({ intervalMonths: 1 }));
    await app.openAt('2027-06-01T10:00');
    await markRemindersSeen(app);
    await app.openAt('2017-06-01T10:00');
    await app.openAt('2027-06-01T11:00');
    expect(await app.listUnseenIds()).toEqual([]);
  });

  test('reminds of a document that was saved under it', async () => {
    const app = await createReminderTestApp();
    await app.openAt('2037-01-09T10:00');
    await saveInput(app, createInputDueOn('2027-03-01'));
    await app.openAt('2027-01-09T10:00');
    expect(app.listFireDates()).toEqual(['2027-03-01']);
  });
});
