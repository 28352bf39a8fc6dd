import {
  ArchiveError,
  MAX_ARCHIVE_BYTES,
  MAX_DATA_BYTES,
  MAX_DOCUMENT_COUNT,
  type ArchiveErrorCode,
} from './ArchiveError';

function checkLimit(code: ArchiveErrorCode, value: number, limit: number): void {
  if (value > limit) throw new ArchiveError(code, `${value} exceeds the limit of ${limit}`);
}

export function checkDocumentCount(documentCount: number): void {
  checkLimit('tooManyDocuments', documentCount, MAX_DOCUMENT_COUNT);
}

export function checkArchiveSize(bytes: number): void {
  checkLimit('archiveTooLarge', bytes, MAX_ARCHIVE_BYTES);
}

export function checkDataSize(bytes: number): void {
  checkLimit('dataTooLarge', bytes, MAX_DATA_BYTES);
}

export function checkFreeSpace(requiredBytes: number, freeBytes: number): void {
  checkLimit('insufficientSpace', requiredBytes, freeBytes);
}
