import { ImageManipulator } from 'expo-image-manipulator';

import { ImagePixels } from '../../modules/image-pixels';
import { imageProcessor } from './imageProcessor';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const imagePixels = {
    writeJpeg: jest.fn(),
    readGrayscale: jest.fn(),
    correctPerspective: jest.fn(),
  };
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'ImagePixels' ? imagePixels : expo.requireNativeModule(name),
  };
});

const URI = 'file:///mock/cache/photo';
const OPTIONS = { maxEdge: 2000, quality: 0.7 };

/** Like the library: applies the EXIF orientation, then shrinks the image to fit the limits. */
function mockSourceImage(storedWidth, storedHeight, exifOrientation = 1) {
  const [width, height] =
    exifOrientation >= 5 ? [storedHeight, storedWidth] : [storedWidth, storedHeight];
  const image = { width, height, release: jest.fn() };
  const context = {
    rotate(degrees) {
      if (degrees % 180 !== 0) [image.width, image.height] = [image.height, image.width];
    },
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockImplementation(
    (_uri, { maxWidth = width, maxHeight = height } = {}) => {
      const scale = Math.min(1, maxWidth / width, maxHeight / height);
      Object.assign(image, {
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      });
      return context;
    },
  );
  return { image, context };
}

describe('convertToJpeg', () => {
  test('4032×3024 with EXIF orientation 6 becomes upright at 1500×2000', async () => {
    mockSourceImage(4032, 3024, 6);
    expect(await imageProcessor.convertToJpeg(URI, OPTIONS)).toMatchObject({
      width: 1500,
      height: 2000,
    });
  });

  test('does not enlarge a small image', async () => {
    mockSourceImage(800, 600);
    expect(await imageProcessor.convertToJpeg(URI, OPTIONS)).toMatchObject({
      width: 800,
      height: 600,
    });
  });

  test('a rotation by 90 degrees swaps the edges', async () => {
    mockSourceImage(800, 600);
    const file = await imageProcessor.convertToJpeg(URI, { ...OPTIONS, rotationDegrees: 90 });
    expect(file).toMatchObject({ width: 600, height: 800 });
  });

  test('writes the returned file at the given quality', async () => {
    const { image } = mockSourceImage(800, 600);
    const { uri } = await imageProcessor.convertToJpeg(URI, OPTIONS);
    expect(ImagePixels.writeJpeg).toHaveBeenLastCalledWith(image, 0.7, uri);
  });

  test('releases the pixels when writing fails', async () => {
    const { image } = mockSourceImage(800, 600);
    ImagePixels.writeJpeg.mockRejectedValueOnce(new Error('No space left'));

    await expect(imageProcessor.convertToJpeg(URI, OPTIONS)).rejects.toThrow('No space left');
    expect(image.release).toHaveBeenCalled();
  });

  test('releases the context when decoding fails', async () => {
    const { context } = mockSourceImage(800, 600);
    context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

    await expect(imageProcessor.convertToJpeg(URI, OPTIONS)).rejects.toThrow('Loading bitmap');
    expect(context.release).toHaveBeenCalled();
  });
});

test('readGrayscale returns the pixels of a reduced copy', async () => {
  const pixels = new Uint8Array(30 * 40);
  mockSourceImage(1500, 2000);
  ImagePixels.readGrayscale.mockResolvedValue(pixels);

  expect(await imageProcessor.readGrayscale(URI, 40)).toEqual({ width: 30, height: 40, pixels });
});

describe('correctPerspective', () => {
  const corners = {
    topLeft: { x: 0.1, y: 0.1 },
    topRight: { x: 0.9, y: 0.2 },
    bottomRight: { x: 1, y: 1 },
    bottomLeft: { x: 0, y: 0.8 },
  };

  test('passes the corners in pixels, clockwise from the top left', async () => {
    mockSourceImage(1000, 2000);
    await imageProcessor.correctPerspective(URI, corners, { width: 900, height: 1500 });
    expect(ImagePixels.correctPerspective.mock.lastCall[1]).toEqual([
      100, 200, 900, 400, 1000, 2000, 0, 1600,
    ]);
  });

  test('rounds the output size to whole pixels', async () => {
    mockSourceImage(1000, 2000);
    const file = await imageProcessor.correctPerspective(URI, corners, {
      width: 899.6,
      height: 1500.2,
    });
    expect(file).toMatchObject({ width: 900, height: 1500 });
  });
});
