import type { Vector } from '../../src/analysis/pageCorners/plane';
import type { GrayscaleImage, Size } from '../../src/domain/geometry';

interface Rectangle extends Vector, Size {
  level: number;
}

export const WIDTH = 300;
export const HEIGHT = 400;

/** Draws `rectangles` in order on a uniform background. */
export function createImage(backgroundLevel: number, rectangles: Rectangle[]): GrayscaleImage {
  const pixels = new Uint8Array(WIDTH * HEIGHT).fill(backgroundLevel);
  for (const { x, y, width, height, level } of rectangles) {
    for (let row = y; row < y + height; row++) {
      pixels.fill(level, row * WIDTH + x, row * WIDTH + x + width);
    }
  }
  return { width: WIDTH, height: HEIGHT, pixels };
}

export function createWord(x: number, y: number, level: number): Rectangle[] {
  return [0, 4, 9, 13, 18, 22].map((offset) => ({ x: x + offset, y, width: 2, height: 3, level }));
}
