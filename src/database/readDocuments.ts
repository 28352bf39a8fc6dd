import { eq, gt, lte, or, type SQL } from 'drizzle-orm';

import type { IsoDate } from '../domain/dates';
import type { Document, DocumentType } from '../domain/document';
import { isOneOf } from './bulkStatements';
import type { Session } from './openDatabase';
import { DETAILS_TABLES } from './schema/details';
import { documents } from './schema/documents';

const baseColumns = {
  id: documents.id,
  type: documents.type,
  title: documents.title,
  issuer: documents.issuer,
  docDate: documents.docDate,
  notes: documents.notes,
  status: documents.status,
  typeSuggested: documents.typeSuggested,
  typeConfidence: documents.typeConfidence,
  source: documents.source,
  createdAt: documents.createdAt,
  updatedAt: documents.updatedAt,
  reminderOffsets: documents.reminderOffsets,
  usesDefaultOffsets: documents.usesDefaultOffsets,
  closedDate: documents.closedDate,
  isExpirySuspended: documents.isExpirySuspended,
};

async function loadDetailsById(
  session: Session,
  rows: readonly { id: string; type: DocumentType }[],
): Promise<Map<string, Document['details']>> {
  const detailsById = new Map<string, Document['details']>();
  for (const type of new Set(rows.map((row) => row.type))) {
    const table = DETAILS_TABLES[type];
    const ids = rows.filter((row) => row.type === type).map((row) => row.id);
    const detailsRows = await session.select().from(table).where(isOneOf(table.documentId, ids));
    for (const { documentId, ...details } of detailsRows) detailsById.set(documentId, details);
  }
  return detailsById;
}

/** The complete documents that satisfy `condition` on the `documents` table, in no defined order. */
export async function listDocuments(session: Session, condition?: SQL): Promise<Document[]> {
  const rows = await session.select(baseColumns).from(documents).where(condition);
  const detailsById = await loadDetailsById(session, rows);
  // `writeDocuments` stores exactly one row in the details table of the document's type.
  return rows.map((row) => ({ ...row, details: detailsById.get(row.id) }) as Document);
}

export async function findDocument(session: Session, id: string): Promise<Document | null> {
  const [document] = await listDocuments(session, eq(documents.id, id));
  return document ?? null;
}

/** The documents whose derived values are not valid on `today`, whichever way the clock moved. */
export function listStaleDocuments(session: Session, today: IsoDate): Promise<Document[]> {
  return listDocuments(
    session,
    or(lte(documents.nextRefreshDate, today), gt(documents.refreshedDate, today)),
  );
}

export function listOpenDocuments(session: Session): Promise<Document[]> {
  return listDocuments(session, eq(documents.isOpen, true));
}

export function listDocumentsByIds(session: Session, ids: readonly string[]): Promise<Document[]> {
  return listDocuments(session, isOneOf(documents.id, ids));
}
