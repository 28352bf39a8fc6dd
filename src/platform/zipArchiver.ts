import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';

import type { ZipArchiver } from '../services/storage';

/** The library removes the scheme of a file URI but does not percent-decode it. */
function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export const zipArchiver: ZipArchiver = {
  async createArchive(sourceDirectoryUri, archiveUri) {
    // JPEG and PDF content is compressed already, so a higher level only costs time.
    await zip(toFilePath(sourceDirectoryUri), toFilePath(archiveUri), BEST_SPEED);
  },

  async listEntries(archiveUri) {
    const entries = await listContents(toFilePath(archiveUri));
    return entries.map(({ path, size, isDirectory }) => ({ path, bytes: size, isDirectory }));
  },

  async extractArchive(archiveUri, destinationDirectoryUri, entryPaths) {
    // The library rejects an empty selection.
    if (entryPaths?.length === 0) return;

    await unzip(toFilePath(archiveUri), toFilePath(destinationDirectoryUri), {
      entries: entryPaths,
    });
  },
};
