import type { IsoDate } from '../dates';
import type { ContractDetails, Document, DocumentBase } from '../document';
import type { DefaultOffsets } from '../settings';
import { ArchiveError } from './ArchiveError';
import { inferClosedDate, inferContractTerms, inferOffsets } from './inferFields';
import type { ArchiveRecord, ArchiveRecords } from './recordSchemas';

type DocumentRecord = ArchiveRecord<'documents'>;

function indexByDocumentId<Row extends { documentId: string }>(
  rows: readonly Row[],
): Map<string, Row[]> {
  const index = new Map<string, Row[]>();
  for (const row of rows) {
    const group = index.get(row.documentId);
    if (group) group.push(row);
    else index.set(row.documentId, [row]);
  }
  return index;
}

function getDetails<Row extends { documentId: string }>(
  index: ReadonlyMap<string, Row[]>,
  { id, type }: DocumentRecord,
): Omit<Row, 'documentId'> {
  const row = index.get(id)?.[0];
  if (!row) throw new ArchiveError('invalidRecord', `${type} ${id} has no ${type}Details record`);
  const { documentId, ...details } = row;
  return details;
}

/** Returns the function that joins a record of `records.documents` with its details. */
export function createDocumentAssembler(
  records: ArchiveRecords,
  defaultOffsets: DefaultOffsets,
  exportDate: IsoDate,
): (record: DocumentRecord) => Document {
  const bills = indexByDocumentId(records.billDetails);
  const warranties = indexByDocumentId(records.warrantyDetails);
  const contracts = indexByDocumentId(records.contractDetails);
  const others = indexByDocumentId(records.otherDetails);
  const reminders = indexByDocumentId(records.reminders);

  function assembleBase(record: DocumentRecord): DocumentBase {
    const { id, type, reminderOffsets } = record;
    const offsets = reminderOffsets
      ? { reminderOffsets }
      : inferOffsets(reminders.get(id) ?? [], defaultOffsets[type]);
    return { ...record, ...offsets, closedDate: inferClosedDate(record, bills.get(id)?.[0]) };
  }

  function assembleContractDetails(record: DocumentRecord): ContractDetails {
    const { trackedSince, ...details } = getDetails(contracts, record);
    if (trackedSince !== null) return { ...details, trackedSince };
    return { ...inferContractTerms(details), trackedSince: exportDate };
  }

  return function assembleDocument(record) {
    const base = assembleBase(record);
    switch (record.type) {
      case 'bill':
        return { ...base, type: 'bill', details: getDetails(bills, record) };
      case 'warranty':
        return { ...base, type: 'warranty', details: getDetails(warranties, record) };
      case 'contract':
        return { ...base, type: 'contract', details: assembleContractDetails(record) };
      case 'other': {
        const expiryDate = others.get(record.id)?.[0]?.expiryDate ?? null;
        return { ...base, type: 'other', details: { expiryDate } };
      }
    }
  };
}
