import type { ActionContext } from '../ActionContext';
import { createTemporaryDirectory } from '../files/staging';

const MAX_BASE_NAME_LENGTH = 60;

/** Reduces user text to characters that are valid in a file name on every system. */
export function createFileName(title: string, extension: string): string {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}_-]+/gu) ?? ['document'];
  return `${[...words.join(' ')].slice(0, MAX_BASE_NAME_LENGTH).join('').trim()}.${extension}`;
}

/** The URI for a new temporary file, named after `title` for the app that receives it. */
export async function createNamedFileUri(
  context: ActionContext,
  title: string,
  extension: string,
): Promise<string> {
  const directoryUri = await createTemporaryDirectory(context);
  return `${directoryUri}/${encodeURIComponent(createFileName(title, extension))}`;
}
