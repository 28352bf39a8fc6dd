import { createBillInput } from '../../../test/factories';
import { createFakeImage, createFakePdf } from '../../../test/fakes/fakeFiles';
import { captureFiles } from '../../../test/files';
import { createTestContext, saveInput } from '../../../test/testContext';
import { createPayload } from '../../analysis/__fixtures__/payloads';
import { getLocale } from '../../i18n/locale';
import { loadDocumentRecord } from '../documents/loadDocumentRecord';
import { getPaymentPayload, sendToBankingApp } from './payment';
import { renderSwissQrCode } from './swissQrCode';

const PAYLOAD = createPayload();
const SLIP_PAGE = { qrPayloads: [PAYLOAD] };
const BILL = createBillInput({
  iban: 'CH1230999000004827165',
  reference: '700000000482716002027030115',
  qrPayload: PAYLOAD,
});

async function sendBill(input, file) {
  const context = await createTestContext();
  const capture = await captureFiles(context, [file]);
  const id = await saveInput(context, input, { files: capture.files });
  const { document, files } = await loadDocumentRecord(context, id);
  await sendToBankingApp(context, getLocale({ language: 'en', country: 'CH' }), document, files);
  const { sharing, printer } = context.services;
  return { sharedFile: sharing.sharedFiles[0], html: printer.createdPdfs[0]?.html };
}

test.each([
  [9900, '99.00'],
  [null, ''],
])('the payload takes the saved amount %s', (amount, expectedLine) => {
  expect(getPaymentPayload({ ...BILL, amount })).toBe(createPayload({ amount: expectedLine }));
});

test.each([
  { iban: 'CH0808999000007153026' },
  { iban: null },
  { reference: '700000000482716002027030120' },
  { reference: null },
  { currency: 'EUR' },
  { qrPayload: null },
])('there is no payload after the edit %j', (changes) => {
  expect(getPaymentPayload({ ...BILL, ...changes })).toBeNull();
});

test('sends the original PDF when its only code agrees with the fields', async () => {
  const pdf = createFakePdf([SLIP_PAGE]);
  const { sharedFile } = await sendBill(BILL, pdf);
  expect(sharedFile).toMatchObject({ name: 'Electricity.pdf', bytes: pdf.bytes });
});

test.each([
  ['a photo', createFakeImage(SLIP_PAGE)],
  ['a PDF with two codes', createFakePdf([SLIP_PAGE, SLIP_PAGE])],
  ['a PDF with pages that were not read', createFakePdf([...Array(11).fill({}), SLIP_PAGE])],
])('sends a rendered code instead of %s', async (_, file) => {
  expect((await sendBill(BILL, file)).html).toContain(renderSwissQrCode(PAYLOAD));
});

test('sends a rendered code with the edited amount instead of the original PDF', async () => {
  const { html } = await sendBill({ ...BILL, amount: 9900 }, createFakePdf([SLIP_PAGE]));
  expect(html).toContain(renderSwissQrCode(createPayload({ amount: '99.00' })));
});

test('refuses to send a code that contradicts the saved reference', async () => {
  const input = { ...BILL, reference: '700000000482716002027030120' };
  await expect(sendBill(input, createFakePdf([SLIP_PAGE]))).rejects.toThrow('no QR payload');
});

test('refuses to send a notice that is not for payment', async () => {
  const qrPayload = createPayload({ amount: '0.00', message: 'DO NOT USE FOR PAYMENT' });
  const pdf = createFakePdf([{ qrPayloads: [qrPayload] }]);
  await expect(sendBill({ ...BILL, amount: 0, qrPayload }, pdf)).rejects.toThrow('no QR payload');
});
