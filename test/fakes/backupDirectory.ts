import type { BackupDirectory, PickedDirectory } from '../../src/services/storage';
import type { FakeFileSystem } from './fileSystem';

const DEFAULT_DIRECTORY: PickedDirectory = { uri: 'content://backups', name: 'Backups' };

interface FakeBackupDirectory extends BackupDirectory {
  /** Sets what the user picks from now on. With null, the user cancels. */
  setPickResult(directory: PickedDirectory | null): void;
  setAvailable(isAvailable: boolean): void;
  /** The mutable contents of a directory, by file name. */
  getFiles(directoryUri?: string): Map<string, Uint8Array>;
}

export function createFakeBackupDirectory(fileSystem: FakeFileSystem): FakeBackupDirectory {
  const directories = new Map<string, Map<string, Uint8Array>>();
  let pickResult: PickedDirectory | null = DEFAULT_DIRECTORY;
  let isDirectoryAvailable = true;

  function getFiles(directoryUri = DEFAULT_DIRECTORY.uri) {
    const files = directories.get(directoryUri) ?? new Map<string, Uint8Array>();
    directories.set(directoryUri, files);
    return files;
  }

  function openDirectory(directoryUri: string) {
    if (!isDirectoryAvailable) throw new Error(`The directory is unavailable: ${directoryUri}`);
    return getFiles(directoryUri);
  }

  return {
    pickDirectory: async () => pickResult,
    listFileNames: async (directoryUri) => [...openDirectory(directoryUri).keys()],
    async copyIntoDirectory(sourceUri, directoryUri, fileName) {
      openDirectory(directoryUri).set(fileName, fileSystem.readBytes(sourceUri));
    },
    async copyFromDirectory(directoryUri, fileName, destinationUri) {
      const bytes = openDirectory(directoryUri).get(fileName);
      if (!bytes) throw new Error(`No file ${fileName} in ${directoryUri}`);
      await fileSystem.moveFile(fileSystem.writeCacheFile(fileName, bytes), destinationUri);
    },
    async deleteFile(directoryUri, fileName) {
      openDirectory(directoryUri).delete(fileName);
    },

    setPickResult(directory) {
      pickResult = directory;
    },
    setAvailable(isAvailable) {
      isDirectoryAvailable = isAvailable;
    },
    getFiles,
  };
}
