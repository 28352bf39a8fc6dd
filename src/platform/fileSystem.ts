import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileSystem } from '../services/storage';

function removeTrailingSlash(uri: string): string {
  return uri.replace(/\/$/, '');
}

/** The decoded last path segment of `uri`. */
export function getFileName(uri: string): string {
  return Paths.basename(uri);
}

export const fileSystem: Omit<FileSystem, 'calculateSha256'> = {
  documentDirectoryUri: removeTrailingSlash(Paths.document.uri),
  cacheDirectoryUri: removeTrailingSlash(Paths.cache.uri),

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async listDirectory(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },

  async createDirectory(uri) {
    new Directory(uri).create({ intermediates: true, idempotent: true });
  },

  async copyFile(sourceUri, destinationUri) {
    await new File(sourceUri).copy(new File(destinationUri));
  },

  async moveFile(sourceUri, destinationUri) {
    await new File(sourceUri).move(new File(destinationUri));
  },

  async deletePath(uri) {
    // `exists` is false for an entry of the other kind.
    const entry = [new File(uri), new Directory(uri)].find((candidate) => candidate.exists);
    entry?.delete();
  },

  readText: async (uri) => new File(uri).text(),

  writeText: async (uri, text) => new File(uri).write(text),

  async readHeader(uri, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return await handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
