import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { IntervalMonths } from '../../domain/billSeries';
import type { ContractOutcome, NoticeUnit } from '../../domain/document';
import type { Currency } from '../../domain/money';
import type { ReferenceType } from '../../domain/paymentCodes';
import { documents } from './documents';

const documentKey = {
  documentId: text()
    .primaryKey()
    .references(() => documents.id, { onDelete: 'cascade' }),
};

const paymentColumns = {
  currency: text().$type<Currency>().notNull(),
  amount: integer(),
  iban: text(),
  reference: text(),
  referenceType: text().$type<ReferenceType>(),
  creditorName: text(),
  qrPayload: text(),
};

export const billSeries = sqliteTable('bill_series', {
  id: text().primaryKey(),
  title: text().notNull(),
  issuer: text(),
  notes: text(),
  reminderOffsets: text({ mode: 'json' }).$type<number[]>().notNull(),
  usesDefaultOffsets: integer({ mode: 'boolean' }).notNull(),
  ...paymentColumns,
  intervalMonths: integer().$type<IntervalMonths>().notNull(),
  anchorDate: text().notNull(),
  anchorIndex: integer().notNull(),
  templateIndex: integer().notNull(),
  endDate: text(),
  trackedSince: text().notNull(),
  reusesPaymentSlip: integer({ mode: 'boolean' }).notNull(),
  isPaidAutomatically: integer({ mode: 'boolean' }).notNull(),
  deletedPeriodIndexes: text({ mode: 'json' }).$type<number[]>().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  /** The stored periods are right from `refreshedDate` until the day before `nextRefreshDate`. */
  refreshedDate: text(),
  nextRefreshDate: text(),
});

export const billDetails = sqliteTable(
  'bill_details',
  {
    ...documentKey,
    ...paymentColumns,
    dueDate: text().notNull(),
    paidAt: text(),
    fromQr: integer({ mode: 'boolean' }).notNull(),
    isPaidAutomatically: integer({ mode: 'boolean' }).notNull(),
    seriesId: text().references(() => billSeries.id),
    periodIndex: integer(),
    isGenerated: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('bill_details_account').on(table.iban, table.reference),
    index('bill_details_series').on(table.seriesId, table.periodIndex),
  ],
);

export const warrantyDetails = sqliteTable('warranty_details', {
  ...documentKey,
  purchaseDate: text().notNull(),
  months: integer().notNull(),
  endDate: text().notNull(),
  endOverridden: integer({ mode: 'boolean' }).notNull(),
});

export const contractDetails = sqliteTable('contract_details', {
  ...documentKey,
  startDate: text().notNull(),
  minTermMonths: integer().notNull(),
  printedLastDay: text(),
  renewalMonths: integer().notNull(),
  endMonths: text({ mode: 'json' }).$type<number[]>().notNull(),
  noticeValue: integer().notNull(),
  noticeUnit: text().$type<NoticeUnit>().notNull(),
  nextEndDate: text().notNull(),
  cancelDeadline: text().notNull(),
  isHealthInsuranceCH: integer({ mode: 'boolean' }).notNull(),
  outcome: text().$type<ContractOutcome>().notNull(),
  trackedSince: text().notNull(),
  keptDeadline: text(),
  contractNumber: text(),
  recipientAddress: text(),
});

export const otherDetails = sqliteTable('other_details', {
  ...documentKey,
  expiryDate: text(),
});

export const DETAILS_TABLES = {
  bill: billDetails,
  warranty: warrantyDetails,
  contract: contractDetails,
  other: otherDetails,
};
