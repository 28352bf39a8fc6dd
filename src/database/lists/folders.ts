import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { IsoDate } from '../../domain/dates';
import type { DocumentType } from '../../domain/document';
import type { DocumentSummary, FolderStatistics } from '../../domain/listEntries';
import type { Session } from '../openDatabase';
import { documents } from '../schema/documents';
import { listSummaries, PAGE_SIZE } from './summaries';

const RECENT_DOCUMENT_COUNT = 3;

export async function countDocuments(session: Session, condition?: SQL): Promise<number> {
  const [row] = await session.select({ documentCount: count() }).from(documents).where(condition);
  return row?.documentCount ?? 0;
}

/** A type without documents has no entry. */
export async function getFolderStatistics(
  session: Session,
  today: IsoDate,
): Promise<Partial<Record<DocumentType, FolderStatistics>>> {
  const { type, isOpen, targetDate } = documents;
  const rows = await session
    .select({
      type,
      documentCount: count(),
      overdueCount: sql<number>`count(*) filter (where ${isOpen} and ${targetDate} < ${today})`,
      nextDate: sql<IsoDate | null>`min(${targetDate}) filter (where ${isOpen} and ${targetDate} >= ${today})`,
    })
    .from(documents)
    .groupBy(type);
  return Object.fromEntries(rows.map(({ type, ...statistics }) => [type, statistics]));
}

/** Open documents by date, then past ones, newest first. `terms` match the title or the issuer. */
export async function listFolderPage(
  session: Session,
  { type, terms }: { type: DocumentType; terms: readonly string[] },
  offset: number,
): Promise<DocumentSummary[]> {
  const isMatch = and(
    eq(documents.type, type),
    ...terms.map((term) => sql`instr(searchTitle || char(10) || searchIssuer, ${term}) > 0`),
  );
  const isOpenMatch = and(isMatch, eq(documents.isOpen, true));
  const openRows = await listSummaries(session, {
    where: isOpenMatch,
    orderBy: [sql`${documents.targetDate} nulls last`, documents.searchTitle, documents.id],
    offset,
  });
  if (openRows.length === PAGE_SIZE) return openRows;

  const pastRows = await listSummaries(session, {
    // `not` keeps SQLite off the index on `isOpen`, with which it would sort every past document.
    where: and(isMatch, sql`not ${documents.isOpen}`),
    orderBy: [desc(documents.historyDate), desc(documents.updatedAt)],
    offset: Math.max(0, offset - (await countDocuments(session, isOpenMatch))),
    limit: PAGE_SIZE - openRows.length,
  });
  return [...openRows, ...pastRows];
}

/** Leaves out the later periods of recurring bills, which the user did not add. */
export function listRecentDocuments(session: Session): Promise<DocumentSummary[]> {
  return listSummaries(session, {
    where: sql`coalesce(periodIndex, 0) = 0`,
    orderBy: [desc(documents.createdAt)],
    limit: RECENT_DOCUMENT_COUNT,
  });
}
