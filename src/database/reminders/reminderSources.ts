import { and, eq, getTableColumns, gte, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { IsoDate } from '../../domain/dates';
import type { DocumentType } from '../../domain/document';
import type { TargetKind } from '../../domain/documentStatus';
import {
  getFirstUpcomingIndex,
  type ReminderSource,
  type SeriesSource,
} from '../../domain/reminders/deadlines';
import { listSeries } from '../billSeries';
import { isOneOf } from '../bulkStatements';
import type { Session } from '../openDatabase';
import { billDetails, billSeries, contractDetails } from '../schema/details';
import { documents } from '../schema/documents';
import { toJsonObject, toJsonRows } from './jsonRows';

function selectForType<Value>(type: DocumentType, value: SQL<Value>): SQL<Value | null> {
  return sql`iif(${documents.type} = ${type}, ${value}, null)`;
}

/** The open documents with a date, and those of `snoozedIds` that the user has not closed. */
export async function listReminderSources(
  session: Session,
  snoozedIds: readonly string[],
): Promise<ReminderSource[]> {
  const isSnoozed = and(isOneOf(documents.id, snoozedIds), isNull(documents.closedDate));
  const payment = toJsonObject({
    amount: billDetails.amount,
    currency: billDetails.currency,
    isPaidAutomatically: billDetails.isPaidAutomatically,
  });
  const contract = toJsonObject(getTableColumns(contractDetails));
  const sources = toJsonRows({
    deadline: toJsonObject({
      documentId: documents.id,
      title: documents.title,
      kind: sql<TargetKind>`${documents.targetKind}`,
      targetDate: sql<IsoDate>`${documents.targetDate}`,
      offsets: documents.reminderOffsets,
      payment: selectForType('bill', payment),
    }),
    contract: selectForType('contract', contract),
    intervalMonths: billSeries.intervalMonths,
  });
  const [result] = await session
    .select({ sources })
    .from(documents)
    .leftJoin(billDetails, eq(billDetails.documentId, documents.id))
    .leftJoin(billSeries, and(eq(billSeries.id, billDetails.seriesId), billDetails.isGenerated))
    .leftJoin(contractDetails, eq(contractDetails.documentId, documents.id))
    .where(and(or(eq(documents.isOpen, true), isSnoozed), isNotNull(documents.targetDate)));
  return result?.sources ?? [];
}

/** The series that have not ended. */
export async function listSeriesSources(session: Session, today: IsoDate): Promise<SeriesSource[]> {
  const seriesList = await listSeries(
    session,
    or(isNull(billSeries.endDate), gte(billSeries.endDate, today)),
  );
  const firstIndexes = seriesList.map((series) => [
    series.id,
    getFirstUpcomingIndex(series, today),
  ]);
  // One row for each series, in order. The index range leaves out the periods of past years.
  const rows = await session.values<[string]>(sql`
    select (
      select json_group_array(${billDetails.periodIndex}) from ${billDetails}
      where ${billDetails.seriesId} = value ->> 0 and ${billDetails.periodIndex} >= value ->> 1
    ) from json_each(${JSON.stringify(firstIndexes)}) order by key`);
  return seriesList.map((series, index) => ({
    series,
    storedPeriodIndexes: JSON.parse(rows[index]?.[0] ?? '[]') as number[],
  }));
}
