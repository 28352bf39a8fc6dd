import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';

import { createWarrantyInput } from '../factories';
import { createTestServices } from '../fakes/createTestServices';
import {
  createDamagedFile,
  createFakeImage,
  createFakePdf,
  createTextFile,
  readFakeImage,
} from '../fakes/fakeFiles';
import {
  createLoggedError,
  createQrBillPage,
  enterManually,
  fillField,
  getButton,
  getField,
  getRowValue,
  getTitle,
  importFile,
  installApp,
  INVOICE_PAGE,
  launchApp,
  listCheckedLabels,
  openCapture,
  performAccessibilityAction,
  pressButton,
  renderApp,
  selectRadio,
  sendSystemEvent,
} from './support';

const TEXT_UNREADABLE_MESSAGE = "Couldn't read text, please fill in manually.";

describe('import', () => {
  test('several photos become the pages of one document', async () => {
    const services = await launchApp();
    services.filePicker.queuePhotos([
      createFakeImage(INVOICE_PAGE, { format: 'heic' }),
      createFakeImage({}, { format: 'png' }),
    ]);

    await openCapture();
    await pressButton('Choose photos');

    expect(getButton('Page 1 of 2')).toBeVisible();
  });

  test.each([
    ['is larger than 20 MB', () => createFakePdf([{}], { byteCount: 21 * 1024 ** 2 })],
    ['is empty', () => createTextFile('bill.pdf', '')],
    ['isn’t a PDF', () => createTextFile('bill.docx', 'Rechnung')],
    ['image is damaged', () => createDamagedFile('jpg')],
  ])('a refused file is deleted, with the cause "%s"', async (expectedCause, createFile) => {
    const services = await launchApp();

    await importFile(services, createFile());

    expect(screen.getByText(expectedCause, { exact: false })).toBeVisible();
    expect(services.fileSystem.listAllFiles()).toEqual([]);
  });

  test('another file can be chosen after a refusal', async () => {
    const services = await launchApp();
    await importFile(services, createTextFile('bill.pdf', ''));
    services.filePicker.queueDocuments([createFakePdf([INVOICE_PAGE])]);

    await pressButton('Choose again');
    await pressButton('Import a file');

    expect(getField('Amount')).toHaveDisplayValue('248.00');
  });

  test('a locked PDF opens Review with the cause, and is kept unchanged', async () => {
    const services = await launchApp();
    const lockedPdf = createFakePdf([INVOICE_PAGE], { isLocked: true });
    await importFile(services, lockedPdf);
    expect(screen.getByText(/This PDF has a password/)).toBeVisible();

    await selectRadio('Other');
    await fillField('Title', 'Payslip');
    await pressButton('Save');
    await pressButton('Share the original');

    expect(services.sharing.sharedFiles).toMatchObject([
      { name: 'Payslip.pdf', bytes: lockedPdf.bytes },
    ]);
  });

  test('a long PDF is read on its last page too, and Review says so', async () => {
    const services = await launchApp();

    await importFile(services, createFakePdf([...range(11).map(() => ({})), createQrBillPage()]));

    expect(screen.getByText(/first nine pages and its last/)).toBeVisible();
    expect(getField('Amount')).toHaveDisplayValue('120.50');
  });
});

describe('Analysis', () => {
  async function pauseInTextRecognition() {
    const services = await launchApp();
    const { promise, resolve } = Promise.withResolvers();
    services.textRecognizer.recognizeText = () => promise;
    await importFile(services, createFakePdf([createQrBillPage(), {}], { hasTextLayer: false }));
    const finishRecognition = () => sendSystemEvent(() => resolve({ text: '', blocks: [] }));
    return { services, finishRecognition };
  }

  test('shows the result of each finished step and the page that it reads', async () => {
    await pauseInTextRecognition();

    expect(getRowValue('Preparing pages')).toBe('2 pages');
    expect(getRowValue('Looking for a QR-bill')).toBe('Found');
    expect(getRowValue('Reading the text')).toBe('Page 1 of 2');
  });

  test('Skip opens Review at once with what was read so far', async () => {
    await pauseInTextRecognition();

    await pressButton('Skip and fill in myself');

    expect(getField('Amount')).toHaveDisplayValue('120.50');
  });

  test('Skip leaves no temporary file once the draft is discarded', async () => {
    const { services, finishRecognition } = await pauseInTextRecognition();

    await pressButton('Skip and fill in myself');
    await pressButton('Close');
    await pressButton('Discard');
    await finishRecognition();

    expect(services.fileSystem.listAllFiles()).toEqual([]);
  });

  test('cancelling leaves no temporary file and opens no Review', async () => {
    const { services, finishRecognition } = await pauseInTextRecognition();

    await pressButton('Close');
    await finishRecognition();

    expect(services.fileSystem.listAllFiles()).toEqual([]);
    expect(getTitle()).toBe('Upcoming');
  });

  test('a failed text recognition opens Review with empty fields and a message', async () => {
    const services = await launchApp();
    jest
      .spyOn(services.textRecognizer, 'recognizeText')
      .mockRejectedValue(createLoggedError('recognizeText failed'));

    await importFile(services, createFakeImage(INVOICE_PAGE));

    expect(screen.getByText(TEXT_UNREADABLE_MESSAGE)).toBeVisible();
    expect(getField('Title')).toHaveDisplayValue('');
    expect(listCheckedLabels('radio')).toEqual([]);
  });
});

describe('the pages of a saved document', () => {
  const PHOTO = createFakeImage({ width: 1000, height: 1500 });

  async function openPages(files) {
    const services = await launchApp({ documents: [{ ...createWarrantyInput(), files }] });
    await pressButton('Espresso machine');
    await pressButton('Edit');
    await pressButton('Edit pages');
    return services;
  }

  async function savePages() {
    await pressButton('Done');
    await pressButton('Save');
  }

  function listStoredImages({ fileSystem }) {
    const uris = fileSystem.listAllFiles(fileSystem.documentDirectoryUri);
    return uris.map((uri) => readFakeImage(fileSystem, uri));
  }

  test('a thumbnail opens its page on the full screen', async () => {
    await launchApp({ documents: [{ ...createWarrantyInput(), files: [PHOTO, PHOTO] }] });
    await pressButton('Espresso machine');

    await pressButton('Page 2 of 2');

    expect(getTitle()).toBe('Page 2 of 2');
  });

  test('a page can be added', async () => {
    const services = await openPages([PHOTO]);
    services.filePicker.queuePhotos([PHOTO]);

    await pressButton('Add pages');
    await pressButton('Choose photos');
    await savePages();

    expect(getButton('Page 2 of 2')).toBeVisible();
    expect(listStoredImages(services)).toHaveLength(2);
  });

  test('a page can be cropped', async () => {
    const services = await openPages([PHOTO]);

    await pressButton('Crop or rotate: Page 1');
    for (const corner of screen.getAllByRole('slider'))
      await performAccessibilityAction(corner, 'decrement');
    await pressButton('Done');
    await savePages();

    expect(listStoredImages(services)).toMatchObject([{ width: 960, height: 1440 }]);
  });

  test('a page can be rotated', async () => {
    const services = await openPages([PHOTO]);

    await pressButton('Crop or rotate: Page 1');
    await pressButton('Rotate');
    await pressButton('Done');
    await savePages();

    expect(listStoredImages(services)).toMatchObject([{ width: 1500, height: 1000 }]);
  });

  test('removing a page deletes its file', async () => {
    const services = await openPages([PHOTO, createFakeImage({ lines: ['second'] })]);

    await pressButton('Remove: Page 1');
    await pressButton('Remove');
    await savePages();

    expect(listStoredImages(services)).toMatchObject([{ lines: ['second'] }]);
  });

  test('a removal that is discarded keeps the page', async () => {
    const services = await openPages([PHOTO]);
    await pressButton('Remove: Page 1');
    await pressButton('Remove');
    await pressButton('Done');

    await pressButton('Close');
    await pressButton('Discard');

    expect(getButton('Page 1 of 1')).toBeVisible();
    expect(listStoredImages(services)).toHaveLength(1);
  });
});

describe('a file from another app', () => {
  const BILL_PDF = createFakePdf([createQrBillPage()]);

  test('is analyzed on a cold start', async () => {
    const services = await installApp();
    services.incomingFiles.sendFiles([BILL_PDF]);

    await renderApp(services);

    expect(getField('Amount')).toHaveDisplayValue('120.50');
  });

  test('is analyzed above an open draft, which keeps its input', async () => {
    const services = await launchApp();
    await enterManually('Other', 'Passport');

    await sendSystemEvent(() => services.incomingFiles.sendFiles([BILL_PDF]));
    await pressButton('Save');
    await pressButton('Back');

    expect(getField('Title')).toHaveDisplayValue('Passport');
  });

  test('waits until onboarding is complete', async () => {
    const services = createTestServices();
    services.incomingFiles.sendFiles([BILL_PDF]);
    await renderApp(services);

    await pressButton('Continue');
    await pressButton('Continue');

    expect(getField('Amount')).toHaveDisplayValue('120.50');
  });

  test('is reported when it cannot be copied', async () => {
    const services = await launchApp();

    await sendSystemEvent(() => services.incomingFiles.sendError(new Error('EACCES')));

    expect(screen.getByText(/^Couldn’t open that file/)).toBeVisible();
  });
});
