import type { PdfRenderer } from '../../src/services/capture';
import { layOutLines, readFakePdf, scaleToLongEdge, writeFakeJpeg } from './fakeFiles';
import type { FakeFileSystem } from './fileSystem';

export function createFakePdfRenderer(fileSystem: FakeFileSystem): PdfRenderer {
  function readPage(uri: string, pageIndex: number) {
    const { pages, isLocked, hasTextLayer } = readFakePdf(fileSystem, uri);
    if (isLocked) throw new Error(`The PDF is locked: ${uri}`);
    const page = pages[pageIndex];
    if (!page) throw new Error(`pageIndex ${pageIndex} is out of range: ${uri}`);
    return { page, hasTextLayer };
  }

  return {
    async inspectPdf(uri) {
      try {
        const { pages, isLocked } = readFakePdf(fileSystem, uri);
        return isLocked ? { status: 'locked' } : { status: 'readable', pageCount: pages.length };
      } catch {
        return { status: 'unreadable' };
      }
    },
    async renderPage(uri, pageIndex, longEdge) {
      const { page } = readPage(uri, pageIndex);
      return writeFakeJpeg(fileSystem, { ...page, ...scaleToLongEdge(page, longEdge) });
    },
    async extractText(uri, pageIndex) {
      const { page, hasTextLayer } = readPage(uri, pageIndex);
      return hasTextLayer ? layOutLines(page.lines) : [];
    },
  };
}
