// pdf-lib's ES build imports tslib 1 through a wrapper whose default import Metro cannot load.
import {
  PageSizes,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  type RGB,
  rgb,
  StandardFonts,
} from 'pdf-lib/cjs';
import { encode } from 'uqr';

import type { PageElement, SamplePage } from './pageElements';

const POINTS_PER_MILLIMETRE = 72 / 25.4;

export interface SamplePdf {
  bytes: Uint8Array<ArrayBuffer>;
  pageCount: number;
  text: string;
  qrPayloads: string[];
}

interface Fonts {
  regular: PDFFont;
  bold: PDFFont;
}

function parseColor(hexColor: string): RGB {
  const parseChannel = (offset: number): number =>
    parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return rgb(parseChannel(1), parseChannel(3), parseChannel(5));
}

/** One path for all modules: separate rectangles would render with seams between them. */
function createModulePath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => {
      const darkRuns = row.map(Number).join('').matchAll(/1+/g);
      return Array.from(darkRuns, (run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`);
    })
    .join('');
}

function drawElement(page: PDFPage, fonts: Fonts, element: PageElement): void {
  const x = element.x * POINTS_PER_MILLIMETRE;
  const y = page.getHeight() - element.y * POINTS_PER_MILLIMETRE;
  switch (element.kind) {
    case 'text': {
      const { text, fontSize: size = 11, isBold, isRightAligned, color = '#16171b' } = element;
      const font = isBold ? fonts.bold : fonts.regular;
      const left = isRightAligned ? x - font.widthOfTextAtSize(text, size) : x;
      return page.drawText(text, { x: left, y, font, size, color: parseColor(color) });
    }
    case 'rectangle': {
      const width = element.width * POINTS_PER_MILLIMETRE;
      const height = element.height * POINTS_PER_MILLIMETRE;
      const color = parseColor(element.color);
      return page.drawRectangle({ x, y: y - height, width, height, color });
    }
    case 'perforation': {
      const end = {
        x: x + element.width * POINTS_PER_MILLIMETRE,
        y: y - element.height * POINTS_PER_MILLIMETRE,
      };
      return page.drawLine({ start: { x, y }, end, thickness: 0.6, dashArray: [4, 3] });
    }
    case 'qrCode': {
      const { data, size } = encode(element.payload, { ecc: 'M', border: 0 });
      const scale = (element.size * POINTS_PER_MILLIMETRE) / size;
      return page.drawSvgPath(createModulePath(data), { x, y, scale, color: rgb(0, 0, 0) });
    }
  }
}

export async function writePdf(pages: SamplePage[]): Promise<SamplePdf> {
  // Without creation dates, the same pages give the same bytes.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const fonts = {
    regular: pdf.embedStandardFont(StandardFonts.Helvetica),
    bold: pdf.embedStandardFont(StandardFonts.HelveticaBold),
  };
  for (const pageElements of pages) {
    const page = pdf.addPage(PageSizes.A4);
    for (const element of pageElements) drawElement(page, fonts, element);
  }
  const elements = pages.flat();
  return {
    bytes: new Uint8Array(await pdf.save()),
    pageCount: pages.length,
    text: elements.flatMap((element) => (element.kind === 'text' ? element.text : [])).join('\n'),
    qrPayloads: elements.flatMap((element) => (element.kind === 'qrCode' ? element.payload : [])),
  };
}
