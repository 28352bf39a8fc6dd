import { getToday, type ActionContext } from '../ActionContext';
import {
  createTemporaryDirectory,
  deleteTemporaryFiles,
  runInTemporaryDirectory,
} from '../files/staging';
import { scaleProgress, throwIfAborted, type ArchiveOptions } from './progress';
import { readArchive } from './readArchive';
import { stageExport, type ExportCounts } from './stageExport';

export interface ExportedArchive extends ExportCounts {
  /** In a temporary directory of its own, until `discardExport` or the next launch. */
  uri: string;
  fileName: string;
  bytes: number;
}

function writeArchive(
  context: ActionContext,
  archiveUri: string,
  options: ArchiveOptions,
): Promise<ExportCounts> {
  return runInTemporaryDirectory(context, async (directoryUri) => {
    const counts = await context.fileMutex.runExclusive(() =>
      stageExport(context, directoryUri, scaleProgress(options, 0, 0.8)),
    );
    throwIfAborted(options);
    options.onProgress?.(null);
    await context.services.zipArchiver.createArchive(directoryUri, archiveUri);
    return counts;
  });
}

/** Rejects with an `ArchiveError` when space is short or import would refuse the result. */
export async function exportArchive(
  context: ActionContext,
  options: ArchiveOptions = {},
): Promise<ExportedArchive> {
  const directoryUri = await createTemporaryDirectory(context);
  const fileName = `due-dates-${getToday(context)}.zip`;
  const uri = `${directoryUri}/${fileName}`;
  try {
    const counts = await writeArchive(context, uri, options);
    const { bytes } = await readArchive(context, uri, options);
    return { uri, fileName, bytes, ...counts };
  } catch (error) {
    await deleteTemporaryFiles(context, [directoryUri]);
    throw error;
  }
}

/** Never rejects. Not for a shared file: on Android its recipient reads it after the sheet closes. */
export function discardExport(context: ActionContext, { uri }: ExportedArchive): Promise<void> {
  return deleteTemporaryFiles(context, [uri.slice(0, uri.lastIndexOf('/'))]);
}
