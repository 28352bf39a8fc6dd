import { mean } from 'es-toolkit/math/mean';

import type { GrayscaleImage, Size } from '../../domain/geometry';
import { getSides, type Quadrilateral, type Vector } from './plane';
import { createCrossSections } from './segments';

/** In pixels: leaves room to search for print between the side and the border. */
const MIN_BORDER_DISTANCE = 8;

/** In pixels: how far inside and outside a side the two surfaces are sampled. */
const SURFACE_DISTANCE = 3;

/** Relative to the mean contrast across the same side. Anything lower is a gap. */
const MIN_RELATIVE_CONTRAST = 0.2;

const MAX_GAP_FRACTION = 0.1;

/** Whether a side could run through print, which a search outside `outline` would not find. */
export function hasUnreliableSide(image: GrayscaleImage, outline: Quadrilateral): boolean {
  return getSides(outline).some(
    ([start, end]) => isAtBorder(image, start, end) || hasGap(image, start, end),
  );
}

/** The page may continue past the border, and the side may be a rule of a table. */
function isAtBorder({ width, height }: Size, start: Vector, end: Vector): boolean {
  const x = (start.x + end.x) / 2;
  const y = (start.y + end.y) / 2;
  return Math.min(x, y, width - x, height - y) < MIN_BORDER_DISTANCE;
}

/** The edge of the paper separates two surfaces. A line that was fitted to text does not. */
function hasGap(image: GrayscaleImage, start: Vector, end: Vector): boolean {
  const contrasts = createCrossSections(image, start, end).map((getSegment) =>
    Math.abs(getSegment(-SURFACE_DISTANCE).brightness - getSegment(SURFACE_DISTANCE).brightness),
  );
  const minContrast = MIN_RELATIVE_CONTRAST * mean(contrasts);
  const gapCount = contrasts.filter((contrast) => contrast < minContrast).length;
  return gapCount > MAX_GAP_FRACTION * contrasts.length;
}
