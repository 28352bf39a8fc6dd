import { createMonthlyBill, listPeriods } from '../../../test/recurringBills';
import { editDocument, loadDocument, openAppOn } from '../../../test/testContext';
import { markDocumentDone, restoreDocument, undoStatusChange } from './changeStatus';
import { deleteDocument } from './deleteDocument';

const SLIP = { iban: 'CH0808999000007153026', reference: 'RF85482716202703' };

test('a monthly date returns to its day after February', async () => {
  const context = await createMonthlyBill({ dueDate: '2027-01-30' });
  await openAppOn(context, '2027-03-01');
  expect(await listPeriods(context, 'dueDate')).toEqual(['2027-01-30', '2027-02-28', '2027-03-30']);
});

test('no period is due before the first', async () => {
  const context = await createMonthlyBill({ dueDate: '2027-08-01' });
  await openAppOn(context, '2027-06-10');
  expect(await listPeriods(context, 'dueDate')).toEqual(['2027-08-01']);
});

test('an old first bill creates no overdue periods', async () => {
  const context = await createMonthlyBill({ dueDate: '2026-10-05' });
  expect(await listPeriods(context, 'dueDate')).toEqual(['2026-10-05', '2027-02-05']);
});

test('paying a period leaves the next one open', async () => {
  const context = await createMonthlyBill();
  await markDocumentDone(context, 'rent');
  expect(await listPeriods(context, 'status')).toEqual(['done', 'active']);
});

test('the period after a paid one has reminders', async () => {
  const context = await createMonthlyBill();
  await markDocumentDone(context, 'rent');
  const [request] = context.services.notificationScheduler.pendingRequests;
  expect([request.fireAt.toISODate(), request.documentIds]).toEqual(['2027-02-26', ['rent_1']]);
});

test('periods appear while earlier ones are unpaid and the app stays closed', async () => {
  const context = await createMonthlyBill();
  await openAppOn(context, '2027-04-10');
  expect(await listPeriods(context, 'status')).toEqual(['expired', 'expired', 'expired', 'active']);
});

test('no period is due after the end date', async () => {
  const context = await createMonthlyBill({ recurrenceEndDate: '2027-03-05' });
  await openAppOn(context, '2028-01-01');
  expect(await listPeriods(context, 'dueDate')).toEqual(['2027-02-05', '2027-03-05']);
});

test('Undo removes the period that paying created', async () => {
  const context = await createMonthlyBill();
  await undoStatusChange(context, await markDocumentDone(context, 'rent'));
  expect(await listPeriods(context, 'id')).toEqual(['rent']);
});

test('Undo keeps a later period that the user has edited', async () => {
  const context = await createMonthlyBill();
  const change = await markDocumentDone(context, 'rent');
  await editDocument(context, 'rent_1', { notes: 'Includes heating' });
  await undoStatusChange(context, change);
  expect(await listPeriods(context, 'notes')).toEqual([null, 'Includes heating']);
});

test.each([
  [true, SLIP.reference],
  [false, null],
])('with reusesPaymentSlip %s the next reference is %s', async (reusesPaymentSlip, expected) => {
  const context = await createMonthlyBill({ ...SLIP, reusesPaymentSlip, isPaid: true });
  const { details } = await loadDocument(context, 'rent_1');
  expect(details).toMatchObject({ iban: SLIP.iban, reference: expected });
});

test('an automatic payment is done from its due date on', async () => {
  const context = await createMonthlyBill({ isPaidAutomatically: true });
  await openAppOn(context, '2027-03-05');
  expect(await listPeriods(context, 'status')).toEqual(['done', 'done', 'active']);
});

test('restoring an automatic payment reopens that period only', async () => {
  const context = await createMonthlyBill({ isPaidAutomatically: true });
  await openAppOn(context, '2027-03-10');
  await restoreDocument(context, 'rent_1');
  await openAppOn(context, '2027-04-10');
  expect(await listPeriods(context, 'status')).toEqual(['done', 'active', 'done', 'active']);
});

test('a deleted period stays deleted', async () => {
  const context = await createMonthlyBill({ isPaid: true });
  await deleteDocument(context, 'rent_1');
  await editDocument(context, 'rent', { amount: '99', appliesToLaterPeriods: true });
  await openAppOn(context, '2027-04-10');
  expect(await listPeriods(context, 'id')).toEqual(['rent', 'rent_2', 'rent_3']);
});

test('the series continues after its only stored period is deleted', async () => {
  const context = await createMonthlyBill();
  await deleteDocument(context, 'rent');
  expect(await listPeriods(context, 'id')).toEqual(['rent_1']);
});

test('deleting and stopping removes the periods that are not yet due, and keeps overdue ones', async () => {
  const context = await createMonthlyBill();
  await openAppOn(context, '2027-04-10');
  await deleteDocument(context, 'rent_1', { endsSeries: true });
  await openAppOn(context, '2028-01-01');
  expect(await listPeriods(context, 'id')).toEqual(['rent', 'rent_2']);
});

test('deleting and stopping removes the unchanged periods before a later edit', async () => {
  const context = await createMonthlyBill();
  await markDocumentDone(context, 'rent');
  const change = await markDocumentDone(context, 'rent_1');
  await editDocument(context, 'rent_2', { amount: '99', appliesToLaterPeriods: true });
  await undoStatusChange(context, change!);
  await deleteDocument(context, 'rent', { endsSeries: true });
  expect(await listPeriods(context, 'id')).toEqual(['rent_2']);
});

test('deleting and stopping keeps the later periods that were paid automatically', async () => {
  const context = await createMonthlyBill({ isPaidAutomatically: true });
  await openAppOn(context, '2027-04-10');
  await deleteDocument(context, 'rent', { endsSeries: true });
  expect(await listPeriods(context, 'id')).toEqual(['rent_1', 'rent_2']);
});

test('stopping again at a later period brings no period back', async () => {
  const context = await createMonthlyBill();
  await openAppOn(context, '2027-04-10');
  await markDocumentDone(context, 'rent_3');
  await deleteDocument(context, 'rent_1', { endsSeries: true });
  await deleteDocument(context, 'rent_3', { endsSeries: true });
  expect(await listPeriods(context, 'id')).toEqual(['rent', 'rent_2']);
});

test('deleting and stopping at the first period deletes the series', async () => {
  const context = await createMonthlyBill();
  await deleteDocument(context, 'rent', { endsSeries: true });
  expect(context.services.database.runSql('select * from bill_series')).toEqual([]);
});

test('starting automatic payment leaves overdue periods unpaid', async () => {
  const context = await createMonthlyBill({ isPaid: true });
  await openAppOn(context, '2027-04-10');
  await editDocument(context, 'rent', { isPaidAutomatically: true });
  expect(await listPeriods(context, 'status')).toEqual(['done', 'expired', 'expired', 'active']);
});

test('the first slip of a series raises the question whether it is reused', async () => {
  const context = await createMonthlyBill();
  await expect(editDocument(context, 'rent', SLIP)).rejects.toThrow('paymentSlipAnswerRequired');
});

test('a first slip that is reused reaches the next period', async () => {
  const context = await createMonthlyBill({ isPaid: true });
  await editDocument(context, 'rent', { ...SLIP, reusesPaymentSlip: true });
  expect(await loadDocument(context, 'rent_1')).toMatchObject({ details: SLIP });
});
