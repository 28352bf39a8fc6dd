import { ArchiveError, type ArchiveErrorCode } from './ArchiveError';

export const MAX_DOCUMENT_COUNT = 20_000;
/** Applies to the zip file and to the sum of its unpacked entries. */
export const MAX_ARCHIVE_BYTES = 8 * 1024 ** 3;
export const MAX_DATA_BYTES = 64 * 1024 ** 2;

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
