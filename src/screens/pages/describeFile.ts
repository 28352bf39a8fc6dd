import type { TFunction } from 'i18next';

import { joinParts } from '../../components/lists/describeDocument';
import { isPdf, listPages, type AttachmentFile } from '../../domain/attachments';

/** "Page 3" for a photo, "PDF · 2 pages" for a PDF. */
export function describeFile(
  t: TFunction,
  files: readonly AttachmentFile[],
  fileIndex: number,
): string {
  const file = files[fileIndex];
  if (file && isPdf(file))
    return joinParts(
      'PDF',
      file.pageCount > 0 ? t('common.pages', { count: file.pageCount }) : null,
    );
  return t('pages.page', { page: listPages(files.slice(0, fileIndex)).length + 1 });
}
