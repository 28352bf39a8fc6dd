import { createBillInput, createContractInput, createWarrantyInput } from '../../../test/factories';
import { createFakePdf } from '../../../test/fakes/fakeFiles';
import { captureFiles, listStoredFiles } from '../../../test/files';
import {
  createContextWith,
  createTestContext,
  editDocument,
  loadDocument,
  openAppOn,
  saveInput,
} from '../../../test/testContext';
import { countDocuments } from '../../database/lists/folders';
import { HEALTH_INSURANCE_TERMS } from '../../domain/contractPeriods';
import { decideContract } from './changeStatus';
import { deleteDocument } from './deleteDocument';
import { loadDocumentRecord } from './loadDocumentRecord';

async function createBillWithPdf() {
  const context = await createTestContext();
  const { files } = await captureFiles(context, [createFakePdf()]);
  const recognizedText = { text: 'Rechnung', lang: 'de' };
  return { context, id: await saveInput(context, createBillInput(), { files, recognizedText }) };
}

test.each([
  createBillInput({ iban: 'CH0808999000007153026', reference: 'RF85482716202703', isPaid: true }),
  createWarrantyInput({ overriddenEndDate: '2030-01-01', reminderOffsets: [3] }),
  createContractInput({ renewalMonths: 1, endMonths: [3, 9] }),
  createContractInput({ minTermMonths: 0, printedLastDay: '2027-12-31', renewalMonths: 0 }),
  createContractInput(HEALTH_INSURANCE_TERMS),
])('saving the unchanged form of a $type changes only updatedAt (%#)', async (input) => {
  const { context, id } = await createContextWith(input);
  const previous = await loadDocument(context, id);
  await openAppOn(context, '2027-01-10');
  await editDocument(context, id, {});
  const updatedAt = '2027-01-10T07:00:00.000Z';
  expect(await loadDocument(context, id)).toEqual({ ...previous, updatedAt });
});

test('two simultaneous saves of one draft store one document', async () => {
  const context = await createTestContext();
  const saveDraft = () => saveInput(context, createBillInput(), { id: 'draft' });
  await Promise.all([saveDraft(), saveDraft()]);
  expect(await context.database.runQuery(countDocuments)).toBe(1);
});

test('refuses invalid input', async () => {
  const saving = saveInput(await createTestContext(), createBillInput({ iban: 'CH001234' }));
  await expect(saving).rejects.toThrow('ibanInvalid');
});

test('a later date makes an expired document active, with its skipped reminders', async () => {
  const { context, id } = await createContextWith(createBillInput({ dueDate: '2027-01-01' }));
  await editDocument(context, id, { dueDate: '2027-02-05' });
  expect(await loadDocumentRecord(context, id)).toMatchObject({
    document: { status: 'active' },
    reminders: [{ offsetDays: 7 }, { offsetDays: 1 }],
  });
});

test('a paid bill that becomes a warranty is active', async () => {
  const { context, id } = await createContextWith(createBillInput({ isPaid: true }));
  await editDocument(context, id, { type: 'warranty', purchaseDate: '2027-01-05' });
  expect((await loadDocument(context, id)).status).toBe('active');
});

test('a new title keeps the answer to a deadline', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await decideContract(context, id, 'kept');
  await editDocument(context, id, { title: 'Gym' });
  expect((await loadDocument(context, id)).details.cancelDeadline).toBe('2028-02-01');
});

test('new terms discard the answer to a deadline', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await decideContract(context, id, 'kept');
  await editDocument(context, id, { noticeValue: 100, noticeUnit: 'days' });
  expect((await loadDocument(context, id)).details.cancelDeadline).toBe('2027-01-21');
});

test('a contract that becomes another type loses its deadline events', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await decideContract(context, id, 'kept');
  await editDocument(context, id, { type: 'other' });
  expect(context.services.database.runSql('select * from deadline_events')).toEqual([]);
});

test('removing a page deletes its file', async () => {
  const { context, id } = await createBillWithPdf();
  await saveInput(context, createBillInput(), { id, files: [] });
  expect(listStoredFiles(context)).toEqual([]);
});

describe('deleting a document', () => {
  test.each(['bill_details', 'attachments', 'ocr_results', 'reminders'])(
    'deletes its rows in %s',
    async (tableName) => {
      const { context, id } = await createBillWithPdf();
      await deleteDocument(context, id);
      expect(context.services.database.runSql(`select * from ${tableName}`)).toEqual([]);
    },
  );

  test('deletes its files', async () => {
    const { context, id } = await createBillWithPdf();
    await deleteDocument(context, id);
    expect(listStoredFiles(context)).toEqual([]);
  });

  test('keeps a file that another document refers to', async () => {
    const { context, id } = await createBillWithPdf();
    const { files } = await loadDocumentRecord(context, id);
    await saveInput(context, createWarrantyInput(), { files });
    await deleteDocument(context, id);
    expect(listStoredFiles(context)).toEqual([files[0].uri]);
  });
});

test('an old bill that is filed as paid counts as paid on its due date', async () => {
  const { context, id } = await createContextWith(
    createBillInput({ dueDate: '2026-03-10', isPaid: true }),
  );
  expect(await loadDocument(context, id)).toMatchObject({ closedDate: '2026-03-10' });
});
