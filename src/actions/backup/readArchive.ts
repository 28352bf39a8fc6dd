import { sumBy } from 'es-toolkit/math/sumBy';

import type { ArchiveContents } from '../../domain/archive/archiveContents';
import { ArchiveError } from '../../domain/archive/ArchiveError';
import {
  createLayout,
  DATA_PATH,
  getEntry,
  MANIFEST_PATH,
  type ArchiveEntry,
  type ArchiveLayout,
} from '../../domain/archive/archiveLayout';
import {
  checkArchiveSize,
  checkDataSize,
  checkFreeSpace,
} from '../../domain/archive/archiveLimits';
import { parseManifest } from '../../domain/archive/manifest';
import { parseData } from '../../domain/archive/parseData';
import type { Timestamp } from '../../domain/dates';
import type { ActionContext } from '../ActionContext';
import { runInTemporaryDirectory } from '../files/staging';
import { locateExtractedFile } from './locateExtractedFile';
import { createAsyncMap, throwIfAborted, type ArchiveOptions } from './progress';

const ZIP_SIGNATURE = 'PK';
/** The database holds each text twice, as is and for search, and its journal holds a copy. */
const DATABASE_BYTES_PER_DATA_BYTE = 4;

/** An archive that passed every check except the checksums of its files. */
export interface Archive {
  uri: string;
  bytes: number;
  exportedAt: Timestamp;
  layout: ArchiveLayout;
  contents: ArchiveContents;
}

export async function checkImportSpace(context: ActionContext, { layout }: Archive): Promise<void> {
  const unpackedBytes = sumBy([...layout.values()], ({ bytes }) => bytes);
  const databaseBytes = getEntry(layout, DATA_PATH).bytes * DATABASE_BYTES_PER_DATA_BYTE;
  checkFreeSpace(unpackedBytes + databaseBytes, await context.services.fileSystem.getFreeBytes());
}

async function readLayout({ services }: ActionContext, uri: string): Promise<ArchiveLayout> {
  const header = await services.fileSystem.readHeader(uri, ZIP_SIGNATURE.length);
  if (String.fromCharCode(...header) !== ZIP_SIGNATURE) {
    throw new ArchiveError('notAZip', 'the file has no zip signature');
  }
  const entries = await services.zipArchiver.listEntries(uri).catch((cause: unknown) => {
    throw new ArchiveError('truncated', 'the central directory is unreadable', { cause });
  });
  return createLayout(entries);
}

async function readEntryText(
  context: ActionContext,
  archiveUri: string,
  entry: ArchiveEntry,
): Promise<string> {
  const { fileSystem, zipArchiver } = context.services;
  checkDataSize(entry.bytes);
  checkFreeSpace(entry.bytes, await fileSystem.getFreeBytes());
  return runInTemporaryDirectory(context, async (directoryUri) => {
    try {
      await zipArchiver.extractArchive(archiveUri, directoryUri, [entry.path]);
    } catch (cause) {
      throw new ArchiveError('truncated', `${entry.path} cannot be extracted`, { cause });
    }
    const { uri, bytes } = await locateExtractedFile(fileSystem, directoryUri, entry);
    checkDataSize(bytes);
    return fileSystem.readText(uri);
  });
}

function checkFileEntries(layout: ArchiveLayout, { attachments }: ArchiveContents): void {
  for (const { localUri, bytes } of attachments) {
    const entry = getEntry(layout, localUri);
    if (entry.bytes === bytes) continue;
    throw new ArchiveError('alteredFile', `${localUri} has ${entry.bytes} bytes, not ${bytes}`);
  }
}

/** Extracts only manifest.json and data.json. Rejects with an `ArchiveError` for invalid input. */
export async function readArchive(
  context: ActionContext,
  uri: string,
  options: ArchiveOptions,
): Promise<Archive> {
  const bytes = (await context.services.fileSystem.getFileSize(uri)) ?? 0;
  checkArchiveSize(bytes);
  const layout = await readLayout(context, uri);

  const manifestText = await readEntryText(context, uri, getEntry(layout, MANIFEST_PATH));
  const { exportedAt } = parseManifest(manifestText);
  throwIfAborted(options);

  const dataText = await readEntryText(context, uri, getEntry(layout, DATA_PATH));
  const contents = await parseData(dataText, exportedAt.slice(0, 10), createAsyncMap(options));
  checkFileEntries(layout, contents);
  throwIfAborted(options);
  return { uri, bytes, exportedAt, layout, contents };
}
