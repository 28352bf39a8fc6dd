import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';

import {
  createDamagedFile,
  createFakeImage,
  createFakePdf,
  createTextFile,
} from '../fakes/fakeFiles';
import {
  createLoggedError,
  createQrBillPage,
  fillField,
  getButton,
  getField,
  getRowValue,
  getTitle,
  importFile,
  INVOICE_PAGE,
  launchApp,
  listCheckedLabels,
  openCapture,
  pressButton,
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

  test('a locked PDF opens Review with the cause', async () => {
    await importFile(await launchApp(), createFakePdf([INVOICE_PAGE], { isLocked: true }));

    expect(screen.getByText(/This PDF has a password/)).toBeVisible();
  });

  test('a locked PDF is kept unchanged', async () => {
    const services = await launchApp();
    const lockedPdf = createFakePdf([INVOICE_PAGE], { isLocked: true });
    await importFile(services, lockedPdf);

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
