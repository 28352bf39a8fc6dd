import { range } from 'es-toolkit/math/range';
import { mapKeys } from 'es-toolkit/object/mapKeys';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { deleteDocument } from '../../src/actions/documents/deleteDocument';
import { getFileName } from '../../src/actions/files/fileLocations';
import { updateSettings } from '../../src/actions/updateSettings';
import { createBillInput } from '../factories';
import { listStoredFiles, listTemporaryFiles, stagePhoto } from '../files';
import { createTestContext, loadDocument, saveInput, type TestContext } from '../testContext';
import {
  createArchive,
  editEntries,
  editJson,
  editText,
  exportBytes,
  importBytes,
  inspectBytes,
  readJson,
  restoreOnNewPhone,
} from './archives';
import { createHousehold } from './household';
import { listDocumentIds, listScheduledReminders, readState } from './state';

let source: TestContext;
let bytes: Uint8Array;
beforeAll(async () => {
  source = await createHousehold();
  bytes = await exportBytes(source);
});

describe('Replace all', () => {
  test('restores every record and file on a new phone', async () => {
    expect(await readState(await restoreOnNewPhone(bytes))).toEqual(await readState(source));
  });

  test('schedules the same reminders', async () => {
    const reminders = await listScheduledReminders(await restoreOnNewPhone(bytes));
    expect(reminders).not.toEqual([]);
    expect(reminders).toEqual(await listScheduledReminders(source));
  });

  test('removes the documents, files and notifications that the archive lacks', async () => {
    const context = await createHousehold();
    await importBytes(context, await exportBytes(await createTestContext()), 'replace');
    expect(await readState(context)).toMatchObject({ documents: [], billSeries: [] });
    expect(listStoredFiles(context)).toEqual([]);
    expect(await context.services.notificationScheduler.listScheduledIds()).toEqual([]);
  });

  test('keeps the settings that belong to this phone', async () => {
    const deviceSettings = {
      backupDirectoryUri: 'content://this-phone',
      lastBackupAt: '2027-01-01T10:00:00.000Z',
      appLockOn: true,
    };
    const context = await createTestContext();
    await updateSettings(context, deviceSettings);
    const archive = editJson(bytes, 'data.json', ({ settings }) =>
      Object.assign(settings, { backupDirectoryUri: 'x', lastBackupAt: null, appLockOn: false }),
    );
    await importBytes(context, archive, 'replace');
    expect((await readState(context)).settings).toMatchObject(deviceSettings);
  });

  test('completes onboarding', async () => {
    const context = await restoreOnNewPhone(await exportBytes(await createTestContext()));
    expect((await readState(context)).settings.onboarded).toBe(true);
  });

  test('stores a shared file once', async () => {
    expect(listStoredFiles(await restoreOnNewPhone(bytes))).toHaveLength(3);
  });

  test('gives every file a new name', async () => {
    const restoredUris = listStoredFiles(await restoreOnNewPhone(bytes));
    expect(restoredUris.filter((uri) => listStoredFiles(source).includes(uri))).toEqual([]);
  });

  test('leaves no temporary file', async () => {
    expect(listTemporaryFiles(await restoreOnNewPhone(bytes))).toEqual([]);
  });

  test('applies the time that passed since the export', async () => {
    const context = await restoreOnNewPhone(bytes, { now: '2027-03-09T08:00' });
    expect(await loadDocument(context, 'electricity')).toMatchObject({ status: 'expired' });
    expect(await listDocumentIds(context)).toContain('rent_5');
  });

  test('restores documents that were deleted after the export', async () => {
    const context = await createHousehold();
    for (const id of ['electricity', 'gym', 'rent_2']) await deleteDocument(context, id);
    await importBytes(context, bytes, 'replace');
    expect(await listDocumentIds(context)).toEqual(await listDocumentIds(source));
  });

  test('keeps a date from Zurich in Los Angeles', async () => {
    const zurich = await createTestContext();
    const id = await saveInput(zurich, createBillInput({ dueDate: '2022-02-14' }));
    const context = await restoreOnNewPhone(await exportBytes(zurich), {
      zone: 'America/Los_Angeles',
    });
    expect(await loadDocument(context, id)).toMatchObject({ details: { dueDate: '2022-02-14' } });
  });

  test('stores paths that survive a move of the document directory', async () => {
    const context = await restoreOnNewPhone(bytes);
    const { fileSystem } = context.services;
    const previousUris = listStoredFiles(context);
    fileSystem.documentDirectoryUri += '-updated';
    const directoryUri = `${fileSystem.documentDirectoryUri}/attachments`;
    await fileSystem.createDirectory(directoryUri);
    for (const uri of previousUris) {
      await fileSystem.moveFile(uri, `${directoryUri}/${getFileName(uri)}`);
    }
    expect(await readState(context)).toEqual(await readState(source));
  });
});

describe('progress and Cancel', () => {
  test('progress is indeterminate at first, and then rises to 1', async () => {
    const onProgress = jest.fn();
    await importBytes(await createTestContext(), bytes, 'replace', { onProgress });
    const [first, ...fractions] = onProgress.mock.calls.flat();
    expect([first, fractions.at(-1)]).toEqual([null, 1]);
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  });

  test.each([0, 0.2, 0.45, 0.7, 0.95])('an abort at %d changes nothing', async (abortFraction) => {
    const context = await createTestContext();
    await saveInput(context, createBillInput(), { files: [stagePhoto(context, 'Existing')] });
    const expectedState = await readState(context);
    const expectedFiles = context.services.fileSystem.listAllFiles();
    const controller = new AbortController();

    const result = importBytes(context, bytes, 'replace', {
      signal: controller.signal,
      onProgress: (fraction) => (fraction ?? 0) >= abortFraction && controller.abort(),
    });

    await expect(result).rejects.toThrow('aborted');
    expect(await readState(context)).toEqual(expectedState);
    expect(context.services.fileSystem.listAllFiles()).toEqual(expectedFiles);
  });

  test('validation of many records yields to the event loop', async () => {
    const [template] = readJson(bytes, 'data.json').documents;
    const documents = range(1000).map((index) => ({ ...template, id: `${index}`, type: 'other' }));
    const context = await createTestContext();
    const controller = new AbortController();
    setTimeout(() => controller.abort());
    const result = inspectBytes(context, createArchive({ documents }), controller);
    await expect(result).rejects.toThrow('aborted');
  });
});

describe('an archive that was unpacked and zipped again', () => {
  function renameEntries(rename: (path: string) => string) {
    return zipSync(mapKeys(unzipSync(bytes), (_content, path) => rename(String(path))));
  }

  function editBothTexts(transform: (text: string) => string) {
    return editText(editText(bytes, 'data.json', transform), 'manifest.json', transform);
  }

  function indentJson(text: string) {
    return JSON.stringify(JSON.parse(text), null, '\t');
  }

  function zipWithBackslashes() {
    return renameEntries((path) => `Backup/${path}`.replaceAll('/', '\\'));
  }

  function zipWithFinder() {
    return editEntries(
      renameEntries((path) => `Backup/${path}`),
      (entries) =>
        Object.assign(entries, {
          'Backup/': new Uint8Array(),
          'Backup/.DS_Store': strToU8('Bud1'),
          'Backup/files/.DS_Store': strToU8('Bud1'),
          '__MACOSX/Backup/._manifest.json': strToU8('Mac OS X'),
          '__MACOSX/Backup/._data.json': strToU8('Mac OS X'),
        }),
    );
  }

  function reverseArrays(data: object) {
    for (const value of Object.values(data)) if (Array.isArray(value)) value.reverse();
  }

  test.each([
    ['an enclosing directory', () => renameEntries((path) => `Für Zürich #2 100%/${path}`)],
    ['two enclosing directories', () => renameEntries((path) => `Downloads/Backup/${path}`)],
    ['backslashes', zipWithBackslashes],
    ['__MACOSX and .DS_Store entries', zipWithFinder],
    ['other compression', () => zipSync(unzipSync(bytes), { level: 9 })],
    ['indented JSON', () => editBothTexts(indentJson)],
    ['CRLF', () => editBothTexts((text) => `${indentJson(text)}\n`.replaceAll('\n', '\r\n'))],
    ['a byte order mark', () => editBothTexts((text) => `\uFEFF${text}`)],
    ['reordered records', () => editJson(bytes, 'data.json', reverseArrays)],
    ['unknown fields', () => editJson(bytes, 'data.json', (data) => (data.documents[0].tags = []))],
  ])('imports the same with %s', async (_variant, createVariant) => {
    const context = await restoreOnNewPhone(createVariant());
    expect(await readState(context)).toEqual(await readState(source));
  });

  // The fake archiver extracts every path literally, which a phone does not.
  test.each([
    ['backslashes that Android extracts as separators', zipWithBackslashes, '%5C'],
    ['a ./ prefix', () => renameEntries((path) => `./${path}`), '/./'],
  ])('imports the same with %s', async (_variant, createVariant, separator) => {
    const context = await createTestContext();
    const { fileSystem } = context.services;
    const { writeBytes } = fileSystem;
    fileSystem.writeBytes = (uri, content) => writeBytes(uri.replaceAll(separator, '/'), content);
    await importBytes(context, createVariant(), 'replace');
    expect(await readState(context)).toEqual(await readState(source));
  });
});
