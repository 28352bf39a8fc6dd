import { screen } from '@testing-library/react-native';

import { createFakePdf, readFakeImage } from '../fakes/fakeFiles';
import {
  advanceTimers,
  createQrBillPage,
  enterManually,
  getButton,
  getControl,
  getField,
  getRowValue,
  getSourceTag,
  getTitle,
  importFile,
  installApp,
  INVOICE_PAGE,
  launchApp,
  leaveAndReturn,
  openCapture,
  openScanner,
  pressButton,
  queryButton,
  renderApp,
  sendSystemEvent,
  showToCamera,
} from './support';

const FOREIGN_CODE_MESSAGE = 'QR code not recognised as a Swiss QR-bill';
const PAGE_WITH_FOREIGN_CODE = { ...INVOICE_PAGE, qrPayloads: ['https://example.com/feedback'] };

async function launchScanner() {
  const services = await launchApp();
  await openScanner();
  return services;
}

async function takePage(services, text) {
  await showToCamera(services, { lines: [text] });
  await pressButton('Take a page');
}

/** The text of each page that the analysis received, in order. */
function listAnalyzedTexts({ textRecognizer, fileSystem }) {
  return textRecognizer.recognizedUris.flatMap((uri) => readFakeImage(fileSystem, uri).lines);
}

describe('a QR-bill', () => {
  test('check 3: a scan opens Review as a bill, with its fields tagged "from QR"', async () => {
    const services = await launchScanner();

    await showToCamera(services, createQrBillPage());
    await pressButton('Done');

    expect(getControl('radio', 'Bill')).toBeChecked();
    expect(getField('Amount')).toHaveDisplayValue('120.50');
    expect(getButton('Currency, CHF')).toBeVisible();
    expect(getField('IBAN')).toHaveDisplayValue('CH12 3099 9000 0048 2716 5');
    expect(getField('Creditor')).toHaveDisplayValue('Talstrom AG');
    expect(getField('Reference')).toHaveDisplayValue('70 00000 00482 71600 20270 30115');
    for (const label of ['Amount', 'IBAN', 'Creditor', 'Reference']) {
      expect(getSourceTag(label)).toBe('from QR');
    }
  });

  test('is saved in four taps', async () => {
    const services = await launchApp();

    await pressButton('Add a document');
    await pressButton('Scan with the camera');
    await showToCamera(services, createQrBillPage());
    await pressButton('Done');
    await pressButton('Save');

    expect(screen.getByText('Due Friday 5 February 2027')).toBeVisible();
    expect(getButton('Page 1 of 1')).toBeVisible();
  });

  test('in view shows its creditor and amount, with one haptic signal', async () => {
    const services = await launchScanner();

    await showToCamera(services, createQrBillPage());
    await showToCamera(services, createQrBillPage());

    expect(screen.getByText('Talstrom AG')).toBeVisible();
    expect(screen.getByText('CHF 120.50')).toBeVisible();
    expect(services.haptics.successCount).toBe(1);
  });
});

describe('a foreign code', () => {
  test('check 4: it is not recognised, and Review opens with the fields from the text', async () => {
    const services = await launchScanner();

    await showToCamera(services, PAGE_WITH_FOREIGN_CODE);
    await pressButton('Done');

    expect(screen.getByText(FOREIGN_CODE_MESSAGE)).toBeVisible();
    expect(getField('Amount')).toHaveDisplayValue('248.00');
    expect(getSourceTag('Amount')).toBe('from text');
    expect(getRowValue('Due date')).toBe('Mon 25 Jan 2027');
  });

  test('is reported once', async () => {
    const services = await launchScanner();
    await showToCamera(services, PAGE_WITH_FOREIGN_CODE);
    expect(screen.getByText(FOREIGN_CODE_MESSAGE)).toBeVisible();

    await advanceTimers(10_000);
    await showToCamera(services, PAGE_WITH_FOREIGN_CODE);

    expect(screen.queryByText(FOREIGN_CODE_MESSAGE)).toBeNull();
  });

  test('does not stop the scanning', async () => {
    const services = await launchScanner();

    await showToCamera(services, PAGE_WITH_FOREIGN_CODE);
    await showToCamera(services, createQrBillPage());

    expect(screen.getByText('QR-bill found')).toBeVisible();
  });
});

describe('pages', () => {
  test('a retake replaces the page at its position', async () => {
    const services = await launchScanner();
    await takePage(services, 'blurred');
    await takePage(services, 'second');

    await pressButton('Page 1 of 2');
    await pressButton('Retake');
    await takePage(services, 'first');
    await pressButton('Done');

    expect(listAnalyzedTexts(services)).toEqual(['first', 'second']);
  });

  test('a removed page is not analyzed', async () => {
    const services = await launchScanner();
    await takePage(services, 'first');
    await takePage(services, 'second');

    await pressButton('Page 1 of 2');
    await pressButton('Remove');
    await pressButton('Done');

    expect(listAnalyzedTexts(services)).toEqual(['second']);
  });

  test('the shutter is disabled after ten pages', async () => {
    await launchScanner();

    for (let pageCount = 0; pageCount < 10; pageCount++) await pressButton('Take a page');

    expect(getTitle()).toBe('10 of 10 pages');
    expect(getButton('Take a page')).toBeDisabled();
  });

  test('a discarded scan leaves no file', async () => {
    const services = await launchScanner();
    await pressButton('Take a page');

    await pressButton('Close');
    await pressButton('Discard');

    expect(services.fileSystem.listAllFiles()).toEqual([]);
  });
});

test('the torch can be switched on', async () => {
  await launchScanner();

  await pressButton('Turn the light on');

  expect(screen.getByTestId('camera-view')).toHaveProp('isTorchOn', true);
});

test('a camera that failed can be started again', async () => {
  const services = await launchScanner();
  await sendSystemEvent(() => services.camera.reportError());
  expect(screen.getByText('The camera didn’t start')).toBeVisible();

  await pressButton('Try again');

  expect(getButton('Take a page')).toBeEnabled();
});

describe('with the camera denied', () => {
  async function launchWithoutCamera() {
    const services = await installApp();
    services.camera.setPermission('denied');
    await renderApp(services);
    return services;
  }

  test('check 9: Capture links to the system settings instead of scanning', async () => {
    const services = await launchWithoutCamera();

    await openCapture();
    await pressButton('Open');

    expect(screen.getByText('Enable camera in Settings')).toBeVisible();
    expect(queryButton('Scan with the camera')).toBeNull();
    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  test('check 9: import still works', async () => {
    const services = await launchWithoutCamera();

    await importFile(services, createFakePdf([INVOICE_PAGE]));

    expect(getTitle()).toBe('Review');
  });

  test('check 9: manual entry still works', async () => {
    await launchWithoutCamera();

    await enterManually('Other', 'Passport');
    await pressButton('Save');

    expect(getTitle()).toBe('Passport');
  });

  test('Capture offers scanning on return from the system settings', async () => {
    const services = await launchWithoutCamera();
    await openCapture();

    services.camera.setPermission('granted');
    await leaveAndReturn(services);

    expect(getButton('Scan with the camera')).toBeVisible();
  });

  test('the scanner starts on return from the system settings', async () => {
    const services = await installApp();
    services.camera.setPermission('undetermined', 'denied');
    await renderApp(services);
    await openScanner();

    await pressButton('Open Settings');
    services.camera.setPermission('granted');
    await leaveAndReturn(services);

    expect(getButton('Take a page')).toBeEnabled();
  });
});
