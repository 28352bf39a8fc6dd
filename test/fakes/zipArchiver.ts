import { unzipSync, type Zippable, zipSync } from 'fflate';

import type { FileSystem, ZipArchiver, ZipEntry } from '../../src/services/storage';

/** The fake file system is synchronous, and the preview's is not. */
interface BinaryFileSystem extends FileSystem {
  readBytes(uri: string): Uint8Array | Promise<Uint8Array>;
  /** Creates missing parent directories. */
  writeBytes(uri: string, bytes: Uint8Array): void | Promise<void>;
  listAllFiles(directoryUri: string): string[] | Promise<string[]>;
}

/** Reads and writes real zip archives. */
export function createFakeZipArchiver(fileSystem: BinaryFileSystem): ZipArchiver {
  return {
    async createArchive(sourceDirectoryUri, archiveUri) {
      const entries: Zippable = {};
      for (const uri of await fileSystem.listAllFiles(sourceDirectoryUri)) {
        const path = decodeURIComponent(uri.slice(sourceDirectoryUri.length + 1));
        entries[path] = await fileSystem.readBytes(uri);
      }
      // Unlike writeBytes, writeText rejects when the archive's directory does not exist.
      await fileSystem.writeText(archiveUri, '');
      await fileSystem.writeBytes(archiveUri, zipSync(entries, { level: 0 }));
    },
    async listEntries(archiveUri) {
      const entries: ZipEntry[] = [];
      unzipSync(await fileSystem.readBytes(archiveUri), {
        filter({ name, originalSize }) {
          entries.push({ path: name, bytes: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },
    async extractArchive(archiveUri, destinationDirectoryUri, entryPaths) {
      const selectedPaths = entryPaths && new Set(entryPaths);
      const entries = unzipSync(await fileSystem.readBytes(archiveUri), {
        filter: ({ name }) => !name.endsWith('/') && (selectedPaths?.has(name) ?? true),
      });
      for (const [path, bytes] of Object.entries(entries)) {
        const encodedPath = path.split('/').map(encodeURIComponent).join('/');
        await fileSystem.writeBytes(`${destinationDirectoryUri}/${encodedPath}`, bytes);
      }
    },
  };
}
