import type { BillSeries } from '../billSeries';
import type { DeadlineEvent, Document } from '../document';
import type { ArchiveContents } from './archiveContents';
import { toDocumentVersion, type DocumentVersion } from './documentVersion';
import { mergeDeadlineEvents } from './mergeDeadlineEvents';
import { excludeDetachedPeriods, mergeSeries, type SeriesMerge } from './mergeSeries';

/** What this phone holds before the merge. */
export interface MergeBase {
  versions: DocumentVersion[];
  billSeries: BillSeries[];
  deadlineEvents: DeadlineEvent[];
}

export interface MergePlan {
  /** Each is written together with its archived attachments and text. */
  documents: Document[];
  /** How many of `documents` are new to this phone. */
  addedCount: number;
  billSeries: BillSeries[];
  deadlineEvents: DeadlineEvent[];
  /** Generated periods that the user deleted on the other phone. */
  deletedDocumentIds: string[];
}

type VersionIndex = ReadonlyMap<string, DocumentVersion>;

function isDeletedFrom(series: BillSeries | undefined, { periodIndex }: DocumentVersion): boolean {
  return periodIndex !== null && series?.deletedPeriodIndexes.includes(periodIndex) === true;
}

function shouldReplace(
  local: DocumentVersion,
  archived: DocumentVersion,
  series?: SeriesMerge,
): boolean {
  // A generated period holds no user input: its values come from its series.
  if (local.isGenerated && archived.isGenerated) return series?.isArchiveNewer ?? false;
  if (local.isGenerated !== archived.isGenerated) return local.isGenerated;
  return archived.updatedAt > local.updatedAt;
}

function shouldAdd(archived: DocumentVersion, series: SeriesMerge | undefined): boolean {
  if (archived.periodIndex === null) return true;
  if (!series) return false;
  if (isDeletedFrom(series.local, archived) && isDeletedFrom(series.merged, archived)) return false;
  const isManaged = archived.isGenerated && archived.periodIndex > series.merged.templateIndex;
  return series.isArchiveNewer || !isManaged;
}

/**
 * Stopping a series at its only period deletes the series and leaves an ordinary bill. An archive
 * whose series has no user change after that must not start it again.
 */
function listStoppedSeriesIds(localVersions: VersionIndex, archive: ArchiveContents): Set<string> {
  const updateTimes = new Map(archive.billSeries.map(({ id, updatedAt }) => [id, updatedAt]));
  const stoppedIds: string[] = [];
  const usedIds = new Set<string>();
  for (const archived of archive.documents.map(toDocumentVersion)) {
    const { id, seriesId, isGenerated } = archived;
    if (seriesId === null) continue;
    const local = localVersions.get(id);
    if (!isGenerated && (!local || shouldReplace(local, archived))) usedIds.add(seriesId);
    if (local?.seriesId === null && local.updatedAt > (updateTimes.get(seriesId) ?? '')) {
      stoppedIds.push(seriesId);
    }
  }
  return new Set(stoppedIds.filter((seriesId) => !usedIds.has(seriesId)));
}

function mergeAllSeries(
  localSeries: readonly BillSeries[],
  localVersions: VersionIndex,
  archive: ArchiveContents,
): Map<string | null, SeriesMerge> {
  const merges = new Map<string | null, SeriesMerge>(
    localSeries.map((local) => [local.id, { local, merged: local, isArchiveNewer: false }]),
  );
  const stoppedIds = listStoppedSeriesIds(localVersions, archive);
  for (const archived of archive.billSeries) {
    const local = merges.get(archived.id)?.local;
    if (local || !stoppedIds.has(archived.id))
      merges.set(archived.id, mergeSeries(local, archived));
  }
  return merges;
}

/** The writes that merge `archive` into `base`. Replace all is a merge into an empty base. */
export function planMerge(base: MergeBase, archive: ArchiveContents): MergePlan {
  const versionsById = new Map(base.versions.map((version) => [version.id, version]));
  const seriesMerges = mergeAllSeries(base.billSeries, versionsById, archive);

  const documents = archive.documents.filter((document) => {
    const archived = toDocumentVersion(document);
    const local = versionsById.get(archived.id);
    const series = seriesMerges.get(archived.seriesId);
    return local ? shouldReplace(local, archived, series) : shouldAdd(archived, series);
  });
  for (const document of documents) versionsById.set(document.id, toDocumentVersion(document));
  const mergedVersions = [...versionsById.values()];

  const mergedSeries = [...seriesMerges.values()].map(({ merged }) => merged);
  const seriesById = excludeDetachedPeriods(mergedSeries, mergedVersions);
  const contractEvents = archive.deadlineEvents.filter(
    ({ documentId }) => versionsById.get(documentId)?.type === 'contract',
  );
  return {
    documents,
    addedCount: mergedVersions.length - base.versions.length,
    billSeries: [...seriesById.values()],
    deadlineEvents: mergeDeadlineEvents(base.deadlineEvents, contractEvents),
    deletedDocumentIds: mergedVersions
      .filter(({ isGenerated }) => isGenerated)
      .filter((version) => isDeletedFrom(seriesById.get(version.seriesId ?? ''), version))
      .map(({ id }) => id),
  };
}
