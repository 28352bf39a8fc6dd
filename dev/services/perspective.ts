import { clamp } from 'es-toolkit/math/clamp';

import type { Corners, Point, Size } from '../../src/domain/geometry';

const CHANNEL_COUNT = 4;

/**
 * Maps the unit square onto `corners`. The coefficients are named as in Heckbert, "Fundamentals of
 * Texture Mapping and Image Warping" (1989), section 2.2.3.
 */
function createProjection(corners: Corners): (u: number, v: number) => Point {
  const { topLeft, topRight, bottomRight, bottomLeft } = corners;
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skew = { x: topLeft.x - topRight.x - bottom.x, y: topLeft.y - topRight.y - bottom.y };
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const g = (skew.x * bottom.y - bottom.x * skew.y) / determinant;
  const h = (right.x * skew.y - skew.x * right.y) / determinant;
  const a = topRight.x * (1 + g) - topLeft.x;
  const b = bottomLeft.x * (1 + h) - topLeft.x;
  const d = topRight.y * (1 + g) - topLeft.y;
  const e = bottomLeft.y * (1 + h) - topLeft.y;
  return (u, v) => {
    const w = g * u + h * v + 1;
    return { x: (a * u + b * v + topLeft.x) / w, y: (d * u + e * v + topLeft.y) / w };
  };
}

function interpolateValues(start = 0, end = 0, fraction = 0): number {
  return start + (end - start) * fraction;
}

/** Resamples the quadrilateral `corners` of `source` bilinearly. A canvas has only affine transforms. */
export function warpPerspective(source: ImageData, corners: Corners, outputSize: Size): ImageData {
  const projectPoint = createProjection(corners);
  const { data: sourcePixels, width: sourceWidth, height: sourceHeight } = source;
  const output = new ImageData(outputSize.width, outputSize.height);
  const { data: outputPixels, width, height } = output;

  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex += 1) {
    const column = pixelIndex % width;
    const row = Math.floor(pixelIndex / width);
    const point = projectPoint((column + 0.5) / width, (row + 0.5) / height);
    const x = clamp(point.x * sourceWidth - 0.5, 0, sourceWidth - 1);
    const y = clamp(point.y * sourceHeight - 0.5, 0, sourceHeight - 1);
    const left = Math.floor(x);
    const top = Math.floor(y);
    for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
      const upper = (top * sourceWidth + left) * CHANNEL_COUNT + channel;
      const lower = upper + sourceWidth * CHANNEL_COUNT;
      outputPixels[pixelIndex * CHANNEL_COUNT + channel] = interpolateValues(
        interpolateValues(sourcePixels[upper], sourcePixels[upper + CHANNEL_COUNT], x - left),
        interpolateValues(sourcePixels[lower], sourcePixels[lower + CHANNEL_COUNT], x - left),
        y - top,
      );
    }
  }
  return output;
}
