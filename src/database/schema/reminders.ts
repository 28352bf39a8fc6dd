import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TargetKind } from '../../domain/documentStatus';
import { documents } from './documents';

export const reminders = sqliteTable(
  'reminders',
  {
    id: text().primaryKey(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    kind: text().$type<TargetKind>().notNull(),
    targetDate: text().notNull(),
    offsetDays: integer().notNull(),
    fireAt: text().notNull(),
    notificationId: text(),
    state: text({ enum: ['scheduled', 'fired', 'dismissed', 'cancelled'] }).notNull(),
  },
  (table) => [index('reminders_document').on(table.documentId)],
);
