import { screen } from '@testing-library/react-native';

import { decodeQrCode } from '../decodeQrCode';
import { createFakePdf } from '../fakes/fakeFiles';
import {
  BILL_PDF,
  createQrBillInput,
  createQrBillPage,
  createQrPayload,
  getButton,
  getTitle,
  IBAN,
  launchApp,
  leaveAndReturn,
  pressButton,
  queryButton,
  REFERENCE,
} from './support';

describe('the Pay sheet', () => {
  async function openPaySheet(overrides = {}, files = [BILL_PDF]) {
    const services = await launchApp({ documents: [{ ...createQrBillInput(overrides), files }] });
    await pressButton('Electricity');
    await pressButton('Pay');
    return services;
  }

  async function decodeShownCode() {
    const image = screen.getByRole('img', { name: 'Swiss QR code' });
    const [svg] = image.queryAll(({ props }) => 'xml' in props);
    return (await decodeQrCode(svg.props.xml)).text;
  }

  test('shows a code that decodes to the scanned payload', async () => {
    const qrPayload = createQrPayload({ creditorName: 'Énergie Grünsee AG' });

    await openPaySheet({ qrPayload });

    expect(await decodeShownCode()).toBe(qrPayload);
  });

  test('shows the saved amount in the code, not the scanned one', async () => {
    await openPaySheet({ amount: 9900 });

    expect(await decodeShownCode()).toBe(createQrPayload({ amount: '99.00' }));
  });

  test.each([
    ['IBAN', { iban: 'CH8230999000004827166' }],
    ['reference', { reference: '700000000482716002027030120' }],
  ])('neither shows nor sends a code that contradicts the saved %s', async (_field, overrides) => {
    await openPaySheet(overrides);

    expect(screen.getByText('The scanned code no longer fits')).toBeVisible();
    expect(screen.queryByRole('img', { name: 'Swiss QR code' })).toBeNull();
    expect(queryButton('Send to my banking app')).toBeNull();
  });

  test('copies the IBAN, the reference and the amount', async () => {
    const { clipboard } = await openPaySheet();

    await pressButton('Copy IBAN');
    await pressButton('Copy reference');
    await pressButton('Copy amount');

    expect(clipboard.copiedTexts).toEqual([IBAN, REFERENCE, '120.50']);
  });

  test('sends the original PDF when its only code matches the saved fields', async () => {
    const { sharing } = await openPaySheet();

    await pressButton('Send to my banking app');

    expect(sharing.sharedFiles).toMatchObject([{ bytes: BILL_PDF.bytes }]);
  });

  test.each([
    ['another amount', [createQrBillPage({ amount: '99.00' })]],
    ['a second code', [createQrBillPage(), createQrBillPage({ amount: '99.00' })]],
  ])('sends a rendered code when the original PDF has %s', async (_difference, pages) => {
    const original = createFakePdf(pages);
    const { printer, sharing } = await openPaySheet({}, [original]);

    await pressButton('Send to my banking app');

    expect(sharing.sharedFiles[0].bytes).not.toEqual(original.bytes);
    expect((await decodeQrCode(printer.createdPdfs[0].html)).text).toBe(createQrPayload());
  });

  test('asks "Did you pay?" on return from another app, and "Yes" marks the bill paid', async () => {
    const services = await openPaySheet();

    await leaveAndReturn(services);
    expect(getTitle()).toBe('Did you pay?');

    await pressButton('Yes, mark as paid');
    expect(screen.getByText('Paid on 9 January 2027')).toBeVisible();
  });

  test('"Not yet" after sending leaves the bill open', async () => {
    await openPaySheet();

    await pressButton('Send to my banking app');
    await pressButton('Not yet');

    expect(getButton('Mark done')).toBeVisible();
  });
});
