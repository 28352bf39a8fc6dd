import type { DocumentType } from '../document';
import { ArchiveError } from './ArchiveError';
import { getEventKey } from './mergeDeadlineEvents';
import type { ArchiveRecords, EntityName } from './recordSchemas';

type ChildEntityName = Exclude<EntityName, 'documents' | 'billSeries'>;

function checkUniqueKeys(entityName: EntityName, keys: readonly string[]): void {
  const seenKeys = new Set<string>();
  for (const key of keys) {
    if (seenKeys.has(key)) {
      throw new ArchiveError('duplicateRecord', `${entityName} has the key ${key} twice`);
    }
    seenKeys.add(key);
  }
}

function checkUniqueness(records: ArchiveRecords): void {
  for (const name of ['documents', 'billSeries', 'attachments', 'reminders'] as const) {
    const ids = records[name].map(({ id }) => id);
    checkUniqueKeys(name, ids);
  }
  const oneToOneNames = [
    'billDetails',
    'warrantyDetails',
    'contractDetails',
    'otherDetails',
    'ocrResults',
  ] as const;
  for (const name of oneToOneNames) {
    const documentIds = records[name].map(({ documentId }) => documentId);
    checkUniqueKeys(name, documentIds);
  }
  checkUniqueKeys('deadlineEvents', records.deadlineEvents.map(getEventKey));
}

function checkDocumentReferences(records: ArchiveRecords): void {
  const typesById = new Map(records.documents.map(({ id, type }) => [id, type]));

  function checkOwners(entityName: ChildEntityName, expectedType?: DocumentType): void {
    for (const { documentId } of records[entityName]) {
      const type = typesById.get(documentId);
      if (type !== undefined && type === (expectedType ?? type)) continue;
      const detail = `${entityName} refers to the absent ${expectedType ?? 'document'} ${documentId}`;
      throw new ArchiveError('danglingRecord', detail);
    }
  }

  checkOwners('billDetails', 'bill');
  checkOwners('warrantyDetails', 'warranty');
  checkOwners('contractDetails', 'contract');
  checkOwners('otherDetails', 'other');
  checkOwners('attachments');
  checkOwners('ocrResults');
  checkOwners('deadlineEvents');
  checkOwners('reminders');
}

function checkSeriesReferences({ billSeries, billDetails }: ArchiveRecords): void {
  const seriesIds = new Set(billSeries.map(({ id }) => id));
  for (const { seriesId } of billDetails) {
    if (seriesId === null || seriesIds.has(seriesId)) continue;
    throw new ArchiveError('danglingRecord', `billDetails refers to the absent series ${seriesId}`);
  }
}

/** Throws for a key that occurs twice, and for a reference to a record that is absent. */
export function checkIntegrity(records: ArchiveRecords): void {
  checkUniqueness(records);
  checkDocumentReferences(records);
  checkSeriesReferences(records);
}
