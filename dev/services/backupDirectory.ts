import type { BackupDirectory } from '../../src/services/storage';
import { DEVICE_URI, fileSystem, readBlob, writeFile } from './fileSystem';

function getFileUri(directoryUri: string, fileName: string): string {
  return `${directoryUri}/${encodeURIComponent(fileName)}`;
}

/** The user always picks the same directory, which is beside the sandbox in the browser's storage. */
export const backupDirectory: BackupDirectory = {
  pickDirectory: async () => ({ uri: `${DEVICE_URI}/backups`, name: 'Backups' }),
  listFileNames: (directoryUri) => fileSystem.listDirectory(directoryUri),
  async copyIntoDirectory(sourceUri, directoryUri, fileName) {
    await writeFile(getFileUri(directoryUri, fileName), await readBlob(sourceUri));
  },
  copyFromDirectory: (directoryUri, fileName, destinationUri) =>
    fileSystem.copyFile(getFileUri(directoryUri, fileName), destinationUri),
  deleteFile: (directoryUri, fileName) => fileSystem.deletePath(getFileUri(directoryUri, fileName)),
};
