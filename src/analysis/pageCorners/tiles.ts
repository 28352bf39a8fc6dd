import type { GrayscaleImage } from '../../domain/geometry';
import { containsPoint, type Quadrilateral, type Vector } from './plane';

/** A square of the image; `x` and `y` are its center. Measurements are in gray levels. */
export interface Tile extends Vector {
  brightness: number;
  /** The gradient in the direction where it is weakest: near 0 for a straight edge or line. */
  minGradient: number;
  /** The gradient in the direction where it is strongest: near 0 for blank paper. */
  maxGradient: number;
}

/** About the line height of 10-point text on a page that fills the image. */
export const TILE_SIZE = 6;

/** In pixels: more than half the width of a stroke in a heading. */
const STROKE_RADIUS = 3;

export function measureTilesOutside(image: GrayscaleImage, outline: Quadrilateral): Tile[] {
  const tiles: Tile[] = [];
  for (let top = 1; top + TILE_SIZE < image.height; top += TILE_SIZE) {
    for (let left = 1; left + TILE_SIZE < image.width; left += TILE_SIZE) {
      const center = { x: left + TILE_SIZE / 2, y: top + TILE_SIZE / 2 };
      if (!containsPoint(outline, center)) tiles.push(measureTile(image, left, top));
    }
  }
  return tiles;
}

/** The two gradients are the square roots of the eigenvalues of the structure tensor. */
function measureTile({ width, pixels }: GrayscaleImage, left: number, top: number): Tile {
  let sum = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let y = top; y < top + TILE_SIZE; y++) {
    const rowEnd = y * width + left + TILE_SIZE;
    for (let index = rowEnd - TILE_SIZE; index < rowEnd; index++) {
      const gradientX = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
      const gradientY = (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
      sum += pixels[index] ?? 0;
      sumXX += gradientX * gradientX;
      sumXY += gradientX * gradientY;
      sumYY += gradientY * gradientY;
    }
  }
  const eigenvalueGap = Math.hypot(sumXX - sumYY, 2 * sumXY);
  return {
    x: left + TILE_SIZE / 2,
    y: top + TILE_SIZE / 2,
    brightness: sum / TILE_SIZE ** 2,
    minGradient: Math.sqrt(Math.max(0, sumXX + sumYY - eigenvalueGap) / 2) / TILE_SIZE,
    maxGradient: Math.sqrt((sumXX + sumYY + eigenvalueGap) / 2) / TILE_SIZE,
  };
}

/**
 * The RMS amount by which the pixels of `tile` are darker or lighter than both sides of them:
 * near 0 for the edge or corner of an object. `stride` is 1 along rows, or the width along columns.
 */
export function measureStrokeContrast(
  { width, pixels }: GrayscaleImage,
  tile: Tile,
  stride: number,
): number {
  const offset = STROKE_RADIUS * stride;
  // At the left and right borders of the image, `offset` would wrap around to another row.
  const left = Math.max(tile.x - TILE_SIZE / 2, STROKE_RADIUS);
  const right = Math.min(tile.x + TILE_SIZE / 2, width - STROKE_RADIUS);
  let sum = 0;
  for (let y = tile.y - TILE_SIZE / 2; y < tile.y + TILE_SIZE / 2; y++) {
    const rowEnd = y * width + right;
    for (let index = y * width + left; index < rowEnd; index++) {
      const center = pixels[index] ?? 0;
      const before = (pixels[index - offset] ?? center) - center;
      const after = (pixels[index + offset] ?? center) - center;
      if (before * after > 0) sum += Math.min(before * before, after * after);
    }
  }
  return Math.sqrt(sum) / TILE_SIZE;
}
