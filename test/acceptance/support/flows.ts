import type { TestServices } from '../../fakes/createTestServices';
import type { FakeFile, FakePage } from '../../fakes/fakeFiles';
import { sendSystemEvent } from './app';
import { fillField, openTab, pressButton, selectRadio, typeText } from './interactions';
import { listRows } from './queries';

/** An empty Upcoming has its own button instead of the floating one. */
export function openCapture() {
  return pressButton(/^Add( a document)?$/);
}

/** Ends in Review. */
export async function enterManually(
  type: 'Bill' | 'Warranty' | 'Contract' | 'Other',
  title: string,
) {
  await openCapture();
  await pressButton('Enter manually');
  await selectRadio(type);
  await fillField('Title', title);
}

/** Ends on the screen that follows the analysis. */
export async function importFile(services: TestServices, file: FakeFile) {
  services.filePicker.queueDocuments([file]);
  await openCapture();
  await pressButton('Import a file');
}

export async function openScanner() {
  await openCapture();
  await pressButton('Scan with the camera');
}

export async function showToCamera({ camera }: TestServices, page: FakePage) {
  camera.setPageInView(page);
  await sendSystemEvent(() => page.qrPayloads?.forEach((payload) => camera.showCode(payload)));
}

/** Chooses a command from the menu of Detail. */
export async function chooseCommand(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

/** Ends in Search. */
export async function searchDocuments(query: string) {
  await openTab('Folders');
  await pressButton('Search all documents');
  await typeText('Search all documents', query);
}

/** Opens History, and returns the labels of its rows. */
export async function readHistory() {
  await openTab('History');
  return listRows();
}
