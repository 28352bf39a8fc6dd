import { omit } from 'es-toolkit/object/omit';

import {
  createBillInput,
  createContractInput,
  createOtherInput,
  createWarrantyInput,
} from '../../../test/factories';
import {
  createContextWith,
  createTestContext,
  loadDocument,
  openAppOn,
  saveInput,
} from '../../../test/testContext';
import { readAllRecords } from '../../database/archive/readAllRecords';
import { listDeadlineEvents } from '../../database/deadlineEvents';
import { listHistoryPage } from '../../database/lists/history';
import { listUpcomingPage } from '../../database/lists/upcoming';
import { decideContract, markDocumentDone } from './changeStatus';

async function listMissedDates(context, id) {
  const events = await context.database.runQuery((session) => listDeadlineEvents(session, id));
  return events.map(({ deadlineDate }) => deadlineDate);
}

describe.each([
  ['bill', createBillInput({ dueDate: '2027-04-30' })],
  ['warranty', createWarrantyInput({ overriddenEndDate: '2027-04-30' })],
  ['contract without renewal', createContractInput({ minTermMonths: 36, renewalMonths: 0 })],
  ['passport', createOtherInput({ expiryDate: '2027-04-30' })],
])('a %s', (_, input) => {
  test('is active on its last day', async () => {
    const { context, id } = await createContextWith(input);
    await openAppOn(context, '2027-04-30');
    expect((await loadDocument(context, id)).status).toBe('active');
  });

  test('expires on the next day without a new updatedAt', async () => {
    const { context, id } = await createContextWith(input);
    const previous = await loadDocument(context, id);
    await openAppOn(context, '2027-04-30');
    await openAppOn(context, '2027-05-01');
    expect(await loadDocument(context, id)).toEqual({ ...previous, status: 'expired' });
  });
});

test('a document without a date never expires', async () => {
  const { context, id } = await createContextWith(createOtherInput());
  await openAppOn(context, '2099-01-01');
  expect((await loadDocument(context, id)).status).toBe('active');
});

test('a renewing contract moves to its next period on the day of the deadline', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await openAppOn(context, '2027-02-01');
  expect(await loadDocument(context, id)).toMatchObject({
    status: 'active',
    details: { nextEndDate: '2028-05-01', cancelDeadline: '2028-02-01' },
  });
});

test('only the deadlines since a contract was added are missed', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await openAppOn(context, '2029-01-31');
  expect(await listMissedDates(context, id)).toEqual(['2027-02-01', '2028-02-01']);
});

test('a calendar date is the same in every time zone', async () => {
  const { context } = await createContextWith(createBillInput({ dueDate: '2027-03-23' }));
  context.services.clock.setZone('Pacific/Honolulu');
  await openAppOn(context, '2027-03-23');
  const rows = await context.database.runQuery((session) => listUpcomingPage(session, 0));
  expect(rows).toMatchObject([{ targetDate: '2027-03-23', status: 'active' }]);
});

describe('a wrong clock', () => {
  async function createHousehold() {
    const context = await createTestContext();
    await saveInput(context, createBillInput({ dueDate: '2027-02-03' }));
    await saveInput(context, createBillInput({ intervalMonths: 1 }), { id: 'rent' });
    const automatic = { dueDate: '2027-01-20', intervalMonths: 1, isPaidAutomatically: true };
    await saveInput(context, createBillInput(automatic));
    const ended = { dueDate: '2027-01-25', intervalMonths: 1, recurrenceEndDate: '2027-03-31' };
    await saveInput(context, createBillInput(ended));
    await saveInput(context, createWarrantyInput());
    await saveInput(context, createContractInput({ renewalMonths: 1 }));
    await decideContract(context, await saveInput(context, createContractInput()), 'kept');
    await openAppOn(context, '2027-06-10');
    await markDocumentDone(context, 'rent_2');
    return context;
  }

  function readState(context) {
    return context.database.runQuery(async (session) => {
      const records = omit(await readAllRecords(session), ['reminders', 'settings']);
      return {
        records: Object.values(records).map((rows) => new Set(rows)),
        upcoming: await listUpcomingPage(session, 0),
        history: await listHistoryPage(session, null, 0),
      };
    });
  }

  test.each(['2037-01-01', '2001-01-01'])('leaves no trace of one launch on %s', async (date) => {
    const context = await createHousehold();
    const expectedState = await readState(context);
    await openAppOn(context, date);
    await openAppOn(context, '2027-06-10');
    expect(await readState(context)).toEqual(expectedState);
  });
});
