import { ArchiveError } from '../../domain/archive/ArchiveError';
import { listExtractedPaths, type ArchiveEntry } from '../../domain/archive/archiveLayout';
import type { FileSystem } from '../../services/storage';

/** `bytes` is the size on disk: the size in the central directory can be false. */
export async function locateExtractedFile(
  fileSystem: FileSystem,
  directoryUri: string,
  entry: ArchiveEntry,
): Promise<{ uri: string; bytes: number }> {
  for (const segments of listExtractedPaths(entry)) {
    const uri = [directoryUri, ...segments.map(encodeURIComponent)].join('/');
    const bytes = await fileSystem.getFileSize(uri);
    if (bytes !== null) return { uri, bytes };
  }
  // The zip library skips an entry that is a symbolic link.
  throw new ArchiveError('missingFile', `${entry.path} was not extracted`);
}
