import { difference } from 'es-toolkit/array/difference';

import type { BillSeries } from '../billSeries';
import type { DocumentVersion } from './documentVersion';

export interface SeriesMerge {
  local: BillSeries | undefined;
  merged: BillSeries;
  isArchiveNewer: boolean;
}

function excludePeriods(series: BillSeries, periodIndexes: readonly number[]): BillSeries {
  const addedIndexes = difference(periodIndexes, series.deletedPeriodIndexes);
  return { ...series, deletedPeriodIndexes: [...series.deletedPeriodIndexes, ...addedIndexes] };
}

/** The newer series, without the periods that were deleted from either. */
export function mergeSeries(local: BillSeries | undefined, archived: BillSeries): SeriesMerge {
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
 * A document that left its series keeps the period's id. The series must not generate that period
 * again, which would overwrite the document.
 */
export function excludeDetachedPeriods(
  seriesList: readonly BillSeries[],
  versions: readonly DocumentVersion[],
): Map<string, BillSeries> {
  const seriesById = new Map(seriesList.map((series) => [series.id, series]));
  for (const { id } of versions.filter(({ seriesId }) => seriesId === null)) {
    const [, seriesId = '', periodIndex] = /^(.+)_([1-9]\d{0,3})$/.exec(id) ?? [];
    const series = seriesById.get(seriesId);
    if (series) seriesById.set(seriesId, excludePeriods(series, [Number(periodIndex)]));
  }
  return seriesById;
}
