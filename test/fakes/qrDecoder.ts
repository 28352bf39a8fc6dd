import type { QrDecoder } from '../../src/services/capture';
import { readFakeImage } from './fakeFiles';
import type { FakeFileSystem } from './fileSystem';

export function createFakeQrDecoder(fileSystem: FakeFileSystem): QrDecoder {
  return { decodeQrCodes: async (uri) => readFakeImage(fileSystem, uri).qrPayloads };
}
