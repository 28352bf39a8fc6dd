export const MAX_DOCUMENT_COUNT = 20_000;
/** Applies to the zip file and to the sum of its unpacked entries. */
export const MAX_ARCHIVE_BYTES = 8 * 1024 ** 3;
export const MAX_DATA_BYTES = 64 * 1024 ** 2;

export type ArchiveErrorCode =
  | 'notAZip'
  /** A zip archive without manifest.json. */
  | 'notABackup'
  | 'truncated'
  | 'unknownFormatVersion'
  | 'malformedJson'
  | 'invalidRecord'
  | 'duplicateRecord'
  | 'danglingRecord'
  | 'missingFile'
  | 'alteredFile'
  | 'unsafePath'
  | 'insufficientSpace'
  | 'tooManyDocuments'
  | 'archiveTooLarge'
  | 'dataTooLarge';

/** The reason why an archive cannot be imported or exported. Screens translate `code`. */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;

  constructor(code: ArchiveErrorCode, detail: string, options?: ErrorOptions) {
    super(`${code}: ${detail}`, options);
    this.code = code;
  }
}
