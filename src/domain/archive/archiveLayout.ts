import { sumBy } from 'es-toolkit/math/sumBy';

import { ArchiveError } from './ArchiveError';
import { checkArchiveSize } from './archiveLimits';

export const MANIFEST_PATH = 'manifest.json';
export const DATA_PATH = 'data.json';
export const FILES_DIRECTORY = 'files';

export interface ArchiveEntry {
  /** As stored in the zip archive. */
  path: string;
  bytes: number;
}

/** The entries by their path relative to the directory of manifest.json. */
export type ArchiveLayout = ReadonlyMap<string, ArchiveEntry>;

/** Windows PowerShell 5 writes backslashes as separators. */
const ANY_SEPARATOR = /[/\\]/;

function splitPath(path: string, separator: RegExp | string = ANY_SEPARATOR): string[] {
  return path.split(separator).filter((segment) => segment !== '' && segment !== '.');
}

/** The zip library keeps a backslash in the name on iOS, and makes it a separator on Android. */
export function listExtractedPaths({ path }: ArchiveEntry): string[][] {
  return [splitPath(path, '/'), splitPath(path)];
}

function checkPath(path: string): void {
  // A leading separator, a drive letter or a URI scheme.
  const isAbsolute = /^([/\\]|[a-z]:|[a-z]+:[/\\])/i.test(path);
  if (isAbsolute || path.includes('\0') || splitPath(path).includes('..')) {
    throw new ArchiveError('unsafePath', `path ${JSON.stringify(path)} leaves the archive`);
  }
}

/** A `localUri` outside `files/` is relative to the exporting app, so only its name counts. */
export function toArchivePath(localUri: string): string {
  checkPath(localUri);
  const segments = splitPath(localUri);
  if (segments[0] === FILES_DIRECTORY) return segments.join('/');
  return [FILES_DIRECTORY, ...segments.slice(-1)].join('/');
}

/** Empty, or the enclosing directory with a trailing slash. */
function findRootPrefix(paths: readonly string[]): string {
  if (paths.includes(MANIFEST_PATH)) return '';
  const manifestPaths = paths.filter((path) => path.endsWith(`/${MANIFEST_PATH}`));
  const [manifestPath] = manifestPaths;
  if (manifestPath === undefined || manifestPaths.length > 1) {
    throw new ArchiveError('notABackup', `found ${manifestPaths.length} ${MANIFEST_PATH} entries`);
  }
  return manifestPath.slice(0, -MANIFEST_PATH.length);
}

/** Throws unless all of `entries` are safe to extract. */
export function createLayout(
  entries: readonly (ArchiveEntry & { isDirectory: boolean })[],
): ArchiveLayout {
  for (const { path } of entries) checkPath(path);
  checkArchiveSize(sumBy(entries, ({ bytes }) => bytes));

  const files = entries
    .filter(({ isDirectory }) => !isDirectory)
    .map((entry) => ({ entry, normalizedPath: splitPath(entry.path).join('/') }));
  const rootPrefix = findRootPrefix(files.map(({ normalizedPath }) => normalizedPath));
  return new Map(
    files
      .filter(({ normalizedPath }) => normalizedPath.startsWith(rootPrefix))
      .map(({ entry, normalizedPath }) => [normalizedPath.slice(rootPrefix.length), entry]),
  );
}

export function getEntry(layout: ArchiveLayout, path: string): ArchiveEntry {
  const entry = layout.get(path);
  if (!entry) throw new ArchiveError('missingFile', `the archive has no entry ${path}`);
  return entry;
}
