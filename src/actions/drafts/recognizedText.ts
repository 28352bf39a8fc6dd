import type { LocatedFile } from '../../domain/attachments';
import type { DraftFile } from '../capture/draftFiles';

/** A form feed separates the text of each file, so that removing a page removes its text. */
const FILE_SEPARATOR = '\f';

/** Null when no file has text. */
export function joinFileTexts(files: readonly DraftFile[]): string | null {
  const text = files.map((file) => file.text.replaceAll(FILE_SEPARATOR, '\n')).join(FILE_SEPARATOR);
  return text.trim() === '' ? null : text;
}

/** Text without separators, as another program writes it to an archive, goes to the first file. */
export function toDraftFiles(files: readonly LocatedFile[], text: string): DraftFile[] {
  const fileTexts = text.split(FILE_SEPARATOR);
  const texts = fileTexts.length === files.length ? fileTexts : [text];
  return files.map((file, index) => ({ ...file, text: texts[index] ?? '', crop: null }));
}
