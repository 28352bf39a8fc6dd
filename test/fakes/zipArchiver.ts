import { unzipSync, zipSync } from 'fflate';

import type { ZipArchiver, ZipEntry } from '../../src/services/storage';
import type { FakeFileSystem } from './fileSystem';

/** Reads and writes real zip archives. */
export function createFakeZipArchiver(fileSystem: FakeFileSystem): ZipArchiver {
  return {
    async createArchive(sourceDirectoryUri, archiveUri) {
      const entries = fileSystem
        .listAllFiles(sourceDirectoryUri)
        .map((uri) => [
          decodeURIComponent(uri.slice(sourceDirectoryUri.length + 1)),
          fileSystem.readBytes(uri),
        ]);
      const bytes = zipSync(Object.fromEntries(entries), { level: 0 });
      // Unlike writeBytes, writeText rejects when the archive's directory does not exist.
      await fileSystem.writeText(archiveUri, '');
      fileSystem.writeBytes(archiveUri, bytes);
    },
    async listEntries(archiveUri) {
      const entries: ZipEntry[] = [];
      unzipSync(fileSystem.readBytes(archiveUri), {
        filter({ name, originalSize }) {
          entries.push({ path: name, bytes: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },
    async extractArchive(archiveUri, destinationDirectoryUri, entryPaths) {
      const selectedPaths = entryPaths && new Set(entryPaths);
      const entries = unzipSync(fileSystem.readBytes(archiveUri), {
        filter: ({ name }) => !name.endsWith('/') && (selectedPaths?.has(name) ?? true),
      });
      for (const [path, bytes] of Object.entries(entries)) {
        const encodedPath = path.split('/').map(encodeURIComponent).join('/');
        fileSystem.writeBytes(`${destinationDirectoryUri}/${encodedPath}`, bytes);
      }
    },
  };
}
