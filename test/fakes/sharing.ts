import { posix } from 'node:path';

import type { Sharing } from '../../src/services/system';
import type { FakeFile } from './fakeFiles';
import type { FakeFileSystem } from './fileSystem';

/** A snapshot, because the app can delete the file afterwards. The file picker accepts it. */
interface SentFile extends FakeFile {
  uri: string;
  mimeType: string;
}

interface FakeSharing extends Sharing {
  sharedFiles: SentFile[];
  savedFiles: SentFile[];
  /** With false, the user cancels the save dialog. */
  setSaveResult(isSaved: boolean): void;
}

export function createFakeSharing(fileSystem: FakeFileSystem): FakeSharing {
  const sharedFiles: SentFile[] = [];
  const savedFiles: SentFile[] = [];
  let saveResult = true;

  function readFile(uri: string, mimeType: string): SentFile {
    const name = decodeURIComponent(posix.basename(uri));
    return { uri, name, mimeType, bytes: fileSystem.readBytes(uri) };
  }

  return {
    async shareFile(uri, mimeType) {
      sharedFiles.push(readFile(uri, mimeType));
    },
    async saveFile(uri, mimeType) {
      if (saveResult) savedFiles.push(readFile(uri, mimeType));
      return saveResult;
    },

    sharedFiles,
    savedFiles,
    setSaveResult(isSaved) {
      saveResult = isSaved;
    },
  };
}
