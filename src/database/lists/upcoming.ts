import { and, count, eq, isNotNull, sql } from 'drizzle-orm';

import type { DocumentSummary } from '../../domain/listEntries';
import type { DailyBillTotal } from '../../domain/upcoming';
import type { Session } from '../openDatabase';
import { billDetails } from '../schema/details';
import { documents } from '../schema/documents';
import { listSummaries } from './summaries';

export function listUpcomingPage(session: Session, offset: number): Promise<DocumentSummary[]> {
  return listSummaries(session, {
    where: and(eq(documents.isOpen, true), isNotNull(documents.targetDate)),
    orderBy: [documents.targetDate, documents.searchTitle, documents.id],
    offset,
  });
}

export function listOpenBillTotals(session: Session): Promise<DailyBillTotal[]> {
  return session
    .select({
      dueDate: billDetails.dueDate,
      currency: billDetails.currency,
      amount: sql<number | null>`sum(${billDetails.amount})`,
      billCount: count(),
      withoutAmountCount: sql<number>`sum(${billDetails.amount} is null)`,
    })
    .from(documents)
    .innerJoin(billDetails, eq(billDetails.documentId, documents.id))
    .where(and(eq(documents.type, 'bill'), eq(documents.isOpen, true)))
    .groupBy(billDetails.dueDate, billDetails.currency);
}
