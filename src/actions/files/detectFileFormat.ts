import type { FileSystem } from '../../services/storage';

type FileFormat = 'image' | 'pdf' | 'zip';

/** PDF readers accept a header anywhere in the first 1,024 bytes. */
const HEADER_BYTES = 1024;

const SIGNATURES: [FileFormat, RegExp][] = [
  ['zip', /^PK/],
  ['image', /^(\xff\xd8\xff|\x89PNG|.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)|RIFF.{4}WEBP)/s],
  ['pdf', /%PDF-/],
];

/** Goes by content, because mail apps hand over files with a wrong or missing name and type. */
export async function detectFileFormat(
  fileSystem: FileSystem,
  uri: string,
): Promise<FileFormat | null> {
  const header = String.fromCharCode(...(await fileSystem.readHeader(uri, HEADER_BYTES)));
  return SIGNATURES.find(([, signature]) => signature.test(header))?.[0] ?? null;
}
