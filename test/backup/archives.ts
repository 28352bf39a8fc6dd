import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { discardExport, exportArchive } from '../../src/actions/backup/exportArchive';
import { importArchive, type ImportMode } from '../../src/actions/backup/importArchive';
import { inspectArchive } from '../../src/actions/backup/inspectArchive';
import type { ArchiveOptions } from '../../src/actions/backup/progress';
import { createTestContext, type TestContext } from '../testContext';

export async function exportBytes(context: TestContext) {
  const archive = await exportArchive(context);
  const bytes = context.services.fileSystem.readBytes(archive.uri);
  await discardExport(context, archive);
  return bytes;
}

function writePickedArchive(context: TestContext, bytes: Uint8Array) {
  const uri = `${context.stagingDirectoryUri}/picked%20backup.zip`;
  context.services.fileSystem.writeBytes(uri, bytes);
  return uri;
}

export function inspectBytes(context: TestContext, bytes: Uint8Array, options?: ArchiveOptions) {
  return inspectArchive(context, writePickedArchive(context, bytes), options);
}

/** Picks, inspects, imports and deletes an archive, as the Import screen does. */
export async function importBytes(
  context: TestContext,
  bytes: Uint8Array,
  mode: ImportMode,
  options?: ArchiveOptions,
) {
  const uri = writePickedArchive(context, bytes);
  try {
    await importArchive(context, await inspectArchive(context, uri), mode, options);
  } finally {
    await context.services.fileSystem.deletePath(uri);
  }
}

export async function restoreOnNewPhone(
  bytes: Uint8Array,
  options?: Parameters<typeof createTestContext>[0],
) {
  const context = await createTestContext(options);
  await importBytes(context, bytes, 'replace');
  return context;
}

export async function mergeInto(target: TestContext, source: TestContext) {
  await importBytes(target, await exportBytes(source), 'merge');
}

export function createArchive(data: object, files: Unzipped = {}) {
  const manifest = { formatVersion: 1, exportedAt: '2027-01-09T07:00:00Z', appVersion: '1.0.0' };
  return zipSync({
    'manifest.json': strToU8(JSON.stringify(manifest)),
    'data.json': strToU8(JSON.stringify(data)),
    ...files,
  });
}

export function readJson(bytes: Uint8Array, path: string) {
  return JSON.parse(strFromU8(unzipSync(bytes)[path]!));
}

/** Unpacks the archive, lets `mutate` change its entries, and zips it again. */
export function editEntries(bytes: Uint8Array, mutate: (entries: Unzipped) => unknown) {
  const entries = unzipSync(bytes);
  mutate(entries);
  return zipSync(entries, { level: 0 });
}

export function editText(bytes: Uint8Array, path: string, transform: (text: string) => string) {
  return editEntries(bytes, (entries) => {
    entries[path] = strToU8(transform(strFromU8(entries[path]!)));
  });
}

export function editJson(bytes: Uint8Array, path: string, mutate: (json: any) => unknown) {
  const json = readJson(bytes, path);
  mutate(json);
  return editText(bytes, path, () => JSON.stringify(json));
}
