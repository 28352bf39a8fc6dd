import type { Size } from '../../src/domain/geometry';
import type { ImageProcessor } from '../../src/services/capture';
import { readFakeImage, scaleToLongEdge, writeFakeJpeg } from './fakeFiles';
import type { FakeFileSystem } from './fileSystem';

function limitSize(size: Size, maxEdge: number): Size {
  return scaleToLongEdge(size, Math.min(maxEdge, Math.max(size.width, size.height)));
}

export function createFakeImageProcessor(fileSystem: FakeFileSystem): ImageProcessor {
  return {
    async convertToJpeg(uri, { maxEdge, rotationDegrees = 0 }) {
      const page = readFakeImage(fileSystem, uri);
      const { width, height } = limitSize(page, maxEdge);
      const size =
        rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
      return writeFakeJpeg(fileSystem, { ...page, ...size });
    },
    async readGrayscale(uri, maxEdge) {
      const size = limitSize(readFakeImage(fileSystem, uri), maxEdge);
      return { ...size, pixels: new Uint8Array(size.width * size.height).fill(255) };
    },
    async correctPerspective(uri, _corners, outputSize) {
      return writeFakeJpeg(fileSystem, { ...readFakeImage(fileSystem, uri), ...outputSize });
    },
  };
}
