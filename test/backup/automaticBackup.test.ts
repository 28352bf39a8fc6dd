import { range } from 'es-toolkit/math/range';

import { chooseBackupDirectory } from '../../src/actions/backup/chooseBackupDirectory';
import { backUpNow, runAutomaticBackup } from '../../src/actions/backup/runAutomaticBackup';
import { deleteDocument } from '../../src/actions/documents/deleteDocument';
import { loadSettings } from '../../src/actions/loadSettings';
import { updateSettings } from '../../src/actions/updateSettings';
import { createOtherInput } from '../factories';
import { listTemporaryFiles } from '../files';
import { createTestContext, saveInput, type TestContext } from '../testContext';
import { restoreOnNewPhone } from './archives';
import { listDocumentIds } from './state';

const NOW = '2027-01-09T07:00:00.000Z';

let context: TestContext;
let backups: Map<string, Uint8Array>;
beforeEach(async () => {
  context = await createTestContext();
  backups = context.services.backupDirectory.getFiles();
});

function truncateCopies() {
  const { backupDirectory, fileSystem } = context.services;
  backupDirectory.copyIntoDirectory = async (sourceUri, _directoryUri, fileName) => {
    backups.set(fileName, fileSystem.readBytes(sourceUri).slice(0, -1));
  };
}

describe('chooseBackupDirectory', () => {
  test('stores the directory and clears the warning', async () => {
    await updateSettings(context, { hasBackupFailed: true });
    expect(await chooseBackupDirectory(context)).toBe(true);
    expect(await loadSettings(context)).toMatchObject({
      backupDirectoryUri: 'content://backups',
      backupDirectoryName: 'Backups',
      hasBackupFailed: false,
    });
  });

  test('deletes its test file', async () => {
    await chooseBackupDirectory(context);
    expect(backups.size).toBe(0);
  });

  test('resolves to false when the user cancels', async () => {
    context.services.backupDirectory.setPickResult(null);
    expect(await chooseBackupDirectory(context)).toBe(false);
  });

  test.each([
    ['is not writable', () => context.services.backupDirectory.setAvailable(false)],
    ['returns other bytes', truncateCopies],
  ])('rejects a directory that %s', async (_description, breakDirectory) => {
    breakDirectory();
    await expect(chooseBackupDirectory(context)).rejects.toThrow();
    expect(await loadSettings(context)).toMatchObject({ backupDirectoryUri: null });
  });
});

describe('a weekly backup', () => {
  beforeEach(async () => {
    await chooseBackupDirectory(context);
    await updateSettings(context, { backupMode: 'weekly' });
  });

  async function runBackupsOn(...dates: string[]) {
    for (const date of dates) {
      context.services.clock.setNow(`${date}T08:00`);
      await runAutomaticBackup(context);
    }
  }

  function listBackupDates() {
    return [...backups.keys()].map((fileName) => /\d{4}-\d\d-\d\d/.exec(fileName)?.[0]);
  }

  test('sets lastBackupAt', async () => {
    await runAutomaticBackup(context);
    expect(await loadSettings(context)).toMatchObject({ lastBackupAt: NOW });
  });

  test('runs only when it is due', async () => {
    await runBackupsOn('2027-01-09', '2027-01-15', '2027-01-16');
    expect(listBackupDates()).toEqual(['2027-01-09', '2027-01-16']);
  });

  test('runs once for a launch and a concurrent return to the foreground', async () => {
    await Promise.all([runAutomaticBackup(context), runAutomaticBackup(context)]);
    expect(backups.size).toBe(1);
  });

  test('leaves no temporary file', async () => {
    await runAutomaticBackup(context);
    expect(listTemporaryFiles(context)).toEqual([]);
  });

  test('keeps the three latest files', async () => {
    await runBackupsOn('2027-01-09', '2027-01-16', '2027-01-23', '2027-01-30');
    expect(listBackupDates()).toEqual(['2027-01-16', '2027-01-23', '2027-01-30']);
  });

  test('does not keep a file for the date of a wrong clock', async () => {
    await runBackupsOn('2037-01-09', '2027-01-16', '2027-01-23', '2027-01-30');
    expect(listBackupDates()).toEqual(['2027-01-16', '2027-01-23', '2027-01-30']);
  });

  test('keeps the files of the phone that this one was set up from', async () => {
    await runBackupsOn('2027-01-09');
    context.services.deviceInfo.setDeviceId('new-phone');
    await runBackupsOn('2027-01-16', '2027-01-23', '2027-01-30', '2027-02-06');
    expect(listBackupDates()).toEqual(['2027-01-09', '2027-01-23', '2027-01-30', '2027-02-06']);
  });

  test('keeps a manual export in the same directory', async () => {
    backups.set('due-dates-2026-05-01.zip', new Uint8Array());
    await runBackupsOn('2027-01-09', '2027-01-16', '2027-01-23', '2027-01-30');
    expect(listBackupDates()).toContain('2026-05-01');
  });

  test('restores 2 documents after an earlier backup of 10', async () => {
    const ids = range(10).map(String);
    for (const id of ids) await saveInput(context, createOtherInput(), { id });
    await backUpNow(context);
    for (const id of ids.slice(2)) await deleteDocument(context, id);
    await backUpNow(context);
    const restored = await restoreOnNewPhone([...backups.values()].at(-1)!);
    expect(await listDocumentIds(restored)).toEqual(['0', '1']);
  });

  test.each([
    ['the directory is unavailable', () => context.services.backupDirectory.setAvailable(false)],
    ['no directory is chosen', () => updateSettings(context, { backupDirectoryUri: null })],
    ['the phone is full', () => context.services.fileSystem.setFreeBytes(0)],
    ['the copy is incomplete', truncateCopies],
  ])('warns, and keeps lastBackupAt and all files, when %s', async (_cause, arrangeFailure) => {
    await runBackupsOn('2026-12-26', '2027-01-02', '2027-01-09');
    await arrangeFailure();
    await runBackupsOn('2027-01-16');
    expect(await loadSettings(context)).toMatchObject({ lastBackupAt: NOW, hasBackupFailed: true });
    expect(listBackupDates()).toEqual(['2026-12-26', '2027-01-02', '2027-01-09']);
  });

  test('clears the warning when it succeeds again', async () => {
    await updateSettings(context, { hasBackupFailed: true });
    await runAutomaticBackup(context);
    expect(await loadSettings(context)).toMatchObject({ hasBackupFailed: false });
  });

  test('retries a failed backup although a manual export has set lastBackupAt', async () => {
    await updateSettings(context, { hasBackupFailed: true, lastBackupAt: NOW });
    await runAutomaticBackup(context);
    expect(backups.size).toBe(1);
  });

  test('backUpNow rejects when the directory is unavailable', async () => {
    context.services.backupDirectory.setAvailable(false);
    await expect(backUpNow(context)).rejects.toThrow('unavailable');
  });
});
