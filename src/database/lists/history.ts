import { and, eq, gte, sql } from 'drizzle-orm';

import type { IsoDate, IsoMonth } from '../../domain/dates';
import type { DeadlineOutcome, DocumentType } from '../../domain/document';
import type { HistoryEntry, MonthlyTotal } from '../../domain/listEntries';
import { isOneOf } from '../bulkStatements';
import type { Session } from '../openDatabase';
import { billDetails } from '../schema/details';
import { documents } from '../schema/documents';
import { listSummaries, PAGE_SIZE } from './summaries';

type HistoryRow = [
  date: IsoDate,
  sortKey: string,
  documentId: string,
  outcome: DeadlineOutcome | null,
  missedCount: number,
];

/** A run of consecutive missed deadlines yields one row: its latest event, with the run's length. */
const EVENT_ROWS = sql`
  select eventDate, deadlineDate, documentId, outcome, (
    select count(*) from deadline_events earlier
    where earlier.documentId = event.documentId
      and earlier.deadlineDate <= event.deadlineDate
      and earlier.deadlineDate > (
        select coalesce(max(deadlineDate), '') from deadline_events kept
        where kept.documentId = event.documentId
          and kept.outcome = 'kept'
          and kept.deadlineDate < event.deadlineDate))
  from deadline_events event
  where (outcome = 'kept' or 'missed' is not (
    select outcome from deadline_events later
    where later.documentId = event.documentId and later.deadlineDate > event.deadlineDate
    order by deadlineDate limit 1))`;

function listHistoryRows(
  session: Session,
  type: DocumentType | null,
  offset: number,
): Promise<HistoryRow[]> {
  const typeCondition = type === null ? sql`` : sql`and type = ${type}`;
  const pastDocuments = sql`from documents where historyDate is not null ${typeCondition}`;
  // Older events cannot be on the page, and SQLite would step through every run to find that out.
  const earliestDate = sql`coalesce((
    select historyDate ${pastDocuments} order by 1 desc limit 1 offset ${offset + PAGE_SIZE}), '')`;
  const eventRows = sql`union all ${EVENT_ROWS} and eventDate >= ${earliestDate}`;
  return session.values<HistoryRow>(sql`
    select historyDate, updatedAt, id, null, 0 ${pastDocuments}
    ${eventRows.if(type === null || type === 'contract')}
    order by 1 desc, 2 desc
    limit ${PAGE_SIZE} offset ${offset}`);
}

/** Newest first. A `type` of null lists all types. */
export async function listHistoryPage(
  session: Session,
  type: DocumentType | null,
  offset: number,
): Promise<HistoryEntry[]> {
  const rows = await listHistoryRows(session, type, offset);
  const documentIds = rows.map(([, , documentId]) => documentId);
  const summaries = await listSummaries(session, {
    where: isOneOf(documents.id, documentIds),
    orderBy: [documents.id],
  });
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));

  return rows.flatMap(([date, sortKey, documentId, outcome, missedCount]) => {
    const document = summariesById.get(documentId);
    if (!document) return [];
    const event = outcome && { outcome, count: outcome === 'missed' ? missedCount : 1 };
    return { key: event ? `${documentId}:${sortKey}` : documentId, date, document, event };
  });
}

/** The amounts of paid bills by month and currency, from `firstMonth` on. */
export function listPaidTotals(session: Session, firstMonth: IsoMonth): Promise<MonthlyTotal[]> {
  const month = sql<IsoMonth>`substr(${documents.historyDate}, 1, 7)`;
  return session
    .select({
      month,
      currency: billDetails.currency,
      amount: sql<number | null>`sum(${billDetails.amount})`,
    })
    .from(documents)
    .innerJoin(billDetails, eq(billDetails.documentId, documents.id))
    .where(
      and(
        eq(documents.type, 'bill'),
        gte(documents.historyDate, firstMonth),
        eq(documents.status, 'done'),
      ),
    )
    .groupBy(month, billDetails.currency);
}
