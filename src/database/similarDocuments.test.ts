import { createBillInput } from '../../test/factories';
import { createMonthlyBill } from '../../test/recurringBills';
import { createContextWith, editDocument, openAppOn, saveInput } from '../../test/testContext';
import { selectBillMatch } from '../domain/billMatch';
import { findLatestFromSender, listRelatedBills } from './similarDocuments';

const SLIP = { iban: 'CH0808999000007153026', reference: 'RF85482716202703' };
const SERIES = { ...SLIP, reusesPaymentSlip: false, isPaid: true };

async function findMatch(context, changes = {}) {
  const slip = { ...SLIP, dueDate: null, ...changes };
  const bills = await context.database.runQuery((session) => listRelatedBills(session, slip));
  const match = selectBillMatch(bills, slip.dueDate, context.services.clock.getNow().toISODate());
  return match && [match.kind, match.bill.id];
}

test('the IBAN and reference of a paid bill are a duplicate', async () => {
  const { context, id } = await createContextWith(createBillInput({ ...SLIP, isPaid: true }));
  expect(await findMatch(context)).toEqual(['duplicate', id]);
});

test.each([{ reference: 'A2' }, { iban: 'LI21088100002324013AA' }])(
  'a slip with %j matches no bill',
  async (changes) => {
    const { context } = await createContextWith(createBillInput(SLIP));
    expect(await findMatch(context, changes)).toBeNull();
  },
);

test('two bills without a reference are not duplicates', async () => {
  const { context } = await createContextWith(createBillInput({ iban: SLIP.iban }));
  expect(await findMatch(context, { reference: null })).toBeNull();
});

test('among instalments with one reference, a slip without a date matches the open one', async () => {
  const { context } = await createContextWith(createBillInput({ ...SLIP, isPaid: true }));
  const openId = await saveInput(context, createBillInput({ ...SLIP, dueDate: '2027-09-30' }));
  expect(await findMatch(context)).toEqual(['duplicate', openId]);
});

test('a new slip of a recurring bill matches the period with the nearest due date', async () => {
  const context = await createMonthlyBill(SERIES);
  await openAppOn(context, '2027-04-10');
  const match = await findMatch(context, { reference: 'A2', dueDate: '2027-04-30' });
  expect(match).toEqual(['period', 'rent_3']);
});

test('the next slip matches its period while the current one is not due yet', async () => {
  const context = await createMonthlyBill({ ...SERIES, isPaid: false });
  const match = await findMatch(context, { reference: 'A2', dueDate: '2027-03-05' });
  expect(match).toEqual(['period', 'rent_1']);
});

test('a dunning letter matches the overdue period of a series with one reference', async () => {
  const context = await createMonthlyBill({ ...SLIP, reusesPaymentSlip: true });
  await openAppOn(context, '2027-02-20');
  expect(await findMatch(context, { dueDate: '2027-03-02' })).toEqual(['duplicate', 'rent']);
});

test('a period that has its slip is a duplicate', async () => {
  const context = await createMonthlyBill(SERIES);
  await editDocument(context, 'rent_1', { reference: 'A2' });
  await openAppOn(context, '2027-04-10');
  expect(await findMatch(context, { reference: 'A2' })).toEqual(['duplicate', 'rent_1']);
});

test('the latest document of a sender is found by IBAN before issuer', async () => {
  const { context, id } = await createContextWith(createBillInput(SLIP));
  await openAppOn(context, '2027-01-10');
  await saveInput(context, createBillInput({ issuer: 'Talstrom AG' }));
  const sender = { iban: SLIP.iban, issuer: 'Talstrom AG' };
  const latest = await context.database.runQuery((session) =>
    findLatestFromSender(session, sender),
  );
  expect(latest.id).toBe(id);
});
