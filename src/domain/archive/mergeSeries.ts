import { difference } from 'es-toolkit/array/difference';

import type { BillSeries } from '../billSeries';
import { excludePeriods } from '../billSeriesChanges';
import type { ArchiveContents } from './archiveContents';
import { isNewerVersion, toDocumentVersion, type DocumentVersion } from './documentVersion';

/** Captures the two parameters of `getPeriodId`. */
const PERIOD_ID = /^(.+)_([1-9]\d{0,3})$/;

type VersionIndex = ReadonlyMap<string, DocumentVersion>;

export interface SeriesMerge {
  local: BillSeries | undefined;
  merged: BillSeries;
  isArchiveNewer: boolean;
}

/** The newer series, without the periods that were deleted from either. */
function mergeSeries(local: BillSeries | undefined, archived: BillSeries): SeriesMerge {
  if (!local) return { local, merged: archived, isArchiveNewer: true };
  const isArchiveNewer = archived.updatedAt > local.updatedAt;
  const [newer, older] = isArchiveNewer ? [archived, local] : [local, archived];
  // With another interval, a later index is no longer the period that the user deleted.
  const deletedIndexes = older.deletedPeriodIndexes.filter(
    (index) => older.intervalMonths === newer.intervalMonths || index < newer.anchorIndex,
  );
  return { local, merged: excludePeriods(newer, deletedIndexes), isArchiveNewer };
}

/**
 * Stopping a series at its only period deletes the series and leaves an ordinary bill. An archive
 * must not start that series again, unless it holds a user's change to one of its periods.
 */
function listStoppedSeriesIds(localVersions: VersionIndex, archive: ArchiveContents): Set<string> {
  const updateTimes = new Map(archive.billSeries.map(({ id, updatedAt }) => [id, updatedAt]));
  const stoppedIds: string[] = [];
  const changedIds: string[] = [];
  for (const archived of archive.documents.map(toDocumentVersion)) {
    const { id, seriesId, isGenerated } = archived;
    if (seriesId === null) continue;
    const local = localVersions.get(id);
    if (!isGenerated && (!local || isNewerVersion(archived, local))) changedIds.push(seriesId);
    if (local?.seriesId === null && local.updatedAt > (updateTimes.get(seriesId) ?? '')) {
      stoppedIds.push(seriesId);
    }
  }
  return new Set(difference(stoppedIds, changedIds));
}

/** By series id. The key type includes null, so that any document's `seriesId` can be looked up. */
export function mergeAllSeries(
  localSeries: readonly BillSeries[],
  localVersions: VersionIndex,
  archive: ArchiveContents,
): ReadonlyMap<string | null, SeriesMerge> {
  const merges = new Map<string, SeriesMerge>(
    localSeries.map((local) => [local.id, { local, merged: local, isArchiveNewer: false }]),
  );
  const stoppedIds = listStoppedSeriesIds(localVersions, archive);
  for (const archived of archive.billSeries) {
    const local = merges.get(archived.id)?.local;
    if (!local && stoppedIds.has(archived.id)) continue;
    merges.set(archived.id, mergeSeries(local, archived));
  }
  return merges;
}

/**
 * A document that left its series keeps the period's id. The series must not generate that period
 * again, which would overwrite the document.
 */
export function excludeDetachedPeriods(
  seriesList: readonly BillSeries[],
  versions: readonly DocumentVersion[],
): Map<string, BillSeries> {
  const seriesById = new Map(seriesList.map((series) => [series.id, series]));
  for (const { id, seriesId } of versions) {
    const [, originalSeriesId = '', periodIndex] = PERIOD_ID.exec(id) ?? [];
    const series = seriesById.get(originalSeriesId);
    if (!series || series.id === seriesId) continue;
    seriesById.set(series.id, excludePeriods(series, [Number(periodIndex)]));
  }
  return seriesById;
}
