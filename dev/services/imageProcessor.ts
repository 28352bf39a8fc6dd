import type { ImageProcessor } from '../../src/services/capture';
import { createContext, loadImage, readPixels, writeJpeg } from './canvas';
import { warpPerspective } from './perspective';

/** Reads the formats that the browser decodes. Chromium does not decode HEIC. */
export const imageProcessor: ImageProcessor = {
  async convertToJpeg(uri, { maxEdge, quality, rotationDegrees }) {
    const { canvas } = await loadImage(uri, maxEdge, rotationDegrees);
    return writeJpeg(canvas, quality);
  },
  async readGrayscale(uri, maxEdge) {
    const { data, width, height } = readPixels(await loadImage(uri, maxEdge));
    const pixels = new Uint8Array(width * height).map((_, pixelIndex) => {
      const [red = 0, green = 0, blue = 0] = data.subarray(pixelIndex * 4);
      // The luma weights of ITU-R BT.601.
      return Math.round(0.299 * red + 0.587 * green + 0.114 * blue);
    });
    return { width, height, pixels };
  },
  async correctPerspective(uri, corners, outputSize) {
    const source = readPixels(await loadImage(uri));
    const context = createContext(outputSize);
    context.putImageData(warpPerspective(source, corners, context.canvas), 0, 0);
    return writeJpeg(context.canvas);
  },
};
