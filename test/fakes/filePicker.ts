import type { FilePicker } from '../../src/services/capture';
import { copyIntoSandbox, type FakeFile } from './fakeFiles';
import type { FakeFileSystem } from './fileSystem';

/** Each call queues the result of one pick. With an empty queue, the user cancels. */
interface FakeFilePicker extends FilePicker {
  queueDocuments(files: FakeFile[]): void;
  queuePhotos(files: FakeFile[]): void;
  queueArchive(file: FakeFile): void;
}

export function createFakeFilePicker(fileSystem: FakeFileSystem): FakeFilePicker {
  const documentResults: FakeFile[][] = [];
  const photoResults: FakeFile[][] = [];
  const archiveResults: FakeFile[][] = [];

  function copyFiles(files: FakeFile[] = []) {
    return files.map((file) => copyIntoSandbox(fileSystem, file));
  }

  return {
    pickDocuments: async () => copyFiles(documentResults.shift()),
    pickPhotos: async (maxCount) => copyFiles(photoResults.shift()?.slice(0, maxCount)),
    pickArchive: async () => copyFiles(archiveResults.shift())[0] ?? null,

    queueDocuments: (files) => void documentResults.push(files),
    queuePhotos: (files) => void photoResults.push(files),
    queueArchive: (file) => void archiveResults.push([file]),
  };
}
