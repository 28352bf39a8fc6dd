export type SqlValue = string | number | null;

/** One SQLite connection. The database module serializes all calls. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array in column order. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens the app's database file, and creates it when absent. */
  openConnection(): Promise<SqlConnection>;
}

/** Files in the app's sandbox. Every URI is absolute and percent-encoded, with no trailing slash. */
export interface FileSystem {
  documentDirectoryUri: string;
  /** The operating system can empty it while the app is not running. */
  cacheDirectoryUri: string;
  /** Null when no file exists at `uri`. */
  getFileSize(uri: string): Promise<number | null>;
  /** The decoded names of the direct children. Empty when the directory does not exist. */
  listDirectory(uri: string): Promise<string[]>;
  /** Creates missing parents too, and succeeds when the directory exists. */
  createDirectory(uri: string): Promise<void>;
  /** Rejects when `destinationUri` exists or its directory does not. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Rejects when `destinationUri` exists or its directory does not. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Succeeds when nothing exists at `uri`. */
  deletePath(uri: string): Promise<void>;
  readText(uri: string): Promise<string>;
  writeText(uri: string, text: string): Promise<void>;
  /** The first `byteCount` bytes, or all bytes of a shorter file. */
  readHeader(uri: string, byteCount: number): Promise<Uint8Array>;
  /** Lower-case hexadecimal. The file does not pass through JavaScript memory. */
  calculateSha256(uri: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}

export interface ZipEntry {
  /** As stored in the archive, so it can be absolute or contain `..`. */
  path: string;
  /** The uncompressed size. */
  bytes: number;
  isDirectory: boolean;
}

/** No operation can be aborted: to cancel, discard its output after it settles. */
export interface ZipArchiver {
  /** Stores the contents of `sourceDirectoryUri` at the root of a new archive. */
  createArchive(sourceDirectoryUri: string, archiveUri: string): Promise<void>;
  /** Reads the central directory. Rejects for a file that is not a complete zip archive. */
  listEntries(archiveUri: string): Promise<ZipEntry[]>;
  /** Extracts the entries at `entryPaths`, or all entries, with their directories. */
  extractArchive(
    archiveUri: string,
    destinationDirectoryUri: string,
    entryPaths?: string[],
  ): Promise<void>;
}

export interface PickedDirectory {
  /** Valid after a restart: a persisted content URI on Android, a base64 bookmark on iOS. */
  uri: string;
  name: string;
}

/** A directory outside the sandbox. Every call rejects when the directory is unavailable. */
export interface BackupDirectory {
  /** Null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  listFileNames(directoryUri: string): Promise<string[]>;
  copyIntoDirectory(sourceUri: string, directoryUri: string, fileName: string): Promise<void>;
  copyFromDirectory(directoryUri: string, fileName: string, destinationUri: string): Promise<void>;
  deleteFile(directoryUri: string, fileName: string): Promise<void>;
}
