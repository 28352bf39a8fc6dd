import { clamp } from 'es-toolkit/math/clamp';

import type { Corners, GrayscaleImage, Size } from '../../domain/geometry';
import { halveImage, removeThinLines } from './filters';
import { findEdgePoints } from './findEdgePoints';
import { findLines } from './findLines';
import { findMarginText } from './findMarginText';
import { findOutlines } from './findOutlines';
import { findPrint } from './findPrint';
import { hasUnreliableSide } from './hasUnreliableSide';
import {
  containsPoint,
  expandQuadrilateral,
  getDirection,
  getSides,
  type Quadrilateral,
  type Vector,
} from './plane';
import { measureTilesOutside, TILE_SIZE, type Tile } from './tiles';

/** The longer edge, in pixels, of the image that the thresholds in this directory assume. */
export const DETECTION_EDGE = 400;

/** In pixels. A strip of table in the result is better than a missing strip of paper. */
const CROP_MARGIN = 2;

/** In pixels: how far the edge of the paper may be from the fitted outline. */
const OUTLINE_TOLERANCE = 4;

/** Cameras expose a white table darker than this; scanners and screens do not. */
const SCAN_WHITE_LEVEL = 245;

/** Outside a box on the page, a few tiles on the corners and folds of the paper resemble print. */
const MAX_FALSE_PRINT_FRACTION = 0.02;

const MAX_ATTEMPTS = 3;

/** Returns the corners of the one sheet of paper in `image`, or null to keep the whole image. */
export function detectPageCorners(image: GrayscaleImage): Corners | null {
  const outline = selectOutline(findCandidates(image), image);
  return outline && convertToCorners(expandQuadrilateral(outline, CROP_MARGIN), image);
}

/** Half the resolution is enough for the edges of a page, at a quarter of the cost. */
function findCandidates(image: GrayscaleImage): Quadrilateral[] {
  const surfaces = removeThinLines(halveImage(image));
  const lines = findLines(findEdgePoints(surfaces), surfaces);
  return findOutlines(lines, surfaces).map(
    (outline) => outline.map(({ x, y }) => ({ x: 2 * x, y: 2 * y })) as Quadrilateral,
  );
}

/** Print outside a candidate shows that it is only part of the content, so a larger one is tried. */
function selectOutline(candidates: Quadrilateral[], image: GrayscaleImage): Quadrilateral | null {
  let outline = candidates[0];
  for (let attempt = 0; outline && attempt < MAX_ATTEMPTS; attempt++) {
    const tiles = measureTilesOutside(image, expandQuadrilateral(outline, OUTLINE_TOLERANCE));
    if (isMarginOfScan(tiles)) return null;
    const print = [...findPrint(tiles, image), ...findMarginText(image, outline)];
    if (print.length === 0) return hasUnreliableSide(image, outline) ? null : outline;

    const vertices = expandQuadrilateral(outline, -2 * OUTLINE_TOLERANCE);
    outline = candidates.find(
      (candidate) =>
        countPointsOutside(candidate, vertices) === 0 &&
        countPointsOutside(candidate, print) <= MAX_FALSE_PRINT_FRACTION * print.length,
    );
  }
  return null;
}

/** A point counts unless the whole tile around it is inside `outline`. */
function countPointsOutside(outline: Quadrilateral, points: Vector[]): number {
  const interior = expandQuadrilateral(outline, -TILE_SIZE / 2);
  return points.filter((point) => !containsPoint(interior, point)).length;
}

function isMarginOfScan(tiles: Tile[]): boolean {
  const whiteTiles = tiles.filter(({ brightness }) => brightness >= SCAN_WHITE_LEVEL);
  return whiteTiles.length >= tiles.length / 2;
}

/** The top side is the one that points most nearly to the right, so the crop rotates least. */
function convertToCorners(outline: Quadrilateral, { width, height }: Size): Corners {
  const cosines = getSides(outline).map(([start, end]) => getDirection(start, end).x);
  const topIndex = cosines.indexOf(Math.max(...cosines));
  const points = outline.map(({ x, y }) => ({
    x: clamp(x / width, 0, 1),
    y: clamp(y / height, 0, 1),
  }));
  const orderedPoints = [...points.slice(topIndex), ...points.slice(0, topIndex)];
  const [topLeft, topRight, bottomRight, bottomLeft] = orderedPoints as Quadrilateral;
  return { topLeft, topRight, bottomRight, bottomLeft };
}
