import { screen } from '@testing-library/react-native';

import { createFakePdf } from '../fakes/fakeFiles';
import {
  createQrBillInput,
  createQrBillPage,
  createQrPayload,
  getButton,
  getField,
  getTitle,
  IBAN,
  importFile,
  launchApp,
  leaveAndReturn,
  listRows,
  pickDate,
  pressButton,
  queryButton,
  REFERENCE,
  swipeRow,
  toggleCheckbox,
} from './support';
import { decodeQrCode } from './support/decodeQrCode';

const BILL_PDF = createFakePdf([createQrBillPage()]);

describe('the Pay sheet', () => {
  async function openPaySheet(overrides = {}, files = [BILL_PDF]) {
    const services = await launchApp({ documents: [{ ...createQrBillInput(overrides), files }] });
    await pressButton('Electricity');
    await pressButton('Pay');
    return services;
  }

  function decodeShownCode() {
    const image = screen.getByRole('img', { name: 'Swiss QR code' });
    const [svg] = image.queryAll(({ props }) => 'xml' in props);
    return decodeQrCode(svg.props.xml);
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
    expect(await decodeQrCode(printer.createdPdfs[0].html)).toBe(createQrPayload());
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

describe('a dunning letter', () => {
  async function importDunningLetter(services) {
    const page = createQrBillPage({
      amount: '140.50',
      billingInformation: '//S1/11/270109/40/0:10',
    });
    await importFile(services, createFakePdf([page]));
  }

  async function reviewForUnpaidBill() {
    const unpaidBill = { ...createQrBillInput({ dueDate: '2027-01-02' }), files: [BILL_PDF] };
    const services = await launchApp({ documents: [unpaidBill] });
    await importDunningLetter(services);
  }

  test('for a paid bill says when it was paid', async () => {
    const services = await launchApp({ now: '2027-01-03T10:00', documents: [createQrBillInput()] });
    await swipeRow('Electricity', 'Mark done');
    await leaveAndReturn(services, '2027-01-09T10:00');

    await importDunningLetter(services);

    expect(screen.getByText('You paid this on 3 January')).toBeVisible();
  });

  test('"Open it" shows the saved bill above the draft', async () => {
    await reviewForUnpaidBill();

    await pressButton('Open it');
    expect(screen.getByText('Was due Saturday 2 January 2027')).toBeVisible();

    await pressButton('Back');
    expect(getField('Amount')).toHaveDisplayValue('140.50');
  });

  test('"Update it" gives the saved bill the new amount, date and page', async () => {
    await reviewForUnpaidBill();

    await pressButton('Update it');
    await pressButton('Save');
    expect(getButton('Page 2 of 2')).toBeVisible();

    await pressButton('Back');
    expect(listRows()).toEqual(['Electricity, CHF 140.50, Due 19 Jan, in 10 days, Bill']);
  });

  test('Save without a choice adds a second bill', async () => {
    await reviewForUnpaidBill();

    await pressButton('Save');
    await pressButton('Back');

    expect(listRows()).toEqual([
      expect.stringContaining('CHF 120.50'),
      expect.stringContaining('CHF 140.50'),
    ]);
  });
});

describe('a letter with several slips', () => {
  async function importSlips(amounts) {
    const services = await launchApp();
    await importFile(
      services,
      createFakePdf(amounts.map((amount) => createQrBillPage({ amount }))),
    );
    return services;
  }

  test('each ticked slip becomes a bill, also when two have the same payload', async () => {
    await importSlips(['900.00', '450.00', '450.00']);

    await toggleCheckbox('CHF 900.00');
    await pressButton('Review 2 bills');
    await pressButton('Save and review the next');
    await pickDate('Due date', '2027-03-31');
    await pressButton('Save');

    expect(listRows()).toEqual([
      expect.stringContaining('CHF 450.00, Due 5 Feb'),
      expect.stringContaining('CHF 450.00, Due 31 Mar'),
    ]);
  });

  test('an instalment is not reported as a duplicate of the one before it', async () => {
    await importSlips(['450.00', '450.00']);

    await pressButton('Review 2 bills');
    await pressButton('Save and review the next');

    expect(getTitle()).toBe('Bill 2 of 2');
    expect(screen.queryByText(/^You already have this bill/)).toBeNull();
  });

  test('discarding a later instalment leaves the saved one its pages', async () => {
    const { fileSystem } = await importSlips(['450.00', '450.00']);
    await pressButton('Review 2 bills');
    await pressButton('Save and review the next');

    await pressButton('Close');
    await pressButton('Discard');

    expect(listRows()).toHaveLength(1);
    expect(fileSystem.listAllFiles(fileSystem.documentDirectoryUri)).toHaveLength(1);
  });
});
