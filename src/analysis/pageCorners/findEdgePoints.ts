import type { GrayscaleImage } from '../../domain/geometry';
import type { Vector } from './plane';

export interface EdgePoint extends Vector {
  /** The direction across the edge, in radians from 0 to π. */
  angle: number;
  /** The square root of the contrast, so that a long faint edge outweighs a short strong one. */
  weight: number;
}

/** Low enough for white paper on a light table, and above the noise of a downscaled photo. */
const MIN_CONTRAST = 3;

/** The sum of the weights on one side of the Sobel kernel. */
const SOBEL_GAIN = 4;

/** Bounds the running time on a textured table. */
const MAX_POINT_COUNT = 3000;

/** The strongest pixels where the Sobel gradient has a maximum across the edge. */
export function findEdgePoints(image: GrayscaleImage): EdgePoint[] {
  const { width } = image;
  const { gradientsX, gradientsY } = calculateGradients(image);
  const minSquaredMagnitude = (MIN_CONTRAST * SOBEL_GAIN) ** 2;
  const points: EdgePoint[] = [];
  for (let index = 0; index < gradientsX.length; index++) {
    const gradientX = gradientsX[index] ?? 0;
    const gradientY = gradientsY[index] ?? 0;
    const squaredMagnitude = gradientX * gradientX + gradientY * gradientY;
    if (squaredMagnitude < minSquaredMagnitude) continue;
    const isEdge =
      gradientX * gradientX > gradientY * gradientY
        ? isExtremum(gradientsX, index, 1)
        : isExtremum(gradientsY, index, width);
    if (!isEdge) continue;
    points.push({
      x: (index % width) + 0.5,
      y: Math.floor(index / width) + 0.5,
      angle: (Math.atan2(gradientY, gradientX) + Math.PI) % Math.PI,
      weight: Math.round(Math.sqrt(Math.sqrt(squaredMagnitude) / SOBEL_GAIN)),
    });
  }
  return points.sort((a, b) => b.weight - a.weight).slice(0, MAX_POINT_COUNT);
}

function calculateGradients({ width, height, pixels }: GrayscaleImage): {
  gradientsX: Int16Array;
  gradientsY: Int16Array;
} {
  const gradientsX = new Int16Array(pixels.length);
  const gradientsY = new Int16Array(pixels.length);
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const index = y * width + x;
      const above = index - width;
      const below = index + width;
      const horizontal = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
      const vertical = (pixels[below] ?? 0) - (pixels[above] ?? 0);
      const diagonal = (pixels[below + 1] ?? 0) - (pixels[above - 1] ?? 0);
      const antidiagonal = (pixels[above + 1] ?? 0) - (pixels[below - 1] ?? 0);
      gradientsX[index] = 2 * horizontal + diagonal + antidiagonal;
      gradientsY[index] = 2 * vertical + diagonal - antidiagonal;
    }
  }
  return {
    gradientsX: subtractShading(gradientsX, width),
    gradientsY: subtractShading(gradientsY, width),
  };
}

/**
 * The gradient of a soft shadow hides a faint edge that crosses it. Unlike that of an edge, it is
 * present on every side of a pixel, so the part common to three surrounding samples is subtracted.
 */
function subtractShading(gradients: Int16Array, width: number): Int16Array {
  // The samples form a triangle that is wider than a sharp edge in every direction.
  const aboveOffset = 3 * width;
  const belowLeftOffset = width - 2;
  const belowRightOffset = width + 2;
  const result = gradients.slice();
  for (let index = aboveOffset; index < gradients.length - belowRightOffset; index++) {
    const above = gradients[index - aboveOffset] ?? 0;
    const belowLeft = gradients[index + belowLeftOffset] ?? 0;
    const belowRight = gradients[index + belowRightOffset] ?? 0;
    if (above * belowLeft <= 0 || above * belowRight <= 0) continue;
    const shading =
      above > 0 ? Math.min(above, belowLeft, belowRight) : Math.max(above, belowLeft, belowRight);
    result[index] = (gradients[index] ?? 0) - shading;
  }
  return result;
}

function isExtremum(gradients: Int16Array, index: number, stride: number): boolean {
  const value = gradients[index] ?? 0;
  const previous = gradients[index - stride] ?? 0;
  const next = gradients[index + stride] ?? 0;
  return value > 0 ? value >= previous && value > next : value <= previous && value < next;
}
