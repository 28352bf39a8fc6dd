import { and, eq } from 'drizzle-orm';

import type { IsoDate } from '../domain/dates';
import { DOCUMENT_TYPES, type Document, type DocumentType } from '../domain/document';
import { getHistoryDate, getNextRefreshDate, getTarget, isOpen } from '../domain/documentStatus';
import { normalizeSearchText } from '../domain/search';
import { insertRows, isOneOf, upsertRows } from './bulkStatements';
import type { Session } from './openDatabase';
import { billSeries, DETAILS_TABLES } from './schema/details';
import { documents } from './schema/documents';

function listSearchableFields(document: Document): (string | null)[] {
  const commonFields = [document.title, document.issuer, document.notes];
  if (document.type === 'contract') return [...commonFields, document.details.contractNumber];
  if (document.type !== 'bill') return commonFields;
  const { creditorName, reference, iban } = document.details;
  return [...commonFields, creditorName, reference, iban];
}

function toDocumentRow(document: Document, today: IsoDate): typeof documents.$inferInsert {
  const { details, ...base } = document;
  const target = getTarget(document, today);
  return {
    ...base,
    isOpen: isOpen(document),
    targetKind: target?.kind ?? null,
    targetDate: target?.date ?? null,
    historyDate: getHistoryDate(document, today),
    refreshedDate: document.closedDate === null ? today : null,
    nextRefreshDate: getNextRefreshDate(document, today),
    searchTitle: normalizeSearchText(document.title),
    searchIssuer: normalizeSearchText(document.issuer ?? ''),
    searchText: normalizeSearchText(listSearchableFields(document).join('\n')),
  };
}

/** Inserts or replaces documents with their details. Attachments, text and reminders stay. */
export async function writeDocuments(
  session: Session,
  changedDocuments: readonly Document[],
  today: IsoDate,
): Promise<void> {
  if (changedDocuments.length === 0) return;
  const rows = changedDocuments.map((document) => toDocumentRow(document, today));
  await upsertRows(session, documents, [documents.id], rows);

  const ids = changedDocuments.map(({ id }) => id);
  for (const type of DOCUMENT_TYPES) {
    const table = DETAILS_TABLES[type];
    const detailsRows = changedDocuments
      .filter((document) => document.type === type)
      .map(({ id, details }) => ({ documentId: id, ...details }));
    await session.delete(table).where(isOneOf(table.documentId, ids));
    await insertRows(session, table, detailsRows);
  }
}

/** Cascades to details, attachment rows, text, events and reminders. */
export async function deleteDocuments(session: Session, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await session.delete(documents).where(isOneOf(documents.id, ids));
}

/** Applies new default offsets to the documents and series that still use the default. */
export async function replaceDefaultOffsets(
  session: Session,
  type: DocumentType,
  reminderOffsets: number[],
): Promise<void> {
  await session
    .update(documents)
    .set({ reminderOffsets })
    .where(and(eq(documents.type, type), eq(documents.usesDefaultOffsets, true)));
  if (type !== 'bill') return;
  await session
    .update(billSeries)
    .set({ reminderOffsets, refreshedDate: null })
    .where(eq(billSeries.usesDefaultOffsets, true));
}
