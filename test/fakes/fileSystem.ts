import { createHash } from 'node:crypto';

import type { FileSystem } from '../../src/services/storage';

type Directory = Map<string, Directory | Uint8Array>;

export interface FakeFileSystem extends FileSystem {
  /** Creates missing parent directories, and replaces an existing file. */
  writeBytes(uri: string, bytes: Uint8Array): void;
  readBytes(uri: string): Uint8Array;
  /** Writes to a new URI in the cache directory that ends in `name`, and returns that URI. */
  writeCacheFile(name: string, bytes: Uint8Array): string;
  /** The sorted URIs of all files under `directoryUri`, by default the whole sandbox. */
  listAllFiles(directoryUri?: string): string[];
  setFreeBytes(byteCount: number): void;
}

const SANDBOX_URI = 'file:///sandbox';
const SANDBOX_URI_PATTERN = /^file:\/\/\/sandbox(\/([\w\-.~!$&'()*+,;=:@]|%[\dA-Fa-f]{2})+)*$/;

function parseUri(uri: string): string[] {
  if (!SANDBOX_URI_PATTERN.test(uri)) {
    throw new Error(`Expected a percent-encoded sandbox URI without a trailing slash: ${uri}`);
  }
  const names = uri.slice(SANDBOX_URI.length).split('/').slice(1).map(decodeURIComponent);
  if (names.some((name) => name === '.' || name === '..' || name.includes('/'))) {
    throw new Error(`The URI has a relative segment or an encoded slash: ${uri}`);
  }
  return names;
}

export function createFakeFileSystem(): FakeFileSystem {
  const root: Directory = new Map([
    ['documents', new Map()],
    ['cache', new Map()],
  ]);
  let freeBytes = 64 * 1024 ** 3;
  let cacheFileCount = 0;

  function findEntry(names: string[]): Directory | Uint8Array | undefined {
    let entry: Directory | Uint8Array | undefined = root;
    for (const name of names) entry = entry instanceof Map ? entry.get(name) : undefined;
    return entry;
  }

  function locateEntry(uri: string): { parent: Directory | null; name: string } {
    const names = parseUri(uri);
    const parent = findEntry(names.slice(0, -1));
    return { parent: parent instanceof Map ? parent : null, name: names.at(-1) ?? '' };
  }

  function createDirectories(names: string[]): void {
    let directory = root;
    for (const name of names) {
      const child = directory.get(name) ?? new Map();
      if (!(child instanceof Map)) throw new Error(`Not a directory: ${name}`);
      directory.set(name, child);
      directory = child;
    }
  }

  function readBytes(uri: string): Uint8Array {
    const entry = findEntry(parseUri(uri));
    if (!entry || entry instanceof Map) throw new Error(`No such file: ${uri}`);
    return entry;
  }

  function writeFile(uri: string, bytes: Uint8Array): void {
    const { parent, name } = locateEntry(uri);
    if (!parent) throw new Error(`The parent directory does not exist: ${uri}`);
    if (parent.get(name) instanceof Map) throw new Error(`Is a directory: ${uri}`);
    parent.set(name, bytes);
  }

  function writeBytes(uri: string, bytes: Uint8Array): void {
    createDirectories(parseUri(uri).slice(0, -1));
    writeFile(uri, bytes);
  }

  function copyFile(sourceUri: string, destinationUri: string): void {
    if (findEntry(parseUri(destinationUri))) {
      throw new Error(`The destination exists: ${destinationUri}`);
    }
    writeFile(destinationUri, readBytes(sourceUri));
  }

  function deletePath(uri: string): void {
    const { parent, name } = locateEntry(uri);
    parent?.delete(name);
  }

  function listFileUris(uri: string, entry = findEntry(parseUri(uri))): string[] {
    if (!(entry instanceof Map)) return entry ? [uri] : [];
    return [...entry].flatMap(([name, child]) =>
      listFileUris(`${uri}/${encodeURIComponent(name)}`, child),
    );
  }

  return {
    documentDirectoryUri: `${SANDBOX_URI}/documents`,
    cacheDirectoryUri: `${SANDBOX_URI}/cache`,
    async getFileSize(uri) {
      const entry = findEntry(parseUri(uri));
      return !entry || entry instanceof Map ? null : entry.length;
    },
    async listDirectory(uri) {
      const entry = findEntry(parseUri(uri));
      return entry instanceof Map ? [...entry.keys()] : [];
    },
    createDirectory: async (uri) => createDirectories(parseUri(uri)),
    copyFile: async (sourceUri, destinationUri) => copyFile(sourceUri, destinationUri),
    async moveFile(sourceUri, destinationUri) {
      copyFile(sourceUri, destinationUri);
      deletePath(sourceUri);
    },
    deletePath: async (uri) => deletePath(uri),
    readText: async (uri) => Buffer.from(readBytes(uri)).toString(),
    writeText: async (uri, text) => writeFile(uri, new Uint8Array(Buffer.from(text))),
    readHeader: async (uri, byteCount) => readBytes(uri).slice(0, byteCount),
    calculateSha256: async (uri) => createHash('sha256').update(readBytes(uri)).digest('hex'),
    getFreeBytes: async () => freeBytes,

    writeBytes,
    readBytes,
    writeCacheFile(name, bytes) {
      cacheFileCount += 1;
      const uri = `${SANDBOX_URI}/cache/${cacheFileCount}-${encodeURIComponent(name)}`;
      writeBytes(uri, bytes);
      return uri;
    },
    listAllFiles: (directoryUri = SANDBOX_URI) => listFileUris(directoryUri).sort(),
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
  };
}
