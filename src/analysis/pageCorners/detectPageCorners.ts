import { clamp } from 'es-toolkit/math/clamp';

import type { Corners, GrayscaleImage, Point, Size } from '../../domain/geometry';
import { halveImage, removeThinLines } from './filters';
import { findEdgePoints } from './findEdgePoints';
import { findLines } from './findLines';
import { findOutline } from './findOutline';
import { hasPrintOutside } from './hasPrintOutside';
import {
  expandQuadrilateral,
  getDirection,
  getSides,
  type Quadrilateral,
  type Vector,
} from './plane';

/** The longer edge, in pixels, of the image that the thresholds in this directory assume. */
export const DETECTION_EDGE = 400;

/** In pixels. A strip of table in the result is better than a missing strip of paper. */
const CROP_MARGIN = 1.5;

/** How many pixels a corner may lie outside the image and still be moved onto its border. */
const MAX_OVERHANG = 3;

/** Returns the corners of the one sheet of paper in `image`, or null to keep the whole image. */
export function detectPageCorners(image: GrayscaleImage): Corners | null {
  const surfaces = removeThinLines(halveImage(image));
  const lines = findLines(findEdgePoints(surfaces), surfaces);
  const halfSizeOutline = findOutline(lines, surfaces);
  if (!halfSizeOutline) return null;

  const outline = halfSizeOutline.map(({ x, y }) => ({ x: 2 * x, y: 2 * y })) as Quadrilateral;
  if (!outline.every((vertex) => isInFrame(vertex, image))) return null;
  if (hasPrintOutside(image, expandQuadrilateral(outline, 4))) return null;
  return convertToCorners(expandQuadrilateral(outline, CROP_MARGIN), image);
}

function isInFrame({ x, y }: Vector, { width, height }: Size): boolean {
  return Math.max(-x, -y, x - width, y - height) <= MAX_OVERHANG;
}

/** The top side is the one that points most nearly to the right, so the crop rotates least. */
function convertToCorners(outline: Quadrilateral, { width, height }: Size): Corners {
  const cosines = getSides(outline).map(([start, end]) => getDirection(start, end).x);
  const topIndex = cosines.indexOf(Math.max(...cosines));
  const [topLeft, topRight, bottomRight, bottomLeft] = [
    ...outline.slice(topIndex),
    ...outline.slice(0, topIndex),
  ].map(({ x, y }): Point => ({
    x: clamp(x / width, 0, 1),
    y: clamp(y / height, 0, 1),
  })) as Quadrilateral;
  return { topLeft, topRight, bottomRight, bottomLeft };
}
