import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BackupMode, DefaultOffsets, Language, ThemePreference } from '../../domain/settings';

/** Holds one row. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  language: text().$type<Language>().notNull(),
  theme: text().$type<ThemePreference>().notNull(),
  country: text().notNull(),
  notificationsOn: integer({ mode: 'boolean' }).notNull(),
  notifyTime: text().notNull(),
  defaultOffsets: text({ mode: 'json' }).$type<DefaultOffsets>().notNull(),
  followUpsOn: integer({ mode: 'boolean' }).notNull(),
  backupMode: text().$type<BackupMode>().notNull(),
  onboarded: integer({ mode: 'boolean' }).notNull(),
  senderAddress: text(),
  backupDirectoryUri: text(),
  backupDirectoryName: text(),
  lastBackupAt: text(),
  hasBackupFailed: integer({ mode: 'boolean' }).notNull(),
  hasSuggestedBackup: integer({ mode: 'boolean' }).notNull(),
  hasSchedulingFailed: integer({ mode: 'boolean' }).notNull(),
  hasOfferedUnusedAppSettings: integer({ mode: 'boolean' }).notNull(),
  appLockOn: integer({ mode: 'boolean' }).notNull(),
});
