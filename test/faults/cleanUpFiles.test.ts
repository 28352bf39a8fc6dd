import { cleanUpFiles } from '../../src/actions/files/cleanUpFiles';
import { getPageCacheUri, resolveLocalUri } from '../../src/actions/files/fileLocations';
import { exportBytes, importBytes } from '../backup/archives';
import { createHousehold } from '../backup/household';
import { readState } from '../backup/state';
import { createBillInput } from '../factories';
import { listStoredFiles, listTemporaryFiles, stagePhoto } from '../files';
import { createTestContext, saveInput, startTestApp, type TestContext } from '../testContext';

const ORPHAN_URI = 'attachments/orphan.jpg';

function writeOrphan({ services: { fileSystem } }: TestContext) {
  fileSystem.writeBytes(resolveLocalUri(fileSystem, ORPHAN_URI), new Uint8Array(1));
}

function writeThumbnail({ services: { fileSystem } }: TestContext, localUri: string) {
  const uri = `${getPageCacheUri(fileSystem, localUri)}/thumbnail.jpg`;
  fileSystem.writeBytes(uri, new Uint8Array(1));
  return uri;
}

let context: TestContext;
beforeEach(async () => {
  const { services } = await createTestContext();
  context = await startTestApp(services);
});

test('deletes a file that no record refers to, with its thumbnail', async () => {
  writeOrphan(context);
  writeThumbnail(context, ORPHAN_URI);
  await cleanUpFiles(context);
  expect(context.services.fileSystem.listAllFiles()).toEqual([]);
});

test('deletes the drafts of an earlier launch', async () => {
  stagePhoto(context, 'Abandoned');
  await cleanUpFiles(await startTestApp(context.services));
  expect(listTemporaryFiles(context)).toEqual([]);
});

test('keeps every file that a record refers to', async () => {
  const household = await createHousehold();
  const expectedFiles = listStoredFiles(household);
  await cleanUpFiles(await startTestApp(household.services));
  expect(listStoredFiles(household)).toEqual(expectedFiles);
});

test('keeps the file and the thumbnail of an open draft', async () => {
  const file = stagePhoto(context, 'Draft');
  const thumbnailUri = writeThumbnail(context, file.localUri);
  await cleanUpFiles(context);
  expect(listTemporaryFiles(context)).toEqual([thumbnailUri, file.uri]);
});

test('keeps the files beside a new database', async () => {
  const newInstallation = await createTestContext();
  writeOrphan(newInstallation);
  await cleanUpFiles(newInstallation);
  expect(listStoredFiles(newInstallation)).toHaveLength(1);
});

test('keeps a file that a save has copied but not committed', async () => {
  const { fileSystem } = context.services;
  const { copyFile } = fileSystem;
  let cleanup: Promise<void> | undefined;
  fileSystem.copyFile = async (...uris) => {
    await copyFile(...uris);
    cleanup = cleanUpFiles(context);
    await new Promise((resolve) => setTimeout(resolve));
  };
  await saveInput(context, createBillInput(), { files: [stagePhoto(context, 'Bill')] });
  await cleanup;
  expect(listStoredFiles(context)).toHaveLength(1);
});

test('keeps the files of an import that is running', async () => {
  const household = await createHousehold();
  const cleanups: Promise<void>[] = [];
  await importBytes(context, await exportBytes(household), 'replace', {
    onProgress: () => cleanups.push(cleanUpFiles(context)),
  });
  await Promise.all(cleanups);
  expect(await readState(context)).toEqual(await readState(household));
});
