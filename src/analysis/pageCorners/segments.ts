import { memoize } from 'es-toolkit/function/memoize';
import { range } from 'es-toolkit/math/range';

import type { GrayscaleImage } from '../../domain/geometry';
import { getDirection, getDistance, translatePoint, type Vector } from './plane';

/** A short line of pixels; `x` and `y` are its center. Measurements are in gray levels. */
interface Segment extends Vector {
  brightness: number;
  /** The mean difference between pixels that are two steps apart. */
  variation: number;
}

/** Returns the segment parallel to a side at `distance` pixels outside it, or inside if negative. */
export type CrossSection = (distance: number) => Segment;

/** In pixels: about one word of 10-point text. */
const SEGMENT_LENGTH = 18;

/** Cross sections along a side of a clockwise outline. */
export function createCrossSections(
  image: GrayscaleImage,
  start: Vector,
  end: Vector,
): CrossSection[] {
  const direction = getDirection(start, end);
  const outwards = { x: direction.y, y: -direction.x };
  // Segments overlap by half, so that one of them covers most of a short word.
  const step = SEGMENT_LENGTH / 2;
  return range(step, getDistance(start, end) - step, step).map((position) => {
    const pointOnSide = translatePoint(start, direction, position);
    return memoize((distance: number) =>
      measureSegment(image, translatePoint(pointOnSide, outwards, distance), direction),
    );
  });
}

/** `direction` is a unit vector. The border of `image` is repeated outwards. */
function measureSegment(
  { width, height, pixels }: GrayscaleImage,
  { x, y }: Vector,
  direction: Vector,
): Segment {
  let levelSum = 0;
  let differenceSum = 0;
  let previousLevel = 0;
  let secondPreviousLevel = 0;
  const firstStep = -SEGMENT_LENGTH / 2;
  for (let step = firstStep; step < SEGMENT_LENGTH / 2; step++) {
    const column = clampIndex(x + step * direction.x, width);
    const row = clampIndex(y + step * direction.y, height);
    const level = pixels[row * width + column] ?? 0;
    if (step >= firstStep + 2) differenceSum += Math.abs(level - secondPreviousLevel);
    levelSum += level;
    secondPreviousLevel = previousLevel;
    previousLevel = level;
  }
  return {
    x,
    y,
    brightness: levelSum / SEGMENT_LENGTH,
    variation: differenceSum / (SEGMENT_LENGTH - 2),
  };
}

function clampIndex(coordinate: number, length: number): number {
  if (coordinate < 0) return 0;
  return coordinate < length ? Math.floor(coordinate) : length - 1;
}
