import { noop } from 'es-toolkit/function/noop';

import type { ActionContext } from '../ActionContext';
import { runInTemporaryDirectory } from '../files/staging';

/** Copies a file into the backup directory and reads it back. Deletes a copy that differs. */
export function copyAndVerify(
  context: ActionContext,
  sourceUri: string,
  directoryUri: string,
  fileName: string,
): Promise<void> {
  const { backupDirectory, fileSystem } = context.services;
  return runInTemporaryDirectory(context, async (temporaryDirectoryUri) => {
    const expectedSha256 = await fileSystem.calculateSha256(sourceUri);
    const copyUri = `${temporaryDirectoryUri}/${fileName}`;
    try {
      await backupDirectory.copyIntoDirectory(sourceUri, directoryUri, fileName);
      await backupDirectory.copyFromDirectory(directoryUri, fileName, copyUri);
      const sha256 = await fileSystem.calculateSha256(copyUri);
      if (sha256 !== expectedSha256) {
        throw new Error(`The copy ${fileName} has sha256 ${sha256}, not ${expectedSha256}`);
      }
    } catch (error) {
      await backupDirectory.deleteFile(directoryUri, fileName).catch(noop);
      throw error;
    }
  });
}
