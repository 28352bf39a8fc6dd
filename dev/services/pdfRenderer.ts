import { once } from 'es-toolkit/function/once';
import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { TextBlock } from '../../src/domain/geometry';
import type { PdfRenderer } from '../../src/services/capture';
import { createContext, writeJpeg } from './canvas';
import { readBytes } from './fileSystem';
import { joinLineFragments } from './lineFragments';

/** The part of the font size that lies above the baseline. */
const ASCENT = 0.8;

const loadPdfJs = once(async () => {
  const pdfJs = await import('pdfjs-dist');
  pdfJs.GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';
  return { getDocument: pdfJs.getDocument, worker: new pdfJs.PDFWorker() };
});

async function readPdf<Result>(
  bytes: Uint8Array,
  readResult: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const { getDocument, worker } = await loadPdfJs();
  const loadingTask = getDocument({
    data: bytes,
    worker,
    useSystemFonts: false,
    standardFontDataUrl: '/vendor/standard_fonts/',
    wasmUrl: '/vendor/wasm/',
  });
  try {
    return await readResult(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}

/** Transfers `bytes` to the worker, which leaves the array empty. */
export function renderPdfPage(
  bytes: Uint8Array,
  pageIndex: number,
  longEdge: number,
): Promise<HTMLCanvasElement> {
  return readPdf(bytes, async (pdf) => {
    const page = await pdf.getPage(pageIndex + 1);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: longEdge / Math.max(width, height) });
    const { canvas } = createContext(viewport);
    await page.render({ canvas, viewport }).promise;
    return canvas;
  });
}

async function readTextLayer(pdf: PDFDocumentProxy, pageIndex: number): Promise<TextBlock[]> {
  const page = await pdf.getPage(pageIndex + 1);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const runs = items
    .filter((item) => 'str' in item)
    .map(({ str, transform, width, height }) => {
      const [x, y] = transform.slice(4) as [number, number];
      const [left, baseline] = viewport.convertToViewportPoint(x, y) as [number, number];
      const top = baseline - height * ASCENT;
      return { text: str, left, top, right: left + width, bottom: top + height };
    });
  return joinLineFragments(runs, viewport);
}

export const pdfRenderer: PdfRenderer = {
  async inspectPdf(uri) {
    // Outside the try block: a library that fails to load does not make the file unreadable.
    await loadPdfJs();
    try {
      const pageCount = await readPdf(await readBytes(uri), async (pdf) => pdf.numPages);
      return { status: 'readable', pageCount };
    } catch (error) {
      const isLocked = error instanceof Error && error.name === 'PasswordException';
      return { status: isLocked ? 'locked' : 'unreadable' };
    }
  },
  async renderPage(uri, pageIndex, longEdge) {
    return writeJpeg(await renderPdfPage(await readBytes(uri), pageIndex, longEdge));
  },
  async extractText(uri, pageIndex) {
    return readPdf(await readBytes(uri), (pdf) => readTextLayer(pdf, pageIndex));
  },
};
