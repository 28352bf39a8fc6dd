import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { readAllRecords } from '../../database/archive/readAllRecords';
import type { ArchivedAttachment } from '../../domain/archive/archiveContents';
import {
  DATA_PATH,
  FILES_DIRECTORY,
  MANIFEST_PATH,
  toArchivePath,
} from '../../domain/archive/archiveLayout';
import {
  checkArchiveSize,
  checkDocumentCount,
  checkFreeSpace,
} from '../../domain/archive/archiveLimits';
import { serializeManifest } from '../../domain/archive/manifest';
import { serializeData } from '../../domain/archive/serializeData';
import type { Attachment } from '../../domain/attachments';
import { toTimestamp } from '../../domain/dates';
import type { ActionContext } from '../ActionContext';
import { resolveLocalUri } from '../files/fileLocations';
import { processEach, type ArchiveOptions } from './progress';

/** Everything exists once in the staging directory and once in the zip file. */
const COPY_COUNT = 2;

export interface ExportCounts {
  documentCount: number;
  /** The attachment files that no longer exist on this phone, and were left out. */
  missingFileCount: number;
}

type CopiedFile = Pick<ArchivedAttachment, 'localUri' | 'bytes' | 'sha256'>;

async function copyFiles(
  context: ActionContext,
  attachments: readonly Attachment[],
  directoryUri: string,
  options: ArchiveOptions,
): Promise<{ attachments: ArchivedAttachment[]; missingFileCount: number }> {
  const { fileSystem } = context.services;
  const files = uniqBy(attachments, ({ localUri }) => localUri);
  const totalBytes = sumBy(files, ({ bytes }) => bytes);
  checkArchiveSize(totalBytes);
  checkFreeSpace(totalBytes * COPY_COUNT, await fileSystem.getFreeBytes());

  const copies = new Map<string, CopiedFile>();
  await fileSystem.createDirectory(`${directoryUri}/${FILES_DIRECTORY}`);
  await processEach(files, options, async ({ localUri }) => {
    const storedUri = resolveLocalUri(fileSystem, localUri);
    const bytes = await fileSystem.getFileSize(storedUri);
    if (bytes === null) return;
    const path = toArchivePath(localUri);
    await fileSystem.copyFile(storedUri, `${directoryUri}/${path}`);
    const sha256 = await fileSystem.calculateSha256(`${directoryUri}/${path}`);
    copies.set(localUri, { localUri: path, bytes, sha256 });
  });

  return {
    attachments: attachments.flatMap((attachment) => {
      const copy = copies.get(attachment.localUri);
      return copy ? [{ ...attachment, ...copy }] : [];
    }),
    missingFileCount: files.length - copies.size,
  };
}

/** Writes the contents of an archive into `directoryUri`. The caller holds `fileMutex`. */
export async function stageExport(
  context: ActionContext,
  directoryUri: string,
  options: ArchiveOptions,
): Promise<ExportCounts> {
  const { clock, deviceInfo, fileSystem } = context.services;
  const manifestText = serializeManifest(toTimestamp(clock.getNow()), deviceInfo.appVersion);
  const records = await context.database.runQuery(readAllRecords);
  const documentCount = records.documents.length;
  checkDocumentCount(documentCount);

  const copied = await copyFiles(context, records.attachments, directoryUri, options);
  const dataText = serializeData({ ...records, attachments: copied.attachments });
  checkFreeSpace(dataText.length * COPY_COUNT, await fileSystem.getFreeBytes());
  await fileSystem.writeText(`${directoryUri}/${DATA_PATH}`, dataText);
  await fileSystem.writeText(`${directoryUri}/${MANIFEST_PATH}`, manifestText);
  return { documentCount, missingFileCount: copied.missingFileCount };
}
