import type { Size, TextBlock } from '../../src/domain/geometry';
import type { ImageFile, PickedFile } from '../../src/services/capture';
import type { FakeFileSystem } from './fileSystem';

// A fake file is its format's real magic number followed by a JSON description of what it shows.
// The content therefore follows the file through every copy, conversion and archive.

interface PageContent extends Size {
  /** Strings are laid out from top to bottom at the left margin. */
  lines: (string | TextBlock)[];
  qrPayloads: string[];
}

interface PdfContent {
  pages: PageContent[];
  isLocked: boolean;
  /** False for a scan, whose lines only the text recognizer reads. */
  hasTextLayer: boolean;
}

export type FakePage = Partial<PageContent>;

export interface FakeFile {
  name: string;
  bytes: Uint8Array;
}

interface FileOptions {
  name?: string;
  /** Pads the file to this size. */
  byteCount?: number;
}

const MAGIC_NUMBERS = {
  jpg: '\xff\xd8\xff\xe0\0\x10JFIF\0',
  png: '\x89PNG\r\n\x1a\n',
  heic: '\0\0\0\x18ftypheic\0\0\0\0mif1heic',
  pdf: '%PDF-1.7\n',
};
type Format = keyof typeof MAGIC_NUMBERS;

const BLANK_PAGE: PageContent = { width: 2480, height: 3508, lines: [], qrPayloads: [] };

function encodeFile(format: Format, content: object, byteCount = 0): Uint8Array {
  const encoded = Buffer.concat([
    Buffer.from(MAGIC_NUMBERS[format], 'latin1'),
    Buffer.from(JSON.stringify(content)),
  ]);
  const bytes = new Uint8Array(Math.max(byteCount, encoded.length)).fill(' '.charCodeAt(0));
  bytes.set(encoded);
  return bytes;
}

function decodeFile<Content>(bytes: Uint8Array, formats: Format[]): Content {
  const buffer = Buffer.from(bytes);
  const magicNumber = formats
    .map((format) => MAGIC_NUMBERS[format])
    .find((candidate) => buffer.toString('latin1', 0, candidate.length) === candidate);
  if (!magicNumber) throw new Error(`Expected a file of format ${formats.join(', ')}`);
  return JSON.parse(buffer.toString('utf8', magicNumber.length));
}

export function createFakeImage(
  page: FakePage = {},
  options: FileOptions & { format?: Exclude<Format, 'pdf'> } = {},
): FakeFile {
  const { format = 'jpg', name = `photo.${format}`, byteCount } = options;
  return { name, bytes: encodeFile(format, { ...BLANK_PAGE, ...page }, byteCount) };
}

export function createFakePdf(
  pages: FakePage[] = [{}],
  options: FileOptions & Partial<Omit<PdfContent, 'pages'>> = {},
): FakeFile {
  const { name = 'document.pdf', byteCount, isLocked = false, hasTextLayer = true } = options;
  const content: PdfContent = {
    pages: pages.map((page) => ({ ...BLANK_PAGE, ...page })),
    isLocked,
    hasTextLayer,
  };
  return { name, bytes: encodeFile('pdf', content, byteCount) };
}

/** Has the magic number of `format`, but cannot be decoded. */
export function createDamagedFile(format: Format): FakeFile {
  return { name: `damaged.${format}`, bytes: encodeFile(format, BLANK_PAGE).slice(0, -1) };
}

export function createTextFile(name: string, text: string): FakeFile {
  return { name, bytes: new Uint8Array(Buffer.from(text)) };
}

export function readFakeImage(fileSystem: FakeFileSystem, uri: string): PageContent {
  return decodeFile(fileSystem.readBytes(uri), ['jpg', 'png', 'heic']);
}

export function readFakePdf(fileSystem: FakeFileSystem, uri: string): PdfContent {
  return decodeFile(fileSystem.readBytes(uri), ['pdf']);
}

export function writeFakeJpeg(fileSystem: FakeFileSystem, page: FakePage & Size): ImageFile {
  const { name, bytes } = createFakeImage(page);
  return { uri: fileSystem.writeCacheFile(name, bytes), width: page.width, height: page.height };
}

export function copyIntoSandbox(fileSystem: FakeFileSystem, { name, bytes }: FakeFile): PickedFile {
  return { uri: fileSystem.writeCacheFile(name, bytes), name };
}

export function scaleToLongEdge({ width, height }: Size, longEdge: number): Size {
  const scale = longEdge / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export function layOutLines(lines: PageContent['lines']): TextBlock[] {
  const lineHeight = Math.min(0.02, 0.9 / lines.length);
  return lines.map((line, lineIndex) => {
    if (typeof line !== 'string') return line;
    return {
      text: line,
      x: 0.1,
      y: 0.05 + lineIndex * lineHeight,
      width: Math.min(0.85, line.length * 0.009),
      height: lineHeight * 0.7,
    };
  });
}
