import type { Document, DocumentType, PaymentDetails } from '../document';
import { toDecimalString } from '../money';
import type { ArchiveContents } from './archiveContents';
import type { EntityName } from './recordSchemas';
import { settingsSchema } from './settingsSchema';

function withDecimalAmount(payment: PaymentDetails): object {
  return { ...payment, amount: payment.amount === null ? null : toDecimalString(payment.amount) };
}

function listDetailsRecords(documents: readonly Document[], type: DocumentType): object[] {
  return documents
    .filter((document) => document.type === type)
    .map((document) => ({
      documentId: document.id,
      ...(document.type === 'bill' ? withDecimalAmount(document.details) : document.details),
    }));
}

/** The text of data.json. */
export function serializeData(contents: ArchiveContents & { reminders: object[] }): string {
  const { documents } = contents;
  const records: Record<EntityName, object[]> = {
    documents: documents.map(({ details, ...record }) => record),
    billDetails: listDetailsRecords(documents, 'bill'),
    warrantyDetails: listDetailsRecords(documents, 'warranty'),
    contractDetails: listDetailsRecords(documents, 'contract'),
    otherDetails: listDetailsRecords(documents, 'other'),
    billSeries: contents.billSeries.map(withDecimalAmount),
    attachments: contents.attachments,
    ocrResults: contents.ocrResults,
    deadlineEvents: contents.deadlineEvents,
    reminders: contents.reminders,
  };
  return JSON.stringify({ ...records, settings: settingsSchema.parse(contents.settings) });
}
