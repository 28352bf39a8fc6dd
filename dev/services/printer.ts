import type { Printer } from '../../src/services/system';
import { createContext } from './canvas';
import { writeCacheFile } from './fileSystem';
import { sharing } from './sharing';

/** A4 in CSS pixels. */
const PAGE = { width: 794, height: 1123 };
const PIXEL_RATIO = 2;

/** Lays out `html` at the page width, with scripts disabled. */
async function measureHeight(html: string): Promise<number> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin');
  frame.style.cssText = `position: fixed; visibility: hidden; width: ${PAGE.width}px; height: ${PAGE.height}px`;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  const height = frame.contentDocument?.documentElement.scrollHeight ?? PAGE.height;
  frame.remove();
  return height;
}

/** A canvas can draw HTML only as the foreign object of an SVG image. */
async function renderHtml(html: string): Promise<HTMLImageElement> {
  const { documentElement } = new DOMParser().parseFromString(html, 'text/html');
  const xhtml = new XMLSerializer().serializeToString(documentElement);
  const height = await measureHeight(html);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE.width}" height="${height}">
    <foreignObject width="100%" height="100%">${xhtml}</foreignObject>
  </svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml;charset=utf-8,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}

/** Its PDFs hold one image per page and no text layer. Printing downloads the file. */
export const printer: Printer = {
  async createPdf(html) {
    const { PDFDocument, PageSizes } = await import('pdf-lib/cjs');
    const image = await renderHtml(html);
    const pdf = await PDFDocument.create();
    for (let top = 0; top < image.height; top += PAGE.height) {
      const context = createContext({
        width: PAGE.width * PIXEL_RATIO,
        height: PAGE.height * PIXEL_RATIO,
      });
      context.scale(PIXEL_RATIO, PIXEL_RATIO);
      context.drawImage(image, 0, -top);
      const page = pdf.addPage(PageSizes.A4);
      page.drawImage(await pdf.embedJpg(context.canvas.toDataURL('image/jpeg')), page.getSize());
    }
    return writeCacheFile('print.pdf', await pdf.save());
  },
  printPdf: (uri) => sharing.shareFile(uri, 'application/pdf'),
};
