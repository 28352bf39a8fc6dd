import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DocumentSummary } from '../../domain/listEntries';
import type { SqlValue } from '../../services/storage';
import type { Session } from '../openDatabase';

/** A list query returns this many rows, and fewer only on its last page. */
export const PAGE_SIZE = 40;

// Plain SQL: without a JIT, Drizzle takes longer to build and map a page than SQLite to read it.
const SELECT_SUMMARIES = sql`
  select documents.id, type, documents.title, documents.issuer, status, documents.createdAt,
    targetKind, targetDate, historyDate, bill.amount, bill.currency, intervalMonths, outcome
  from documents
  left join bill_details bill on bill.documentId = documents.id
  left join bill_series series on series.id = bill.seriesId
  left join contract_details contract on contract.documentId = documents.id`;

function toSummary(row: SqlValue[]): DocumentSummary {
  return {
    id: row[0],
    type: row[1],
    title: row[2],
    issuer: row[3],
    status: row[4],
    createdAt: row[5],
    targetKind: row[6],
    targetDate: row[7],
    historyDate: row[8],
    amount: row[9],
    currency: row[10],
    intervalMonths: row[11],
    outcome: row[12],
  } satisfies Record<keyof DocumentSummary, unknown> as DocumentSummary;
}

interface SummaryQuery {
  where: SQL | undefined;
  orderBy: (SQL | SQLiteColumn)[];
  offset?: number;
  limit?: number;
}

export async function listSummaries(
  session: Session,
  { where, orderBy, offset = 0, limit = PAGE_SIZE }: SummaryQuery,
): Promise<DocumentSummary[]> {
  const rows = await session.values<SqlValue[]>(sql`${SELECT_SUMMARIES}
    where ${where} order by ${sql.join(orderBy, sql`, `)} limit ${limit} offset ${offset}`);
  return rows.map(toSummary);
}
