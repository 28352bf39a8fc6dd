import { decideContract, markDocumentDone } from '../../src/actions/documents/changeStatus';
import { deleteDocument } from '../../src/actions/documents/deleteDocument';
import { updateSettings } from '../../src/actions/updateSettings';
import { createBillInput, createContractInput, createOtherInput } from '../factories';
import { listStoredFiles, stagePhoto } from '../files';
import {
  createTestContext,
  loadDocument,
  openAppOn,
  saveInput,
  type TestContext,
} from '../testContext';
import {
  editText,
  exportBytes,
  importBytes,
  inspectBytes,
  mergeInto,
  restoreOnNewPhone,
} from './archives';
import { listDocumentIds, readState } from './state';

let local: TestContext;
let remote: TestContext;
beforeEach(async () => {
  local = await createTestContext();
  await saveScannedBill(local, 'Original');
  await saveInput(local, createContractInput(), { id: 'contract' });
  remote = await restoreOnNewPhone(await exportBytes(local));
});

function saveScannedBill(context: TestContext, title: string) {
  return saveInput(context, createBillInput({ title }), {
    id: 'bill',
    files: [stagePhoto(context, title)],
    recognizedText: { text: title, lang: 'en' },
  });
}

test('the summary counts what Merge would add and update', async () => {
  await markDocumentDone(remote, 'bill');
  await saveInput(remote, createOtherInput());
  await saveInput(remote, createOtherInput());
  const bytes = await exportBytes(remote);
  expect((await inspectBytes(local, bytes)).summary).toEqual({
    documentCount: 4,
    exportedAt: '2027-01-09T07:00:00.000Z',
    bytes: bytes.length,
    addedCount: 2,
    updatedCount: 1,
    existingCount: 2,
  });
});

test('the documents of both phones are united', async () => {
  await saveInput(local, createOtherInput(), { id: 'local' });
  await saveInput(remote, createOtherInput(), { id: 'remote' });
  await mergeInto(local, remote);
  expect(await listDocumentIds(local)).toEqual(['bill', 'contract', 'local', 'remote']);
});

test('a document that was deleted on this phone returns', async () => {
  await deleteDocument(local, 'bill');
  await mergeInto(local, remote);
  expect(await readState(local)).toEqual(await readState(remote));
});

test('a newer document replaces the fields, attachments and text', async () => {
  await saveScannedBill(remote, 'Rescanned');
  await mergeInto(local, remote);
  expect(await readState(local)).toEqual(await readState(remote));
});

test('a newer document of another type leaves nothing of the older one', async () => {
  await saveInput(remote, createOtherInput(), { id: 'bill' });
  await mergeInto(local, remote);
  expect(await readState(local)).toEqual(await readState(remote));
  expect(listStoredFiles(local)).toEqual([]);
});

test('an older document is ignored, with its files', async () => {
  await saveScannedBill(local, 'Rescanned');
  const expectedFiles = listStoredFiles(local);
  await mergeInto(local, remote);
  expect(await loadDocument(local, 'bill')).toMatchObject({ title: 'Rescanned' });
  expect(listStoredFiles(local)).toEqual(expectedFiles);
});

test('a document with the same updatedAt is ignored', async () => {
  await saveScannedBill(local, 'Local');
  await saveScannedBill(remote, 'Remote');
  await mergeInto(local, remote);
  expect(await loadDocument(local, 'bill')).toMatchObject({ title: 'Local' });
});

test('a later automatic expiry does not replace Paid', async () => {
  await markDocumentDone(local, 'bill');
  await openAppOn(remote, '2027-03-01');
  await mergeInto(local, remote);
  expect(await loadDocument(local, 'bill')).toMatchObject({ status: 'done' });
});

test("an attachment id that is in use does not take another document's attachment", async () => {
  const renamed = editText(await exportBytes(remote), 'data.json', (text) =>
    text.replace(/("id"|"documentId"):"bill"/g, '$1:"copy"'),
  );
  await importBytes(local, renamed, 'merge');
  const { attachments } = await readState(local);
  expect(attachments.map(({ documentId }) => documentId)).toEqual(['bill', 'copy']);
});

describe('settings', () => {
  test("this phone's settings stay, and onboarding is complete", async () => {
    const { settings } = await readState(local);
    await updateSettings(remote, { language: 'it', notifyTime: '20:00' });
    await mergeInto(local, remote);
    expect((await readState(local)).settings).toEqual({ ...settings, onboarded: true });
  });

  test.each([
    ["default offsets become this phone's", [7, 1], [10]],
    ['edited offsets stay', [3], [3]],
  ])('%s', async (_description, reminderOffsets, expectedOffsets) => {
    const { defaultOffsets } = (await readState(local)).settings;
    await updateSettings(local, { defaultOffsets: { ...defaultOffsets, bill: [10] } });
    const id = await saveInput(remote, createBillInput({ reminderOffsets }));
    await mergeInto(local, remote);
    expect(await loadDocument(local, id)).toMatchObject({ reminderOffsets: expectedOffsets });
  });
});

describe('deadline events', () => {
  async function listOutcomes(context: TestContext) {
    const { deadlineEvents } = await readState(context);
    return deadlineEvents.map(({ deadlineDate, outcome }) => `${deadlineDate} ${outcome}`);
  }

  test('the events of an older contract are added', async () => {
    await decideContract(remote, 'contract', 'kept');
    await openAppOn(local, '2027-01-10');
    await saveInput(local, createContractInput({ title: 'Renamed' }), { id: 'contract' });
    await mergeInto(local, remote);
    expect(await listOutcomes(local)).toEqual(['2027-02-01 kept']);
  });

  test('Kept replaces missed', async () => {
    await decideContract(remote, 'contract', 'kept');
    await openAppOn(local, '2027-02-10');
    await mergeInto(local, remote);
    expect(await listOutcomes(local)).toEqual(['2027-02-01 kept']);
  });

  test('missed does not replace Kept', async () => {
    await decideContract(local, 'contract', 'kept');
    await openAppOn(remote, '2027-02-10');
    await mergeInto(local, remote);
    expect(await listOutcomes(local)).toEqual(['2027-02-01 kept']);
  });

  test("deadlines that the other phone's wrong clock missed are not added", async () => {
    await openAppOn(remote, '2037-01-09');
    await mergeInto(local, remote);
    expect(await listOutcomes(local)).toEqual([]);
  });

  test('a document that is no longer a contract gets no events', async () => {
    await decideContract(remote, 'contract', 'kept');
    await openAppOn(local, '2027-01-10');
    await saveInput(local, createOtherInput(), { id: 'contract' });
    await mergeInto(local, remote);
    expect(await listOutcomes(local)).toEqual([]);
  });

  test('a contract that another type replaces loses its events', async () => {
    await decideContract(local, 'contract', 'kept');
    await openAppOn(remote, '2027-01-10');
    await saveInput(remote, createOtherInput(), { id: 'contract' });
    await mergeInto(local, remote);
    expect(await listOutcomes(local)).toEqual([]);
  });

  test('a contract that was cancelled here misses no deadline of the old phone', async () => {
    await decideContract(local, 'contract', 'cancelled');
    await openAppOn(local, '2027-02-10');
    await openAppOn(remote, '2027-02-10');
    await mergeInto(local, remote);
    expect(await listOutcomes(local)).toEqual([]);
  });

  test('a cancellation that was recorded late still answers its deadline', async () => {
    await openAppOn(local, '2027-02-10');
    await openAppOn(remote, '2027-02-10');
    await decideContract(local, 'contract', 'cancelledEarlier');
    await mergeInto(local, remote);
    expect(await listOutcomes(local)).toEqual([]);
  });

  test('a deadline is no longer missed when the other phone cancelled in time', async () => {
    await decideContract(remote, 'contract', 'cancelled');
    await openAppOn(local, '2027-02-10');
    await mergeInto(local, remote);
    expect(await listOutcomes(local)).toEqual([]);
  });
});
