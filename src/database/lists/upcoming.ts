import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { IsoDate } from '../../domain/dates';
import type { DocumentSummary } from '../../domain/listEntries';
import type { Currency, MinorUnits } from '../../domain/money';
import type { DailyBillTotal } from '../../domain/upcoming';
import type { Session } from '../openDatabase';
import { documents } from '../schema/documents';
import { listSummaries } from './summaries';

export function listUpcomingPage(session: Session, offset: number): Promise<DocumentSummary[]> {
  return listSummaries(session, {
    where: and(eq(documents.isOpen, true), isNotNull(documents.targetDate)),
    orderBy: [documents.targetDate, documents.searchTitle, documents.id],
    offset,
  });
}

export async function listOpenBillTotals(session: Session): Promise<DailyBillTotal[]> {
  const rows = await session.values<[IsoDate, Currency, MinorUnits | null, number, number]>(sql`
    select dueDate, currency, sum(amount), count(*), sum(amount is null)
    from documents join bill_details on documentId = id
    where type = 'bill' and isOpen = 1
    group by dueDate, currency`);
  return rows.map(([dueDate, currency, amount, billCount, withoutAmountCount]) => ({
    dueDate,
    currency,
    amount,
    billCount,
    withoutAmountCount,
  }));
}
