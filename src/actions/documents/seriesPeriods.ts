import {
  deleteSeries,
  findSeries,
  listStoredPeriods,
  markSeriesRefreshed,
  writeSeries,
} from '../../database/billSeries';
import type { Session } from '../../database/openDatabase';
import { deleteDocuments, writeDocuments } from '../../database/writeDocuments';
import {
  createPeriodBill,
  getNextGenerationDate,
  getPeriodId,
  listExpectedPeriods,
  listObsoletePeriods,
  type BillSeries,
  type ScheduledPeriod,
} from '../../domain/billSeries';
import type { IsoDate } from '../../domain/dates';
import type { Document } from '../../domain/document';
import { refreshDocument } from '../../domain/documentStatus';

export interface SeriesMembership {
  series: BillSeries;
  period: ScheduledPeriod;
}

/** Null unless `document` is a period of a recurring bill. */
export async function findMembership(
  session: Session,
  document: Document | null,
): Promise<SeriesMembership | null> {
  if (document?.type !== 'bill') return null;
  const { seriesId, periodIndex, dueDate } = document.details;
  if (seriesId === null || periodIndex === null) return null;
  const series = await findSeries(session, seriesId);
  return series && { series, period: { periodIndex, dueDate } };
}

function writePeriods(
  session: Session,
  series: BillSeries,
  periods: ScheduledPeriod[],
  today: IsoDate,
): Promise<void> {
  const bills = periods.map((period) => refreshDocument(createPeriodBill(series, period), today));
  return writeDocuments(session, bills, today);
}

/** Creates the periods that are expected on `today`, and deletes generated ones that are not. */
export async function refreshSeriesPeriods(
  session: Session,
  series: BillSeries,
  today: IsoDate,
): Promise<void> {
  const storedPeriods = await listStoredPeriods(session, series.id);
  const expectedPeriods = listExpectedPeriods(series, storedPeriods, today);
  const storedIndexes = new Set(storedPeriods.map(({ periodIndex }) => periodIndex));

  const obsoleteIds = listObsoletePeriods(series, storedPeriods, expectedPeriods).map(
    ({ periodIndex }) => getPeriodId(series.id, periodIndex),
  );
  await deleteDocuments(session, obsoleteIds);

  const newPeriods = expectedPeriods.filter(({ periodIndex }) => !storedIndexes.has(periodIndex));
  await writePeriods(session, series, newPeriods, today);

  const periodCount = storedPeriods.length - obsoleteIds.length + newPeriods.length;
  if (periodCount === 0) return deleteSeries(session, series.id);
  const nextRefreshDate = getNextGenerationDate(series, storedPeriods, today);
  await markSeriesRefreshed(session, series.id, { refreshedDate: today, nextRefreshDate });
}

/** Writes a changed series, and applies its values to the periods that the user has not changed. */
export async function storeSeries(
  session: Session,
  series: BillSeries,
  today: IsoDate,
): Promise<void> {
  await writeSeries(session, [series]);
  const storedPeriods = await listStoredPeriods(session, series.id);
  await writePeriods(session, series, listExpectedPeriods(series, storedPeriods, today), today);
  await refreshSeriesPeriods(session, series, today);
}
