import { createMonthlyBill, listPeriods } from '../../../test/recurringBills';
import { editDocument, loadDocument, openAppOn } from '../../../test/testContext';
import { markDocumentDone } from './changeStatus';
import { deleteDocument } from './deleteDocument';

const AND_LATER = { appliesToLaterPeriods: true };
const TO_WARRANTY = { type: 'warranty', purchaseDate: '2027-01-05' };

/** Periods 0 to 2 (February to April) are past their date, and period 3 (May) is ahead. */
async function createFourPeriods(overrides = {}) {
  const context = await createMonthlyBill({ amount: 100, ...overrides });
  await openAppOn(context, '2027-04-10');
  return context;
}

describe('changed values', () => {
  test('apply to one period by default', async () => {
    const context = await createFourPeriods();
    await editDocument(context, 'rent_2', { amount: '2' });
    expect(await listPeriods(context, 'amount')).toEqual([100, 100, 200, 100]);
  });

  test('apply to stored and future periods on request', async () => {
    const context = await createFourPeriods();
    await editDocument(context, 'rent_2', { amount: '2', ...AND_LATER });
    await openAppOn(context, '2027-05-10');
    expect(await listPeriods(context, 'amount')).toEqual([100, 100, 200, 200, 200]);
  });

  test('leave a later period alone that was paid by hand', async () => {
    const context = await createFourPeriods();
    await markDocumentDone(context, 'rent_2');
    await editDocument(context, 'rent', { amount: '2', ...AND_LATER });
    expect(await listPeriods(context, 'amount')).toEqual([200, 200, 100, 200]);
  });

  test('leave later periods alone that were paid automatically', async () => {
    const context = await createFourPeriods({ isPaidAutomatically: true });
    await editDocument(context, 'rent', { amount: '2', ...AND_LATER });
    expect(await listPeriods(context, 'amount')).toEqual([200, 100, 100, 200]);
  });

  test('do not reach earlier periods through another edit', async () => {
    const context = await createFourPeriods();
    await editDocument(context, 'rent_2', { amount: '2', ...AND_LATER });
    await editDocument(context, 'rent', { isPaidAutomatically: true });
    expect(await listPeriods(context, 'amount')).toEqual([100, 100, 200, 200]);
  });

  test('do not reach later periods through a new answer about the payment slip', async () => {
    const context = await createFourPeriods({ reference: 'A1', reusesPaymentSlip: false });
    await editDocument(context, 'rent', { amount: '2', reusesPaymentSlip: true });
    const { details } = await loadDocument(context, 'rent_3');
    expect(details).toMatchObject({ amount: 100, reference: 'A1' });
  });
});

test('switching off automatic payment does not reopen the later paid periods', async () => {
  const context = await createFourPeriods({ isPaidAutomatically: true });
  await editDocument(context, 'rent', { isPaidAutomatically: false, isPaid: true });
  await openAppOn(context, '2027-05-10');
  const statuses = await listPeriods(context, 'status');
  expect(statuses).toEqual(['done', 'done', 'done', 'expired', 'active']);
});

describe('a moved due date', () => {
  test('moves one period by default, even past the next one', async () => {
    const context = await createMonthlyBill();
    await editDocument(context, 'rent', { dueDate: '2027-03-20' });
    await openAppOn(context, '2027-03-10');
    const dueDates = await listPeriods(context, 'dueDate');
    expect(dueDates).toEqual(['2027-03-20', '2027-03-05', '2027-04-05']);
  });

  test('moves the later periods on request', async () => {
    const context = await createFourPeriods();
    await editDocument(context, 'rent_2', { dueDate: '2027-04-25', ...AND_LATER });
    await openAppOn(context, '2027-05-01');
    const dueDates = await listPeriods(context, 'dueDate');
    expect(dueDates).toEqual(['2027-02-05', '2027-03-05', '2027-04-25', '2027-05-25']);
  });

  test('is not what a short month causes', async () => {
    const context = await createMonthlyBill({ dueDate: '2027-01-31' });
    await openAppOn(context, '2027-03-01');
    await editDocument(context, 'rent_1', { amount: '2', ...AND_LATER });
    expect((await listPeriods(context, 'dueDate')).at(-1)).toBe('2027-03-31');
  });

  test('skips no period when the interval has changed since', async () => {
    const context = await createFourPeriods();
    await editDocument(context, 'rent_2', { intervalMonths: 12 });
    await editDocument(context, 'rent', { dueDate: '2027-02-07', ...AND_LATER });
    const dueDates = await listPeriods(context, 'dueDate');
    expect(dueDates).toEqual(['2027-02-07', '2027-03-05', '2027-04-05', '2028-04-07']);
  });
});

describe('a new interval', () => {
  test('counts from the edited period', async () => {
    const context = await createFourPeriods();
    await editDocument(context, 'rent_2', { intervalMonths: 3 });
    const dueDates = await listPeriods(context, 'dueDate');
    expect(dueDates).toEqual(['2027-02-05', '2027-03-05', '2027-04-05', '2027-07-05']);
  });

  test('skips no period when later ones are paid', async () => {
    const context = await createFourPeriods();
    await markDocumentDone(context, 'rent_1');
    await markDocumentDone(context, 'rent_2');
    await editDocument(context, 'rent', { intervalMonths: 3 });
    await openAppOn(context, '2027-05-10');
    expect((await listPeriods(context, 'dueDate')).slice(3)).toEqual(['2027-05-05', '2027-08-05']);
  });
});

describe('stopping', () => {
  test('removes the future periods and keeps those that are due', async () => {
    const context = await createFourPeriods();
    await editDocument(context, 'rent', { intervalMonths: null });
    await openAppOn(context, '2028-01-01');
    expect(await listPeriods(context, 'id')).toEqual(['rent', 'rent_1', 'rent_2']);
  });

  test('makes a single period an ordinary bill', async () => {
    const context = await createMonthlyBill();
    await editDocument(context, 'rent', { intervalMonths: null });
    expect(await listPeriods(context, 'seriesId')).toEqual([null]);
  });

  test('is not undone by editing a period that is due after the end', async () => {
    const context = await createFourPeriods();
    await markDocumentDone(context, 'rent_3');
    await deleteDocument(context, 'rent_1', { endsSeries: true });
    await editDocument(context, 'rent_3', { notes: 'Refunded' });
    expect(await listPeriods(context, 'id')).toEqual(['rent', 'rent_2', 'rent_3']);
  });

  test('is undone by removing the end date', async () => {
    const context = await createFourPeriods();
    await editDocument(context, 'rent_2', { intervalMonths: null });
    await editDocument(context, 'rent_2', { recurrenceEndDate: null });
    expect((await listPeriods(context, 'dueDate')).at(-1)).toBe('2027-05-05');
  });
});

describe('a period that became a warranty', () => {
  test('survives a new interval', async () => {
    const context = await createMonthlyBill({ isPaid: true });
    await editDocument(context, 'rent_1', TO_WARRANTY);
    await editDocument(context, 'rent', { intervalMonths: 3 });
    expect((await loadDocument(context, 'rent_1')).type).toBe('warranty');
  });

  test('survives stopping and starting the series', async () => {
    const context = await createMonthlyBill({ isPaid: true });
    await editDocument(context, 'rent_1', TO_WARRANTY);
    await editDocument(context, 'rent', { intervalMonths: null });
    await editDocument(context, 'rent', { intervalMonths: 1 });
    expect((await loadDocument(context, 'rent_1')).type).toBe('warranty');
  });
});

test('moving an earlier period skips no month after a later one moved into the next month', async () => {
  const context = await createFourPeriods({ dueDate: '2027-01-27' });
  await editDocument(context, 'rent_2', { dueDate: '2027-04-03', ...AND_LATER });
  await editDocument(context, 'rent_1', { dueDate: '2027-02-24', ...AND_LATER });
  expect(await listPeriods(context, 'dueDate')).toEqual([
    '2027-01-27',
    '2027-02-24',
    '2027-04-03',
    '2027-04-24',
  ]);
});

test('moving an earlier period to the 31st is not limited by a moved period in a shorter month', async () => {
  const context = await createFourPeriods();
  await editDocument(context, 'rent_2', { dueDate: '2027-04-06', ...AND_LATER });
  await editDocument(context, 'rent_1', { dueDate: '2027-03-31', ...AND_LATER });
  expect((await listPeriods(context, 'dueDate')).at(-1)).toBe('2027-05-31');
});
