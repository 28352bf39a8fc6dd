import { Mutex } from 'async-mutex';

import { isPdf, type Page } from '../../domain/attachments';
import type { ImageFile } from '../../services/capture';
import type { ActionContext } from '../ActionContext';
import { getPageCacheUri } from './fileLocations';

const LONG_EDGES = { thumbnail: 400, full: 2000 };
const THUMBNAIL_QUALITY = 0.7;

export type PageImageSize = keyof typeof LONG_EDGES;

/** Keeps one decoded page in memory at a time, however many thumbnails a screen asks for. */
const renderMutex = new Mutex();

function renderImage(
  { services }: ActionContext,
  { file, pageIndex }: Page,
  size: PageImageSize,
): Promise<ImageFile> {
  if (isPdf(file)) return services.pdfRenderer.renderPage(file.uri, pageIndex, LONG_EDGES[size]);
  return services.imageProcessor.convertToJpeg(file.uri, {
    maxEdge: LONG_EDGES[size],
    quality: THUMBNAIL_QUALITY,
  });
}

/** The URI of an image of `page`. Thumbnails and PDF pages are rendered once, into the cache. */
export async function getPageImageUri(
  context: ActionContext,
  page: Page,
  size: PageImageSize,
): Promise<string> {
  // Up to Android 8.1, one failed attempt to open a PDF makes all later ones fail too.
  if (page.file.pageCount === 0) throw new Error(`${page.file.localUri} has pageCount 0`);
  if (size === 'full' && !isPdf(page.file)) return page.file.uri;

  const { fileSystem } = context.services;
  const directoryUri = getPageCacheUri(fileSystem, page.file.localUri);
  const cachedUri = `${directoryUri}/${page.pageIndex}-${size}.jpg`;
  await renderMutex.runExclusive(async () => {
    if ((await fileSystem.getFileSize(cachedUri)) !== null) return;
    const image = await renderImage(context, page, size);
    await fileSystem.createDirectory(directoryUri);
    await fileSystem.moveFile(image.uri, cachedUri);
  });
  return cachedUri;
}
