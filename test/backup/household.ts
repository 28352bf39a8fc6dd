import {
  archiveDocument,
  decideContract,
  markDocumentDone,
} from '../../src/actions/documents/changeStatus';
import { deleteDocument } from '../../src/actions/documents/deleteDocument';
import { updateSettings } from '../../src/actions/updateSettings';
import {
  createBillInput,
  createContractInput,
  createOtherInput,
  createWarrantyInput,
} from '../factories';
import { createFakePdf } from '../fakes/fakeFiles';
import { stageFile, stagePhoto } from '../files';
import { createTestContext, openAppOn, saveInput, type TestContext } from '../testContext';

async function saveScannedBill(context: TestContext) {
  const input = createBillInput({
    issuer: 'Stadtwerke Zürisee',
    docDate: '2026-09-28',
    notes: 'Meter 2\n"Cellar"',
    iban: 'CH1230999000004827165',
    reference: '700000000482716002027030120',
    creditorName: 'Stadtwerke Zürisee AG',
    qrPayload: 'SPC\r\n0200\r\n1',
  });
  await saveInput(context, input, {
    id: 'electricity',
    origin: { source: 'scan', typeSuggested: 'bill', typeConfidence: 0.85 },
    files: [stagePhoto(context, 'Stromrechnung'), stagePhoto(context, 'Zahlteil')],
    recognizedText: { text: 'Stromrechnung\nZahlteil', lang: 'de' },
  });
}

async function saveBillWithWarranty(context: TestContext) {
  const pdf = createFakePdf([{ lines: ['Invoice'] }, { lines: ['Terms'] }]);
  const files = [stageFile(context, pdf.bytes, { mime: 'application/pdf', pageCount: 2 })];
  const bill = createBillInput({ title: 'Espresso machine', currency: 'EUR', isPaid: true });
  await saveInput(context, bill, { id: 'purchase', files });
  await saveInput(context, createWarrantyInput(), { id: 'warranty', files });
}

async function saveRecurringBill(context: TestContext) {
  const rent = { title: 'Rent', amount: 185000, dueDate: '2026-11-01' };
  await saveInput(context, createBillInput({ ...rent, intervalMonths: 1 }), { id: 'rent' });
  await markDocumentDone(context, 'rent');
  await deleteDocument(context, 'rent_1');
}

/** A phone with every entity and every status, on 2027-01-09. */
export async function createHousehold(): Promise<TestContext> {
  const context = await createTestContext({ now: '2026-10-01T08:00' });
  await updateSettings(context, {
    onboarded: true,
    language: 'fr',
    theme: 'dark',
    notifyTime: '18:30',
    senderAddress: 'Seestrasse 1\n8000 Zürich',
    defaultOffsets: { bill: [7, 1], warranty: [45], contract: [60, 14], other: [90, 30] },
  });
  await saveScannedBill(context);
  await saveBillWithWarranty(context);
  await saveRecurringBill(context);
  await saveInput(context, createContractInput(), { id: 'gym' });
  await decideContract(context, 'gym', 'kept');
  const internet = createContractInput({ title: 'Internet', startDate: '2025-03-01' });
  await saveInput(context, internet, { id: 'internet' });
  await saveInput(context, createOtherInput({ expiryDate: '2031-06-30' }), { id: 'passport' });
  await archiveDocument(context, 'passport');

  await context.services.fileSystem.deletePath(context.stagingDirectoryUri);
  await openAppOn(context, '2027-01-09');
  return context;
}
