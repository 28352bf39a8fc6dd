import { range } from 'es-toolkit/math/range';

import {
  createBillInput,
  createContractInput,
  createOtherInput,
  createWarrantyInput,
} from '../../../test/factories';
import { createTestContext, openAppOn, saveInput } from '../../../test/testContext';
import { archiveDocument, decideContract } from '../../actions/documents/changeStatus';
import { addDays } from '../../domain/dates';
import { listHistoryPage, listPaidTotals } from './history';
import { PAGE_SIZE } from './summaries';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function listEntries(type = null, offset = 0) {
  return context.database.runQuery((session) => listHistoryPage(session, type, offset));
}

async function createPastDocuments() {
  await decideContract(context, await saveInput(context, createContractInput()), 'kept');
  await saveInput(context, createBillInput({ dueDate: '2027-01-15' }));
  await openAppOn(context, '2027-01-12');
  await archiveDocument(context, await saveInput(context, createWarrantyInput()));
  await openAppOn(context, '2027-01-20');
  await saveInput(context, createBillInput({ isPaid: true }));
}

test('lists done, expired and archived documents and deadline events, newest first', async () => {
  await createPastDocuments();
  expect(await listEntries()).toMatchObject([
    { date: '2027-01-20', document: { status: 'done' }, event: null },
    { date: '2027-01-15', document: { status: 'expired' }, event: null },
    { date: '2027-01-12', document: { status: 'archived' }, event: null },
    { date: '2027-01-09', document: { status: 'active' }, event: { outcome: 'kept' } },
  ]);
});

test.each(['warranty', 'contract'])('filters by the type %s', async (type) => {
  await createPastDocuments();
  expect(await listEntries(type)).toMatchObject([{ document: { type } }]);
});

test('consecutive missed deadlines share a row, and a kept one separates them', async () => {
  const id = await saveInput(context, createContractInput({ renewalMonths: 1 }));
  await openAppOn(context, '2027-03-10');
  await decideContract(context, id, 'kept');
  await openAppOn(context, '2027-07-10');
  expect(await listEntries()).toMatchObject([
    { date: '2027-06-30', event: { outcome: 'missed', count: 3 } },
    { date: '2027-03-10', event: { outcome: 'kept', count: 1 } },
    { date: '2027-02-26', event: { outcome: 'missed', count: 2 } },
  ]);
});

test('pages through each entry once when all have the same date', async () => {
  for (const index of range(PAGE_SIZE + 5)) {
    const id = await saveInput(context, createContractInput({ reminderOffsets: [] }));
    await decideContract(context, id, index % 2 === 0 ? 'kept' : 'cancelled');
  }
  const entries = [...(await listEntries()), ...(await listEntries(null, PAGE_SIZE))];
  expect(new Set(entries.map(({ key }) => key)).size).toBe(PAGE_SIZE + 5);
});

test('lists an event between its neighbours on a later page', async () => {
  await decideContract(context, await saveInput(context, createContractInput()), 'kept');
  await openAppOn(context, '2028-01-01');
  for (const index of range(2 * PAGE_SIZE + 5)) {
    const expiryDate = addDays('2027-01-09', 2 * (PAGE_SIZE + 3 - index) - 1);
    await saveInput(context, createOtherInput({ expiryDate }));
  }
  const entries = await listEntries(null, PAGE_SIZE);
  expect(entries.findIndex(({ event }) => event !== null)).toBe(3);
});

test('totals the paid bills by month of payment and currency', async () => {
  await saveInput(context, createBillInput({ amount: 1, isPaid: true }));
  await saveInput(context, createBillInput({ amount: 2, isPaidAutomatically: true }));
  await saveInput(context, createBillInput({ amount: 4 }));
  await openAppOn(context, '2027-03-01');
  await saveInput(context, createBillInput({ amount: 8, dueDate: '2027-04-05', isPaid: true }));
  await saveInput(
    context,
    createBillInput({ amount: 16, dueDate: '2027-04-05', isPaid: true, currency: 'EUR' }),
  );
  expect(await context.database.runQuery((session) => listPaidTotals(session, '2027-02'))).toEqual([
    { month: '2027-02', currency: 'CHF', amount: 2 },
    { month: '2027-03', currency: 'CHF', amount: 8 },
    { month: '2027-03', currency: 'EUR', amount: 16 },
  ]);
});
