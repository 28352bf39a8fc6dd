import { once } from 'es-toolkit/function/once';

import type { Box, Corners, Size } from '../../src/domain/geometry';
import type { QrDecoder } from '../../src/services/capture';
import { loadImage, readPixels } from './canvas';

const loadZxing = once(async () => {
  const zxing = await import('zxing-wasm/reader');
  zxing.prepareZXingModule({
    overrides: { locateFile: (fileName: string) => `/vendor/${fileName}` },
  });
  return zxing;
});

/** `corners` is in pixels. */
function calculateBounds(corners: Corners, imageSize: Size): Box {
  const points = [corners.topLeft, corners.topRight, corners.bottomRight, corners.bottomLeft];
  const xValues = points.map((point) => point.x / imageSize.width);
  const yValues = points.map((point) => point.y / imageSize.height);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** From top to bottom. */
export async function scanQrCodes(image: ImageData): Promise<{ payload: string; bounds: Box }[]> {
  const { readBarcodes } = await loadZxing();
  const results = await readBarcodes(image, { formats: ['QRCode'], textMode: 'Plain' });
  return results
    .map(({ text, position }) => ({ payload: text, bounds: calculateBounds(position, image) }))
    .sort((first, second) => first.bounds.y - second.bounds.y);
}

export const qrDecoder: QrDecoder = {
  async decodeQrCodes(uri) {
    const codes = await scanQrCodes(readPixels(await loadImage(uri)));
    return codes.map(({ payload }) => payload);
  },
};
