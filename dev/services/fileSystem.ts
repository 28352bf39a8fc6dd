import { nanoid } from 'nanoid';

import type { FileSystem } from '../../src/services/storage';

// Each file is a response in Cache Storage, which public/serviceWorker.js serves under its URI.
// A directory is an empty response whose URI ends in a slash.

const CACHE_NAME = 'device';
export const DEVICE_URI = `${location.origin}/device`;
const DOCUMENT_DIRECTORY_URI = `${DEVICE_URI}/documents`;
const CACHE_DIRECTORY_URI = `${DEVICE_URI}/cache`;

async function findBlob(uri: string): Promise<Blob | undefined> {
  return (await caches.match(uri, { cacheName: CACHE_NAME }))?.blob();
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`No such file: ${uri}`);
  return blob;
}

export async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await readBlob(uri)).arrayBuffer());
}

/** Replaces an existing file, and does not require its directory to exist. */
export async function writeFile(uri: string, content: Blob | Uint8Array | string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(content as BodyInit));
}

/** Returns the file's new URI, which ends in `name`. */
export async function writeCacheFile(name: string, content: Blob | Uint8Array): Promise<string> {
  const uri = `${CACHE_DIRECTORY_URI}/${nanoid()}-${encodeURIComponent(name)}`;
  await writeFile(uri, content);
  return uri;
}

export async function listDescendantUris(directoryUri: string): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests.map(({ url }) => url).filter((url) => url.startsWith(`${directoryUri}/`));
}

export function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

async function assertParentExists(uri: string): Promise<void> {
  if (await findBlob(`${getParentUri(uri)}/`)) return;
  throw new Error(`The parent directory does not exist: ${uri}`);
}

export const fileSystem: FileSystem = {
  documentDirectoryUri: DOCUMENT_DIRECTORY_URI,
  cacheDirectoryUri: CACHE_DIRECTORY_URI,
  getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,
  async listDirectory(uri) {
    const names = (await listDescendantUris(uri)).flatMap((descendantUri) =>
      descendantUri.slice(uri.length + 1).split('/', 1),
    );
    return [...new Set(names)].filter(Boolean).map(decodeURIComponent);
  },
  async createDirectory(uri) {
    if (uri === DEVICE_URI || (await findBlob(`${uri}/`))) return;
    await fileSystem.createDirectory(getParentUri(uri));
    await writeFile(`${uri}/`, '');
  },
  async copyFile(sourceUri, destinationUri) {
    if (await findBlob(destinationUri))
      throw new Error(`The destination exists: ${destinationUri}`);
    await assertParentExists(destinationUri);
    await writeFile(destinationUri, await readBlob(sourceUri));
  },
  async moveFile(sourceUri, destinationUri) {
    await fileSystem.copyFile(sourceUri, destinationUri);
    await fileSystem.deletePath(sourceUri);
  },
  async deletePath(uri) {
    const cache = await caches.open(CACHE_NAME);
    const entryUris = [uri, ...(await listDescendantUris(uri))];
    await Promise.all(entryUris.map((entryUri) => cache.delete(entryUri)));
  },
  readText: async (uri) => (await readBlob(uri)).text(),
  async writeText(uri, text) {
    await assertParentExists(uri);
    await writeFile(uri, text);
  },
  readHeader: async (uri, byteCount) => (await readBytes(uri)).slice(0, byteCount),
  async calculateSha256(uri) {
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await readBytes(uri)));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

/** Resolves when the sandbox directories exist and the service worker serves their files. */
export async function mountFileSystem(): Promise<void> {
  await fileSystem.createDirectory(DOCUMENT_DIRECTORY_URI);
  await fileSystem.createDirectory(CACHE_DIRECTORY_URI);

  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/serviceWorker.js');
  const registration = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}
