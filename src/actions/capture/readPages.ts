import type { PageContent } from '../../analysis/types';
import { isPdf, type Page } from '../../domain/attachments';
import type { TextBlock } from '../../domain/geometry';
import type { ImageFile } from '../../services/capture';
import type { ActionContext } from '../ActionContext';
import { deleteTemporaryFiles } from '../files/staging';
import type { DraftFile } from './draftFiles';

/** The densest QR-bill needs about this many pixels along an A4 page. */
const PDF_RENDER_EDGE = 3000;

/** A shorter text layer is a stamp or page number on a scanned page. */
const MIN_TEXT_LAYER_LENGTH = 80;

interface ReadOptions {
  signal: AbortSignal;
  onPageStart: (step: 'decoding' | 'recognizing', pageIndex: number) => void;
  /** Called as results arrive, so that the caller has them even if it stops waiting. */
  onPageContent: (pageIndex: number, content: Partial<PageContent>) => void;
}

/** A failure on one page leaves that result out, and the other pages are still read. */
function logFailure(error: unknown): null {
  console.warn(error);
  return null;
}

async function renderPdfPage(
  { services }: ActionContext,
  { file, pageIndex }: Page,
): Promise<ImageFile | null> {
  if (!isPdf(file) || file.pageCount === 0) return null;
  return services.pdfRenderer.renderPage(file.uri, pageIndex, PDF_RENDER_EDGE).catch(logFailure);
}

async function readTextLayer(
  { services }: ActionContext,
  { file, pageIndex }: Page,
): Promise<TextBlock[]> {
  if (!isPdf(file)) return [];
  return (await services.pdfRenderer.extractText(file.uri, pageIndex).catch(logFailure)) ?? [];
}

async function readText(
  context: ActionContext,
  page: Page,
  imageUri: string | undefined,
): Promise<TextBlock[]> {
  if (page.file.pageCount === 0) return [];
  const { textRecognizer } = context.services;
  const layer = await readTextLayer(context, page);
  const layerLength = layer.reduce((length, { text }) => length + text.length, 0);
  if (layerLength >= MIN_TEXT_LAYER_LENGTH || imageUri === undefined) return layer;

  const recognized = await textRecognizer.recognizeText(imageUri).catch(logFailure);
  return recognized?.blocks.length ? recognized.blocks : layer;
}

/** Decodes the QR codes and then reads the text of `pages`, one page at a time. Never rejects. */
export async function readPages(
  context: ActionContext,
  pages: readonly Page<DraftFile>[],
  { signal, onPageStart, onPageContent }: ReadOptions,
): Promise<void> {
  const renderedUris = new Map<number, string>();

  for (const [index, page] of pages.entries()) {
    if (signal.aborted) break;
    onPageStart('decoding', index);
    const rendered = await renderPdfPage(context, page);
    if (rendered) {
      renderedUris.set(index, rendered.uri);
      onPageContent(index, { width: rendered.width, height: rendered.height });
    }
    // A photo is decoded before downsizing.
    const image = rendered ?? page.file.crop?.original;
    const qrPayloads =
      image && (await context.services.qrDecoder.decodeQrCodes(image.uri).catch(logFailure));
    if (qrPayloads) onPageContent(index, { qrPayloads });
  }

  for (const [index, page] of pages.entries()) {
    if (signal.aborted) break;
    onPageStart('recognizing', index);
    // A photo is read after cropping, so that the boxes match the page that Review shows.
    const imageUri = isPdf(page.file) ? renderedUris.get(index) : page.file.uri;
    onPageContent(index, { blocks: await readText(context, page, imageUri) });
  }

  await deleteTemporaryFiles(context, [...renderedUris.values()]);
}
