import { nanoid } from 'nanoid';

import { writeSettings } from '../../database/settings';
import type { ActionContext } from '../ActionContext';
import { runInTemporaryDirectory } from '../files/staging';
import { copyAndVerify } from './copyAndVerify';

/** Writes, reads and deletes a file, as a backup does. */
function checkDirectoryAccess(context: ActionContext, directoryUri: string): Promise<void> {
  const { backupDirectory, fileSystem } = context.services;
  return runInTemporaryDirectory(context, async (temporaryDirectoryUri) => {
    const fileName = `due-dates-test-${nanoid()}.txt`;
    const sourceUri = `${temporaryDirectoryUri}/${fileName}`;
    await fileSystem.writeText(sourceUri, fileName);
    await copyAndVerify(context, sourceUri, directoryUri, fileName);
    await backupDirectory.deleteFile(directoryUri, fileName);
  });
}

/** Resolves to false when the user cancels. Rejects, and stores nothing, when a write fails. */
export async function chooseBackupDirectory(context: ActionContext): Promise<boolean> {
  const directory = await context.services.backupDirectory.pickDirectory();
  if (!directory) return false;
  await checkDirectoryAccess(context, directory.uri);
  await context.database.runTransaction((session) =>
    writeSettings(session, {
      backupDirectoryUri: directory.uri,
      backupDirectoryName: directory.name,
      hasBackupFailed: false,
    }),
  );
  return true;
}
