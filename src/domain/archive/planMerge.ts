import type { BillSeries } from '../billSeries';
import type { DeadlineEvent, Document } from '../document';
import type { ArchiveContents } from './archiveContents';
import { isNewerVersion, toDocumentVersion, type DocumentVersion } from './documentVersion';
import { mergeDeadlineEvents } from './mergeDeadlineEvents';
import { excludeDetachedPeriods, mergeAllSeries, type SeriesMerge } from './mergeSeries';

/** What this phone holds before the merge. */
export interface MergeBase {
  versions: DocumentVersion[];
  billSeries: BillSeries[];
  deadlineEvents: DeadlineEvent[];
}

interface MergePlan {
  /** Each is written together with its archived attachments and text. */
  documents: Document[];
  /** How many of `documents` are new to this phone. */
  addedCount: number;
  /** Every series that exists after the merge. */
  billSeries: BillSeries[];
  /** This phone's series that a newer one replaces. */
  replacedSeriesIds: Set<string>;
  deadlineEvents: DeadlineEvent[];
  /** Generated periods that the user deleted on the other phone. */
  deletedDocumentIds: string[];
}

function isDeletedFrom(series: BillSeries | undefined, { periodIndex }: DocumentVersion): boolean {
  return periodIndex !== null && series?.deletedPeriodIndexes.includes(periodIndex) === true;
}

function shouldReplace(
  local: DocumentVersion,
  archived: DocumentVersion,
  series: SeriesMerge | undefined,
): boolean {
  if (local.isGenerated && archived.isGenerated) return series?.isArchiveNewer ?? false;
  return isNewerVersion(archived, local);
}

function shouldAdd(archived: DocumentVersion, series: SeriesMerge | undefined): boolean {
  if (archived.periodIndex === null) return true;
  if (!series) return false;
  if (isDeletedFrom(series.local, archived) && isDeletedFrom(series.merged, archived)) return false;
  // When this phone's series is the newer one, it generates its own periods.
  const isManaged = archived.isGenerated && archived.periodIndex > series.merged.templateIndex;
  return series.isArchiveNewer || !isManaged;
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
  const replacedSeriesIds = base.billSeries
    .map(({ id }) => id)
    .filter((id) => seriesMerges.get(id)?.isArchiveNewer);
  return {
    documents,
    addedCount: mergedVersions.length - base.versions.length,
    billSeries: [...seriesById.values()],
    replacedSeriesIds: new Set(replacedSeriesIds),
    deadlineEvents: mergeDeadlineEvents(base.deadlineEvents, archive.deadlineEvents),
    deletedDocumentIds: mergedVersions
      .filter(({ isGenerated }) => isGenerated)
      .filter((version) => isDeletedFrom(seriesById.get(version.seriesId ?? ''), version))
      .map(({ id }) => id),
  };
}
