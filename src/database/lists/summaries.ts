import { eq, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DocumentSummary } from '../../domain/listEntries';
import type { Session } from '../openDatabase';
import { billDetails, billSeries, contractDetails } from '../schema/details';
import { documents } from '../schema/documents';

/** A list query returns this many rows, and fewer only on its last page. */
export const PAGE_SIZE = 40;

interface SummaryQuery {
  where: SQL | undefined;
  orderBy?: (SQL | SQLiteColumn)[];
  offset?: number;
  limit?: number;
}

export function listSummaries(
  session: Session,
  { where, orderBy = [], offset = 0, limit = PAGE_SIZE }: SummaryQuery,
): Promise<DocumentSummary[]> {
  return session
    .select({
      id: documents.id,
      type: documents.type,
      title: documents.title,
      issuer: documents.issuer,
      status: documents.status,
      createdAt: documents.createdAt,
      targetKind: documents.targetKind,
      targetDate: documents.targetDate,
      historyDate: documents.historyDate,
      amount: billDetails.amount,
      currency: billDetails.currency,
      intervalMonths: billSeries.intervalMonths,
      outcome: contractDetails.outcome,
    })
    .from(documents)
    .leftJoin(billDetails, eq(billDetails.documentId, documents.id))
    .leftJoin(billSeries, eq(billSeries.id, billDetails.seriesId))
    .leftJoin(contractDetails, eq(contractDetails.documentId, documents.id))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)
    .offset(offset);
}
