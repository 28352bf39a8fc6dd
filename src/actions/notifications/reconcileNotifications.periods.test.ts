import { createBillInput, createContractInput } from '../../../test/factories';
import { createReminderTestApp } from '../../../test/reminderTestApp';
import { saveInput } from '../../../test/testContext';
import type { DocumentInput } from '../../domain/documentInput';
import { decideContract, markDocumentDone } from '../documents/changeStatus';
import { deleteDocument } from '../documents/deleteDocument';
import { updateSettings } from '../updateSettings';

async function createAppWith(input: DocumentInput) {
  const app = await createReminderTestApp();
  await updateSettings(app, { followUpsOn: false });
  await saveInput(app, input, { id: input.type });
  return app;
}

describe('contracts', () => {
  test('plans the following years of a renewing contract', async () => {
    const app = await createAppWith(createContractInput({ reminderOffsets: [0] }));
    expect(app.listFireDates().slice(0, 3)).toEqual(['2027-01-29', '2028-01-31', '2029-01-31']);
  });

  test('moves to the next deadline after Kept', async () => {
    const app = await createAppWith(createContractInput({ reminderOffsets: [0] }));
    await decideContract(app, 'contract', 'kept');
    expect(app.listFireDates()[0]).toBe('2028-01-31');
  });

  test('reminds of the notice deadline and then of the end without renewal', async () => {
    const app = await createAppWith(
      createContractInput({ minTermMonths: 36, renewalMonths: 0, reminderOffsets: [14] }),
    );
    expect(app.scheduler.pendingRequests.map(({ body }) => body)).toEqual([
      'Your notice must arrive by 29 January (in 14 days)',
      'Contract ends in 14 days, on 30 April',
    ]);
  });

  test('applies an offset longer than the period to the first deadline only', async () => {
    const app = await createAppWith(
      createContractInput({ minTermMonths: 40, renewalMonths: 1, reminderOffsets: [60] }),
    );
    expect(app.listFireDates()).toEqual(['2027-04-01']);
  });

  test('does not apply that offset to the deadline that follows Kept', async () => {
    const app = await createAppWith(
      createContractInput({ minTermMonths: 40, renewalMonths: 1, reminderOffsets: [60] }),
    );
    await decideContract(app, 'contract', 'kept');
    expect(app.listFireDates()).toEqual([]);
  });

  test('takes the period of a lease from the distance between its end months', async () => {
    const app = await createAppWith(
      createContractInput({ renewalMonths: 1, endMonths: [3, 6, 9], reminderOffsets: [60] }),
    );
    expect(app.listFireDates().slice(0, 3)).toEqual(['2027-01-30', '2027-05-01', '2027-11-01']);
  });
});

describe('recurring bills', () => {
  const monthlyBill = createBillInput({
    dueDate: '2027-01-31',
    intervalMonths: 1,
    recurrenceEndDate: '2027-04-30',
    reminderOffsets: [0],
  });

  test('plans every period up to the end of the series', async () => {
    const app = await createAppWith(monthlyBill);
    expect(app.listFireDates()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });

  test('names a period that is not stored yet by its derived id', async () => {
    const app = await createAppWith(monthlyBill);
    expect(app.scheduler.pendingRequests.at(-1)?.documentIds).toEqual(['bill_3']);
  });

  test('reminds of February after January is paid', async () => {
    const app = await createAppWith(monthlyBill);
    await markDocumentDone(app, 'bill');
    expect(await app.listReminders('bill_1')).toMatchObject([
      { targetDate: '2027-02-28', notificationId: app.scheduler.pendingRequests[0]?.id },
    ]);
  });

  test.each([
    ['paid in advance', markDocumentDone],
    ['deleted', deleteDocument],
  ])('skips a period that was %s', async (_name, action) => {
    const app = await createAppWith(monthlyBill);
    await markDocumentDone(app, 'bill');
    await action(app, 'bill_1');
    expect(app.listFireDates()).toEqual(['2027-03-31', '2027-04-30']);
  });

  test('applies an offset longer than the interval to the first bill only', async () => {
    const app = await createAppWith(
      createBillInput({ dueDate: '2027-04-01', intervalMonths: 1, reminderOffsets: [60] }),
    );
    await markDocumentDone(app, 'bill');
    expect(app.listFireDates()).toEqual([]);
  });
});
