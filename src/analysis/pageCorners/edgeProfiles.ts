import type { Size } from '../../domain/geometry';
import type { EdgeLine } from './findLines';
import { getCrossProduct, getPositionOnLine, intersectLines, type Line } from './plane';

/** Where along a line its edge is visible. A position is an index into the prefix sums. */
export interface EdgeProfile {
  line: Line;
  coverageSums: Uint16Array;
  weightSums: Uint16Array;
  /** The position of each line that could form a corner of the page with `line`. */
  cornerPositions: Map<Line, number>;
}

/** Perspective skews the right angles of a page. */
const MIN_CORNER_SINE = Math.sin((55 * Math.PI) / 180);

/** How many pixels a corner may lie outside the image. */
const MAX_CORNER_OVERHANG = 1.5;

/** Extra positions at both ends of a profile, so that it can be read past a corner. */
const PADDING = 10;

export function createEdgeProfiles(lines: EdgeLine[], size: Size): EdgeProfile[] {
  const origin = Math.ceil(Math.hypot(size.width, size.height)) + PADDING;
  return lines.map((line) => ({
    line,
    ...calculatePrefixSums(line, origin),
    cornerPositions: findCornerPositions(line, lines, size, origin),
  }));
}

/** The fraction of the positions between `start` and `end` at which the edge is visible. */
export function getCoverage({ coverageSums }: EdgeProfile, start: number, end: number): number {
  return ((coverageSums[end] ?? 0) - (coverageSums[start] ?? 0)) / (end - start);
}

export function getMeanWeight({ weightSums }: EdgeProfile, start: number, end: number): number {
  return ((weightSums[end] ?? 0) - (weightSums[start] ?? 0)) / (end - start);
}

function calculatePrefixSums(
  line: EdgeLine,
  origin: number,
): Pick<EdgeProfile, 'coverageSums' | 'weightSums'> {
  const weights = new Uint8Array(2 * origin);
  for (const point of line.points) {
    // The pixels of a diagonal edge are √2 apart, so each point covers two positions.
    const position = Math.floor(getPositionOnLine(line, point)) + origin;
    weights[position] = Math.max(weights[position] ?? 0, point.weight);
    weights[position + 1] = Math.max(weights[position + 1] ?? 0, point.weight);
  }
  let coverageSum = 0;
  let weightSum = 0;
  return {
    coverageSums: new Uint16Array(weights).map((weight) => (coverageSum += weight > 0 ? 1 : 0)),
    weightSums: new Uint16Array(weights).map((weight) => (weightSum += weight)),
  };
}

function findCornerPositions(
  line: Line,
  lines: Line[],
  { width, height }: Size,
  origin: number,
): Map<Line, number> {
  const positions = new Map<Line, number>();
  for (const other of lines) {
    if (Math.abs(getCrossProduct(line.normal, other.normal)) < MIN_CORNER_SINE) continue;
    const corner = intersectLines(line, other);
    const overhang = Math.max(-corner.x, -corner.y, corner.x - width, corner.y - height);
    if (overhang > MAX_CORNER_OVERHANG) continue;
    positions.set(other, Math.round(getPositionOnLine(line, corner)) + origin);
  }
  return positions;
}
