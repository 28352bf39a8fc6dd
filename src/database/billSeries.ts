import { and, between, eq, getTableColumns, gt, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit/object/omit';

import type { BillSeries, StoredPeriod } from '../domain/billSeries';
import type { IsoDate } from '../domain/dates';
import { upsertRows } from './bulkStatements';
import type { Session } from './openDatabase';
import { billDetails, billSeries } from './schema/details';
import { documents } from './schema/documents';

const seriesColumns = omit(getTableColumns(billSeries), ['refreshedDate', 'nextRefreshDate']);

export function listSeries(session: Session, condition?: SQL): Promise<BillSeries[]> {
  return session.select(seriesColumns).from(billSeries).where(condition);
}

export async function findSeries(session: Session, id: string): Promise<BillSeries | null> {
  const [series] = await listSeries(session, eq(billSeries.id, id));
  return series ?? null;
}

/** The series that changed, or whose periods are not right on `today`, whichever way the clock moved. */
export function listStaleSeries(session: Session, today: IsoDate): Promise<BillSeries[]> {
  const { refreshedDate, nextRefreshDate } = billSeries;
  const isStale = or(isNull(refreshedDate), gt(refreshedDate, today), lte(nextRefreshDate, today));
  return listSeries(session, isStale);
}

/** Inserts or replaces series, and marks them as stale. */
export function writeSeries(session: Session, seriesList: readonly BillSeries[]): Promise<void> {
  const rows = seriesList.map((series) => ({ ...series, refreshedDate: null }));
  return upsertRows(session, billSeries, [billSeries.id], rows);
}

export async function markSeriesRefreshed(
  session: Session,
  id: string,
  dates: { refreshedDate: IsoDate; nextRefreshDate: IsoDate | null },
): Promise<void> {
  await session.update(billSeries).set(dates).where(eq(billSeries.id, id));
}

/** The remaining periods become ordinary bills. */
export async function deleteSeries(session: Session, id: string): Promise<void> {
  await session
    .update(billDetails)
    .set({ seriesId: null, periodIndex: null, isGenerated: false })
    .where(eq(billDetails.seriesId, id));
  await session.delete(billSeries).where(eq(billSeries.id, id));
}

export function listStoredPeriods(session: Session, seriesId: string): Promise<StoredPeriod[]> {
  return session
    .select({
      periodIndex: sql<number>`${billDetails.periodIndex}`,
      dueDate: billDetails.dueDate,
      isGenerated: billDetails.isGenerated,
      status: documents.status,
    })
    .from(billDetails)
    .innerJoin(documents, eq(documents.id, billDetails.documentId))
    .where(eq(billDetails.seriesId, seriesId));
}

/** The period indexes whose id belongs to a document that is no longer in the series. */
export async function listDetachedIndexes(session: Session, seriesId: string): Promise<number[]> {
  const prefix = `${seriesId}_`;
  const rows = await session
    .select({ id: documents.id })
    .from(documents)
    .leftJoin(billDetails, eq(billDetails.documentId, documents.id))
    .where(
      and(
        // A colon sorts after every digit.
        between(documents.id, `${prefix}1`, `${prefix}:`),
        sql`${billDetails.seriesId} is not ${seriesId}`,
      ),
    );
  return rows.map(({ id }) => Number(id.slice(prefix.length))).filter(Number.isInteger);
}
