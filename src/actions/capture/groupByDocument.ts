import { MAX_PAGE_COUNT } from '../../domain/attachments';
import type { PickedFile } from '../../services/capture';
import type { FileSystem } from '../../services/storage';
import { detectFileFormat } from '../files/detectFileFormat';

/**
 * Each PDF is a document of its own, and photos are the pages of one. Too many files stay one
 * group, which `prepareFiles` refuses.
 */
export async function groupByDocument(
  fileSystem: FileSystem,
  files: PickedFile[],
): Promise<PickedFile[][]> {
  if (files.length === 1 || files.length > MAX_PAGE_COUNT) return [files];
  const formats = await Promise.all(files.map(({ uri }) => detectFileFormat(fileSystem, uri)));
  const pdfGroups = files.filter((_, index) => formats[index] === 'pdf').map((file) => [file]);
  const photos = files.filter((_, index) => formats[index] !== 'pdf');
  return photos.length > 0 ? [...pdfGroups, photos] : pdfGroups;
}
