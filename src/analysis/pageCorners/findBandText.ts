import { range } from 'es-toolkit/math/range';

import type { GrayscaleImage } from '../../domain/geometry';
import {
  getDirection,
  getDistance,
  getSides,
  translatePoint,
  type Quadrilateral,
  type Vector,
} from './plane';

/** A short line parallel to a side of the outline; `x` and `y` are its center. */
interface Segment extends Vector {
  /** The mean number of gray levels by which its pixels are lighter than their surroundings. */
  contrast: number;
}

/** In pixels. */
const SEGMENT_LENGTH = 16;
const SEGMENT_DISTANCES = range(4, 12);
const TEXT_RADIUS = 2;

/** In gray levels, averaged over a segment. */
const MIN_CONTRAST = 1.4;

/** How many times stronger text is than the 90th percentile of the segments. */
const TEXTURE_FACTOR = 2;

/**
 * Finds light text just outside `outline`. A narrow dark band that is printed up to the edge of
 * the paper resembles the table, and its text is too close to the outline for `findPrint`.
 */
export function findBandText(image: GrayscaleImage, outline: Quadrilateral): Vector[] {
  const segments = getSides(outline).flatMap(([start, end]) => measureSegments(image, start, end));
  const contrasts = Float32Array.from(segments, ({ contrast }) => contrast).sort();
  const textureContrast = contrasts[Math.floor(0.9 * contrasts.length)] ?? 0;
  const threshold = MIN_CONTRAST + TEXTURE_FACTOR * textureContrast;
  return segments.filter(({ contrast }) => contrast > threshold);
}

function measureSegments(image: GrayscaleImage, start: Vector, end: Vector): Segment[] {
  const direction = getDirection(start, end);
  const outwards = { x: direction.y, y: -direction.x };
  return range(Math.floor(getDistance(start, end) / SEGMENT_LENGTH)).flatMap((index) => {
    const pointOnSide = translatePoint(start, direction, (index + 0.5) * SEGMENT_LENGTH);
    return SEGMENT_DISTANCES.map((distance) =>
      measureSegment(image, translatePoint(pointOnSide, outwards, distance), direction),
    );
  });
}

function measureSegment(
  { width, pixels }: GrayscaleImage,
  { x, y }: Vector,
  direction: Vector,
): Segment {
  const offsetX = Math.round(TEXT_RADIUS * direction.x);
  const offsetY = Math.round(TEXT_RADIUS * direction.y);
  const along = offsetY * width + offsetX;
  const across = offsetX * width - offsetY;
  let sum = 0;
  for (let step = -SEGMENT_LENGTH / 2; step < SEGMENT_LENGTH / 2; step++) {
    const column = Math.floor(x + step * direction.x);
    if (column < TEXT_RADIUS || column >= width - TEXT_RADIUS) continue;
    const index = Math.floor(y + step * direction.y) * width + column;
    const center = pixels[index] ?? 0;
    // Unlike a streak of wood grain, text also varies along the segment.
    const background = Math.max(
      pixels[index - across] ?? center,
      pixels[index + across] ?? center,
      Math.min(pixels[index - along] ?? center, pixels[index + along] ?? center),
    );
    if (center > background) sum += center - background;
  }
  return { x, y, contrast: sum / SEGMENT_LENGTH };
}
