import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TargetKind } from '../../domain/documentStatus';
import type { NextReminder } from '../../domain/reminders/planSummary';
import type { ReminderPurpose, ReminderState } from '../../domain/reminders/reminder';
import { documents } from './documents';

export const reminders = sqliteTable(
  'reminders',
  {
    id: text().primaryKey(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    kind: text().$type<TargetKind>().notNull(),
    purpose: text().$type<ReminderPurpose>().notNull(),
    targetDate: text().notNull(),
    offsetDays: integer().notNull(),
    fireAt: text().notNull(),
    notificationId: text(),
    state: text().$type<ReminderState>().notNull(),
    /** When the user first left the app after `fireAt`. */
    seenAt: text(),
  },
  (table) => [
    index('reminders_document').on(table.documentId),
    index('reminders_fire_time').on(table.state, table.fireAt),
    index('reminders_unseen').on(table.state, table.seenAt, table.fireAt),
  ],
);

/** `documentId` has no foreign key: a wrong clock can delete a generated period that then returns. */
export const snoozes = sqliteTable(
  'snoozes',
  { documentId: text().notNull(), fireDate: text().notNull() },
  (table) => [primaryKey({ columns: [table.documentId, table.fireDate] })],
);

/** `documentIds` has no foreign key: it can name periods that are not stored yet. */
export const notificationSubmissions = sqliteTable('notification_submissions', {
  id: text().primaryKey(),
  fireDate: text().notNull(),
  fireTime: text().notNull(),
  fireAt: text().notNull(),
  documentIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  contentKey: text(),
});

/** One row for the latest plan, and one for the last plan before the date moved backwards. */
export const planSummary = sqliteTable('plan_summary', {
  id: integer().primaryKey(),
  reconciledDate: text().notNull(),
  nextReminder: text({ mode: 'json' }).$type<NextReminder>(),
});
