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
