import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AttachmentMimeType } from '../../domain/attachments';
import type {
  DeadlineOutcome,
  DocumentSource,
  DocumentStatus,
  DocumentType,
} from '../../domain/document';
import type { TargetKind } from '../../domain/documentStatus';

export const documents = sqliteTable(
  'documents',
  {
    id: text().primaryKey(),
    type: text().$type<DocumentType>().notNull(),
    title: text().notNull(),
    issuer: text(),
    docDate: text(),
    status: text().$type<DocumentStatus>().notNull(),
    typeSuggested: text().$type<DocumentType>(),
    typeConfidence: real(),
    source: text().$type<DocumentSource>().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    reminderOffsets: text({ mode: 'json' }).$type<number[]>().notNull(),
    usesDefaultOffsets: integer({ mode: 'boolean' }).notNull(),
    closedDate: text(),
    isExpirySuspended: integer({ mode: 'boolean' }).notNull(),
    notes: text(),

    // The remaining columns are derived on every write, so that lists can use indexes.
    isOpen: integer({ mode: 'boolean' }).notNull(),
    targetKind: text().$type<TargetKind>(),
    targetDate: text(),
    historyDate: text(),
    /** The derived values hold from `refreshedDate` until the day before `nextRefreshDate`. */
    refreshedDate: text(),
    nextRefreshDate: text(),
    searchTitle: text().notNull(),
    searchIssuer: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    index('documents_upcoming').on(table.isOpen, table.targetDate),
    index('documents_folder_open').on(table.type, table.isOpen, table.targetDate),
    index('documents_folder_past').on(table.type, table.historyDate, table.updatedAt),
    index('documents_history').on(table.historyDate, table.updatedAt),
    index('documents_created').on(table.createdAt),
    index('documents_issuer').on(table.searchIssuer, table.updatedAt),
    index('documents_refreshed').on(table.refreshedDate),
    index('documents_next_refresh').on(table.nextRefreshDate),
  ],
);

export const attachments = sqliteTable(
  'attachments',
  {
    id: text().primaryKey(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    localUri: text().notNull(),
    mime: text().$type<AttachmentMimeType>().notNull(),
    page: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    bytes: integer().notNull(),
    pageCount: integer().notNull(),
    qrPayloads: text({ mode: 'json' }).$type<string[]>(),
  },
  (table) => [
    index('attachments_document').on(table.documentId, table.page),
    index('attachments_file').on(table.localUri),
  ],
);

export const ocrResults = sqliteTable('ocr_results', {
  documentId: text()
    .primaryKey()
    .references(() => documents.id, { onDelete: 'cascade' }),
  lang: text(),
  createdAt: text().notNull(),
  // Before `text`, so that a search does not read past the original text.
  searchText: text().notNull(),
  text: text().notNull(),
});

export const deadlineEvents = sqliteTable(
  'deadline_events',
  {
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    deadlineDate: text().notNull(),
    outcome: text().$type<DeadlineOutcome>().notNull(),
    eventDate: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.documentId, table.deadlineDate] }),
    index('deadline_events_history').on(table.eventDate),
    index('deadline_events_outcome').on(table.documentId, table.outcome, table.deadlineDate),
  ],
);
