import {
  createBillInput,
  createContractInput,
  createOtherInput,
  createWarrantyInput,
} from '../../../test/factories';
import { createContextWith, openAppOn, saveInput } from '../../../test/testContext';
import { listOpenBillTotals, listUpcomingPage } from './upcoming';

function listRows(context) {
  return context.database.runQuery((session) => listUpcomingPage(session, 0));
}

test('lists all types by date', async () => {
  const { context } = await createContextWith(createWarrantyInput());
  await saveInput(context, createOtherInput({ expiryDate: '2027-06-01' }));
  await saveInput(context, createBillInput());
  await saveInput(context, createContractInput());
  expect(await listRows(context)).toMatchObject([
    { targetKind: 'cancelDeadline', targetDate: '2027-01-29' },
    { targetKind: 'due', targetDate: '2027-02-05', amount: 12050, currency: 'CHF' },
    { targetKind: 'expiry', targetDate: '2027-06-01' },
    { targetKind: 'warrantyEnd', targetDate: '2028-03-15' },
  ]);
});

test('keeps an unpaid bill after its due date', async () => {
  const { context, id } = await createContextWith(createBillInput());
  await openAppOn(context, '2030-01-01');
  expect(await listRows(context)).toMatchObject([{ id, status: 'expired' }]);
});

test.each([
  ['a paid bill', createBillInput({ isPaid: true })],
  ['an expired warranty', createWarrantyInput({ warrantyMonths: 1 })],
  ['a document without a date', createOtherInput()],
])('leaves out %s', async (_, input) => {
  expect(await listRows((await createContextWith(input)).context)).toEqual([]);
});

test('lists a contract without renewal by its last day once notice is too late', async () => {
  const input = createContractInput({ minTermMonths: 36, renewalMonths: 0 });
  const { context } = await createContextWith(input);
  await openAppOn(context, '2027-02-01');
  expect(await listRows(context)).toMatchObject([
    { targetKind: 'contractEnd', targetDate: '2027-04-30' },
  ]);
});

test('totals the open bills by day and currency', async () => {
  const { context } = await createContextWith(createBillInput({ amount: 1, isPaid: true }));
  await saveInput(context, createBillInput({ amount: 2 }));
  await saveInput(context, createBillInput({ amount: 4 }));
  await saveInput(context, createBillInput({ amount: null }));
  await saveInput(context, createBillInput({ amount: 8, currency: 'EUR' }));
  expect(await context.database.runQuery(listOpenBillTotals)).toEqual([
    { dueDate: '2027-02-05', currency: 'CHF', amount: 6, billCount: 3, withoutAmountCount: 1 },
    { dueDate: '2027-02-05', currency: 'EUR', amount: 8, billCount: 1, withoutAmountCount: 0 },
  ]);
});
