import { createBillInput, createContractInput, createWarrantyInput } from '../../../test/factories';
import { createFakeImage, createFakePdf } from '../../../test/fakes/fakeFiles';
import { captureFiles } from '../../../test/files';
import { createTestContext, saveInput } from '../../../test/testContext';
import { createPayload } from '../../analysis/__fixtures__/payloads';
import { discardDraftFiles } from '../capture/draftFiles';
import { loadDocumentRecord } from '../documents/loadDocumentRecord';
import { createCapturedDraft } from './createCapturedDraft';
import { createEditDraft, createUpdateDraft, createWarrantyDraft } from './createDrafts';
import { joinFileTexts } from './recognizedText';

const QR_IBAN = 'CH1230999000004827165';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function importPage(page) {
  const capture = await captureFiles(context, [createFakePdf([{}, page])]);
  return createCapturedDraft(context, capture, 'import', capture.analysis.slips);
}

async function saveBillWithPhotos(overrides = {}) {
  const photos = ['First', 'Second'].map((line) => createFakeImage({ lines: [line] }));
  const { files } = await captureFiles(context, photos);
  const recognizedText = { text: joinFileTexts(files), lang: null };
  const id = await saveInput(context, createBillInput(overrides), { files, recognizedText });
  return loadDocumentRecord(context, id);
}

describe('a captured draft', () => {
  test('holds the fields of a QR-bill with their source', async () => {
    const { items } = await importPage({ qrPayloads: [createPayload()] });
    expect(items[0]).toMatchObject({
      values: { type: 'bill', amount: '120.50', iban: 'CH12 3099 9000 0048 2716 5', dueDate: null },
      sources: { amount: { kind: 'qr' }, iban: { kind: 'qr' }, reference: { kind: 'qr' } },
    });
  });

  test('marks the page on which a value is printed', async () => {
    const { items, files } = await importPage({ lines: ['Rechnung', 'Zahlbar bis 08.02.2027'] });
    expect(items[0].sources.dueDate).toMatchObject({
      kind: 'text',
      mark: { localUri: files[0].localUri, pageIndex: 1 },
    });
  });

  test('has one bill for each of two identical slips', async () => {
    const { items } = await importPage({ qrPayloads: [createPayload(), createPayload()] });
    expect(new Set(items.map(({ documentId }) => documentId)).size).toBe(2);
  });

  test('starts without reminders when there is nothing to pay', async () => {
    const payload = createPayload({ amount: '0.00', message: 'DO NOT USE FOR PAYMENT' });
    const { items } = await importPage({ qrPayloads: [payload] });
    expect(items[0]).toMatchObject({ isNothingToPay: true, values: { reminderOffsets: [] } });
  });

  test.each([{ iban: QR_IBAN }, { issuer: 'TALSTROM AG' }])(
    'takes the title and offsets of a saved bill with %j',
    async (sender) => {
      const expectedValues = { title: 'Power', reminderOffsets: [3] };
      await saveInput(context, createBillInput({ ...sender, ...expectedValues }));
      const { items } = await importPage({ qrPayloads: [createPayload()] });
      expect(items[0].values).toMatchObject(expectedValues);
    },
  );

  test('takes the offsets of an earlier warranty, but not its product', async () => {
    await saveInput(context, createWarrantyInput({ issuer: 'Seemarkt AG', reminderOffsets: [60] }));
    const { items } = await importPage({
      lines: ['Seemarkt AG', 'Garantieschein', '24 Monate Garantie'],
    });
    expect(items[0].values).toMatchObject({
      title: expect.not.stringContaining('Espresso'),
      reminderOffsets: [60],
    });
  });

  test('of a QR-bill takes nothing from a contract of the same issuer', async () => {
    await saveInput(context, createContractInput({ issuer: 'Talstrom AG' }));
    const { items } = await importPage({ qrPayloads: [createPayload()] });
    expect(items[0].values).toMatchObject({ type: 'bill', title: 'Talstrom AG' });
  });
});

describe('an edit draft', () => {
  test('loses the text of a removed page', async () => {
    const { files } = await createEditDraft(context, await saveBillWithPhotos());
    expect(joinFileTexts(files.slice(1))).toBe('Second');
  });

  test('keeps the saved files when it is discarded', async () => {
    const { files } = await createEditDraft(context, await saveBillWithPhotos());
    await discardDraftFiles(context, files);
    expect(context.services.fileSystem.listAllFiles()).toContain(files[0].uri);
  });
});

test('a warranty draft takes the issuer, date and pages of its bill', async () => {
  const record = await saveBillWithPhotos({ creditorName: 'Talstrom AG', docDate: '2027-01-05' });
  expect(await createWarrantyDraft(context, record)).toMatchObject({
    files: record.files,
    items: [{ values: { type: 'warranty', issuer: 'Talstrom AG', purchaseDate: '2027-01-05' } }],
  });
});

describe('an update draft', () => {
  async function updateBill(overrides, page) {
    const { document } = await saveBillWithPhotos(overrides);
    const draft = await importPage(page);
    return createUpdateDraft(context, document.id, draft, draft.items[0]);
  }

  test('appends the new pages', async () => {
    const { files } = await updateBill({}, { lines: ['Mahnung'] });
    expect(files.map(({ text }) => text)).toEqual(['First', 'Second', 'Mahnung']);
  });

  test('takes the new slip and keeps what the slip does not say', async () => {
    const { items } = await updateBill({}, { qrPayloads: [createPayload({ amount: '140.50' })] });
    expect(items[0].values).toMatchObject({
      amount: '140.50',
      title: 'Electricity',
      dueDate: '2027-02-05',
    });
  });

  test('drops the saved reference for a slip without one', async () => {
    const slip = { iban: 'CH0808999000007153026', referenceType: 'NON', reference: '' };
    const { items } = await updateBill({ reference: 'A1' }, { qrPayloads: [createPayload(slip)] });
    expect(items[0].values.reference).toBe('');
  });

  test('keeps the saved currency for a letter without an amount', async () => {
    const { items } = await updateBill({ currency: 'EUR' }, { lines: ['Mahnung'] });
    expect(items[0].values.currency).toBe('EUR');
  });
});
