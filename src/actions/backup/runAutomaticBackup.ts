import { noop } from 'es-toolkit/function/noop';

import { writeSettings } from '../../database/settings';
import { planBackupRotation } from '../../domain/archive/backupRotation';
import { isBackupDue } from '../../domain/archive/backupSchedule';
import { toTimestamp } from '../../domain/dates';
import { getToday, type ActionContext } from '../ActionContext';
import { runInTemporaryDirectory } from '../files/staging';
import { loadSettings } from '../loadSettings';
import { copyAndVerify } from './copyAndVerify';
import { discardExport, exportArchive } from './exportArchive';

const DEVICE_TAG_LENGTH = 8;

/** A hash, so that the device id itself never reaches a cloud directory. */
function calculateDeviceTag(context: ActionContext): Promise<string> {
  const { deviceInfo, fileSystem } = context.services;
  return runInTemporaryDirectory(context, async (directoryUri) => {
    const uri = `${directoryUri}/device-id`;
    await fileSystem.writeText(uri, await deviceInfo.getDeviceId());
    return (await fileSystem.calculateSha256(uri)).slice(0, DEVICE_TAG_LENGTH);
  });
}

async function writeBackup(context: ActionContext): Promise<void> {
  const { backupDirectory } = context.services;
  const { backupDirectoryUri } = await loadSettings(context);
  if (backupDirectoryUri === null) throw new Error('settings.backupDirectoryUri is null');
  const { fileName, obsoleteFileNames } = planBackupRotation(
    await backupDirectory.listFileNames(backupDirectoryUri),
    await calculateDeviceTag(context),
    getToday(context),
  );

  const archive = await exportArchive(context);
  try {
    await copyAndVerify(context, archive.uri, backupDirectoryUri, fileName);
  } finally {
    await discardExport(context, archive);
  }
  for (const obsoleteFileName of obsoleteFileNames) {
    // The backup has succeeded, and the next one retries the deletion.
    await backupDirectory.deleteFile(backupDirectoryUri, obsoleteFileName).catch(noop);
  }
}

async function writeAndRecordBackup(context: ActionContext): Promise<void> {
  const { database, services } = context;
  const lastBackupAt = toTimestamp(services.clock.getNow());
  try {
    await writeBackup(context);
  } catch (error) {
    await database.runTransaction((session) => writeSettings(session, { hasBackupFailed: true }));
    throw error;
  }
  await database.runTransaction((session) =>
    writeSettings(session, { lastBackupAt, hasBackupFailed: false }),
  );
}

/** Writes a backup into the chosen directory, whether or not one is due. Rejects on failure. */
export function backUpNow(context: ActionContext): Promise<void> {
  return context.backupMutex.runExclusive(() => writeAndRecordBackup(context));
}

/** Writes a backup when one is due. Never rejects: `hasBackupFailed` reports a failure. */
export function runAutomaticBackup(context: ActionContext): Promise<void> {
  return context.backupMutex
    .runExclusive(async () => {
      const settings = await loadSettings(context);
      if (!isBackupDue(settings, context.services.clock.getNow())) return;
      await writeAndRecordBackup(context);
    })
    .catch(noop);
}
