import type { Printer } from '../../src/services/system';
import { createFakePdf, readFakePdf } from './fakeFiles';
import type { FakeFileSystem } from './fileSystem';

interface FakePrinter extends Printer {
  createdPdfs: { uri: string; html: string }[];
  printedUris: string[];
}

export function createFakePrinter(fileSystem: FakeFileSystem): FakePrinter {
  const createdPdfs: FakePrinter['createdPdfs'] = [];
  const printedUris: string[] = [];
  return {
    async createPdf(html) {
      const lines = html
        .replace(/<style[\s\S]*?<\/style>/g, '')
        .split(/<[^>]*>/)
        .map((line) => line.trim())
        .filter(Boolean);
      const uri = fileSystem.writeCacheFile('print.pdf', createFakePdf([{ lines }]).bytes);
      createdPdfs.push({ uri, html });
      return uri;
    },
    async printPdf(uri) {
      // Throws unless a PDF exists at `uri`.
      readFakePdf(fileSystem, uri);
      printedUris.push(uri);
    },

    createdPdfs,
    printedUris,
  };
}
