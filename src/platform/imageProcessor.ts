import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import { ImagePixels } from '../../modules/image-pixels';
import type { ImageProcessor } from '../services/capture';
import { createCacheUri, INTERMEDIATE_JPEG_QUALITY } from './cacheFiles';
import { readDecodedImage } from './decodedImage';

// The limits are square so that they hold whichever way the EXIF orientation turns the image.
function decodeImage(uri: string, maxEdge: number): ImageManipulatorContext {
  return ImageManipulator.manipulate(uri, { maxWidth: maxEdge, maxHeight: maxEdge });
}

export const imageProcessor: ImageProcessor = {
  async convertToJpeg(uri, { maxEdge, quality, rotationDegrees = 0 }) {
    const context = decodeImage(uri, maxEdge);
    if (rotationDegrees !== 0) context.rotate(rotationDegrees);

    return readDecodedImage(context, async (image) => {
      const outputUri = createCacheUri('.jpg');
      // The library's saveAsync does not flatten: on Android a transparent PNG would turn black.
      await ImagePixels.writeJpeg(image, quality, outputUri);
      return { uri: outputUri, width: image.width, height: image.height };
    });
  },

  async readGrayscale(uri, maxEdge) {
    return readDecodedImage(decodeImage(uri, maxEdge), async (image) => ({
      width: image.width,
      height: image.height,
      pixels: await ImagePixels.readGrayscale(image),
    }));
  },

  async correctPerspective(uri, { topLeft, topRight, bottomRight, bottomLeft }, outputSize) {
    const width = Math.round(outputSize.width);
    const height = Math.round(outputSize.height);

    return readDecodedImage(ImageManipulator.manipulate(uri), async (image) => {
      const cornerCoordinates = [topLeft, topRight, bottomRight, bottomLeft].flatMap(({ x, y }) => [
        x * image.width,
        y * image.height,
      ]);
      const outputUri = createCacheUri('.jpg');
      await ImagePixels.correctPerspective(
        image,
        cornerCoordinates,
        width,
        height,
        INTERMEDIATE_JPEG_QUALITY,
        outputUri,
      );
      return { uri: outputUri, width, height };
    });
  },
};
