import type { GrayscaleImage } from '../../domain/geometry';
import { getSides, type Quadrilateral } from './plane';

const TILE_SIZE = 8;
const MIN_PRINT_DETAIL = 6;

export function hasPrintOutside(image: GrayscaleImage, outline: Quadrilateral): boolean {
  const { width, height, pixels } = image;
  const spans = Array.from({ length: height }, (_, y) => getRowSpan(outline, y + 0.5));
  let printTileCount = 0;
  for (let top = 1; top + TILE_SIZE < height; top += TILE_SIZE) {
    for (let left = 1; left + TILE_SIZE < width; left += TILE_SIZE) {
      let xx = 0;
      let xy = 0;
      let yy = 0;
      for (let y = top; y < top + TILE_SIZE; y++) {
        const { start, end } = spans[y] ?? { start: 0, end: 0 };
        for (let x = left; x < left + TILE_SIZE; x++) {
          if (x + 2 > start && x - 1 < end) continue;
          const index = y * width + x;
          const gradientX = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
          const gradientY = (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
          xx += gradientX * gradientX;
          xy += gradientX * gradientY;
          yy += gradientY * gradientY;
        }
      }
      const detail = Math.sqrt((xx + yy - Math.hypot(xx - yy, 2 * xy)) / 2) / TILE_SIZE;
      if (detail > MIN_PRINT_DETAIL) printTileCount++;
    }
  }
  return printTileCount > 2;
}

function getRowSpan(outline: Quadrilateral, y: number): { start: number; end: number } {
  const crossings = getSides(outline)
    .filter(([start, end]) => start.y <= y !== end.y <= y)
    .map(([start, end]) => start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y));
  return { start: Math.min(...crossings), end: Math.max(...crossings) };
}
