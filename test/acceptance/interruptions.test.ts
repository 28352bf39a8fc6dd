import { fireEvent, screen } from '@testing-library/react-native';

import { createBillInput } from '../factories';
import { createFakeImage } from '../fakes/fakeFiles';
import {
  advanceTimers,
  BILL_PDF,
  createQrBillInput,
  enterManually,
  getButton,
  getTitle,
  importFile,
  launchApp,
  openScanner,
  openTab,
  pressButton,
  selectRadio,
  sendSystemEvent,
  typeText,
  waitUntilIdle,
} from './support';

describe('while a bill is being edited', () => {
  async function startEditing() {
    await pressButton('Electricity');
    await pressButton('Edit');
    await typeText('Notes', 'Meter 4711');
  }

  test('"Mark paid" on its notification survives Save', async () => {
    const { notificationScheduler } = await launchApp({ documents: [createBillInput()] });
    const [{ documentIds }] = notificationScheduler.pendingRequests;
    await startEditing();

    await sendSystemEvent(() =>
      notificationScheduler.sendResponse({ action: 'markPaid', documentIds }),
    );
    await pressButton('Back');
    await pressButton('Save');

    expect(screen.getByText('Meter 4711')).toBeVisible();
    expect(screen.getByText('Paid on 9 January 2027')).toBeVisible();
  });

  test('a page that a dunning letter adds survives Save', async () => {
    const { incomingFiles } = await launchApp({
      documents: [{ ...createQrBillInput(), files: [BILL_PDF] }],
    });
    await startEditing();

    await sendSystemEvent(() => incomingFiles.sendFiles([BILL_PDF]));
    await pressButton('Update it');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Save');

    expect(getButton('Page 2 of 2')).toBeVisible();
  });

  test('its pages survive "Replace all" followed by Save', async () => {
    const { sharing, incomingFiles } = await launchApp({
      documents: [{ ...createBillInput(), files: [BILL_PDF] }],
    });
    await openTab('Settings');
    await pressButton('Export');
    await pressButton('Save to a folder');
    await openTab('Upcoming');
    await startEditing();

    await sendSystemEvent(() => incomingFiles.sendFiles(sharing.savedFiles));
    await selectRadio('Replace all');
    await pressButton('Import');
    await pressButton('Replace all');
    await pressButton('Save');
    await pressButton('Share the original');

    expect(sharing.sharedFiles).toMatchObject([{ bytes: BILL_PDF.bytes }]);
  });
});

describe('while pages are being read', () => {
  async function launchWithSlowRecognizer() {
    const services = await launchApp({ documents: [createBillInput()] });
    const recognition = Promise.withResolvers();
    jest.spyOn(services.textRecognizer, 'recognizeText').mockReturnValue(recognition.promise);
    const finishReading = () =>
      sendSystemEvent(() => recognition.resolve({ text: '', blocks: [] }));
    return { ...services, finishReading };
  }

  test('closing asks before it discards a scan', async () => {
    await launchWithSlowRecognizer();
    await openScanner();
    await pressButton('Done');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('a tap on a combined notification does not drop a shared file', async () => {
    const { incomingFiles, notificationScheduler, finishReading } =
      await launchWithSlowRecognizer();
    await sendSystemEvent(() => incomingFiles.sendFiles([createFakeImage()]));

    await sendSystemEvent(() =>
      notificationScheduler.sendResponse({ action: 'open', documentIds: ['a', 'b'] }),
    );
    await finishReading();

    expect(getButton('Save')).toBeVisible();
  });

  test('a document that a notification opens stays open when reading ends', async () => {
    const { notificationScheduler, finishReading } = await launchWithSlowRecognizer();
    const [{ documentIds }] = notificationScheduler.pendingRequests;
    await enterManually('Other', 'Passport');
    await pressButton('Add pages');
    await pressButton('Scan with the camera');
    await pressButton('Done');

    await sendSystemEvent(() =>
      notificationScheduler.sendResponse({ action: 'open', documentIds }),
    );
    await finishReading();

    expect(getTitle()).toBe('Electricity');
  });
});

test.each([
  ['Save of a new bill', []],
  ['Save of an edit', ['Edit', 'Save']],
  ['Cancel in a dialog', ['More actions', 'Delete', 'Cancel']],
])('the second tap of a double tap on %s does not reach "Mark done"', async (_, buttonNames) => {
  await importFile(await launchApp(), BILL_PDF);
  await pressButton('Save');
  for (const name of buttonNames) {
    await advanceTimers(1000);
    await pressButton(name);
  }

  await fireEvent.press(getButton('Mark done'));
  await waitUntilIdle();

  expect(screen.getByText('in 27 days')).toBeVisible();
});
