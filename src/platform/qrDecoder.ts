import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqWith } from 'es-toolkit/array/uniqWith';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

import { type DetectedCode, QrDetection } from '../../modules/qr-detection';
import type { Box } from '../domain/geometry';
import type { QrDecoder } from '../services/capture';
import { readDecodedImage } from './decodedImage';

/** The payment part of a QR-bill is the bottom 105 mm of an A4 page, from 0.65 of its height. */
const PAYMENT_REGION_TOP = 0.6;

// Position identifies a code, because the slips of an instalment plan can have equal payloads.
function isSamePosition(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < first.width / 2 &&
    Math.abs(first.y - second.y) < first.height / 2
  );
}

/** A dense code covers more of a cropped image, which gives the detectors a second attempt. */
async function detectInPaymentRegion(page: ImageRef): Promise<DetectedCode[]> {
  const originY = Math.floor(page.height * PAYMENT_REGION_TOP);
  const height = page.height - originY;
  const context = ImageManipulator.manipulate(page);
  context.crop({ originX: 0, originY, width: page.width, height });

  const codes = await readDecodedImage(context, (region) => QrDetection.detectQrCodes(region));
  return codes.map((code) => ({
    ...code,
    y: (originY + code.y * height) / page.height,
    height: (code.height * height) / page.height,
  }));
}

async function detectOnPage(page: ImageRef): Promise<DetectedCode[]> {
  const codes = await QrDetection.detectQrCodes(page);
  if (codes.some((code) => code.y >= PAYMENT_REGION_TOP)) return codes;
  return [...codes, ...(await detectInPaymentRegion(page))];
}

export const qrDecoder: QrDecoder = {
  async decodeQrCodes(uri) {
    const codes = await readDecodedImage(ImageManipulator.manipulate(uri), detectOnPage);
    return sortBy(uniqWith(codes, isSamePosition), ['y', 'x']).map((code) => code.payload);
  },
};
