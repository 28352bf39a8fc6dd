import { readMergeBase } from '../../database/archive/readMergeBase';
import { planMerge } from '../../domain/archive/planMerge';
import type { Timestamp } from '../../domain/dates';
import type { ActionContext } from '../ActionContext';
import { throwIfAborted, type ArchiveOptions } from './progress';
import { checkImportSpace, readArchive, type Archive } from './readArchive';

export interface InspectedArchive extends Archive {
  summary: {
    documentCount: number;
    exportedAt: Timestamp;
    /** The size of the zip file. */
    bytes: number;
    /** The documents that Merge would add. */
    addedCount: number;
    /** The documents that Merge would replace. */
    updatedCount: number;
    /** The documents on this phone, all of which Replace all would delete. */
    existingCount: number;
  };
}

/** Changes nothing. Rejects with an `ArchiveError` for every fault except a wrong checksum. */
export async function inspectArchive(
  context: ActionContext,
  archiveUri: string,
  options: ArchiveOptions = {},
): Promise<InspectedArchive> {
  options.onProgress?.(null);
  const archive = await readArchive(context, archiveUri, options);
  await checkImportSpace(context, archive);

  const base = await context.database.runQuery(readMergeBase);
  throwIfAborted(options);
  const { documents, addedCount } = planMerge(base, archive.contents);
  const summary = {
    documentCount: archive.contents.documents.length,
    exportedAt: archive.exportedAt,
    bytes: archive.bytes,
    addedCount,
    updatedCount: documents.length - addedCount,
    existingCount: base.versions.length,
  };
  return { ...archive, summary };
}
