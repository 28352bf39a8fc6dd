import { createFakeZipArchiver } from '../../test/fakes/zipArchiver';
import { fileSystem, getParentUri, listDescendantUris, readBytes, writeFile } from './fileSystem';

export const zipArchiver = createFakeZipArchiver({
  ...fileSystem,
  readBytes,
  async writeBytes(uri, bytes) {
    await fileSystem.createDirectory(getParentUri(uri));
    await writeFile(uri, bytes);
  },
  async listAllFiles(directoryUri) {
    return (await listDescendantUris(directoryUri)).filter((uri) => !uri.endsWith('/'));
  },
});
