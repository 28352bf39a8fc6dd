import { groupBy } from 'es-toolkit/array/groupBy';
import { meanBy } from 'es-toolkit/math/meanBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Size } from '../../domain/geometry';
import type { EdgePoint } from './findEdgePoints';
import { createLine, getCrossProduct, getSignedDistance, type Line } from './plane';

/** A straight edge whose normal points to its brighter side. */
export interface EdgeLine extends Line {
  points: EdgePoint[];
}

/** `points` holds every edge point with the direction of the line, at any distance from it. */
interface Peak extends EdgeLine {
  votes: number;
}

const ANGLE_STEP = 2;
const ANGLE_BIN_COUNT = 360 / ANGLE_STEP;

/** How many bins the direction of a point may differ from its line's. */
const ANGLE_BIN_TOLERANCE = 7;

/** In pixels. Paper that was folded does not lie flat, so its edges are not quite straight. */
const DISTANCE_TOLERANCE = 2;

const MIN_VOTES = 30;
const MAX_PEAK_COUNT = 300;
const MAX_LINE_COUNT = 32;

/** A Hough transform in which each point votes only for lines of about its own direction. */
export function findLines(points: EdgePoint[], size: Size): EdgeLine[] {
  const maxOffset = Math.ceil(Math.hypot(size.width, size.height));
  const pointsByBin = groupBy(points, ({ angle }) => Math.floor(angle / ANGLE_STEP));
  const peaks = range(ANGLE_BIN_COUNT).flatMap((bin) => {
    const voters = range(bin - ANGLE_BIN_TOLERANCE, bin + ANGLE_BIN_TOLERANCE).flatMap(
      (neighbor) => pointsByBin[(neighbor + ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT] ?? [],
    );
    return findPeaks(voters, (bin * ANGLE_STEP * Math.PI) / 180, maxOffset);
  });
  return selectDistinctLines(peaks.sort((a, b) => b.votes - a.votes).slice(0, MAX_PEAK_COUNT));
}

function findPeaks(points: EdgePoint[], normalAngle: number, maxOffset: number): Peak[] {
  const { normal } = createLine(normalAngle, 0);
  const histogram = new Float32Array(2 * maxOffset + 2);
  for (const { x, y, contrast } of points) {
    const index = Math.floor(normal.x * x + normal.y * y) + maxOffset;
    const weight = Math.sqrt(contrast);
    histogram[index] = (histogram[index] ?? 0) + weight;
    histogram[index + 1] = (histogram[index + 1] ?? 0) + weight;
  }
  const peaks: Peak[] = [];
  for (let index = 0; index < histogram.length; index++) {
    const votes = histogram[index] ?? 0;
    if (votes < MIN_VOTES) continue;
    if (votes < (histogram[index - 1] ?? 0) || votes <= (histogram[index + 1] ?? 0)) continue;
    peaks.push({ normal, offset: index - maxOffset, points, votes });
  }
  return peaks;
}

/** One edge causes peaks at several angles. Only the first in `peaks` becomes a line. */
function selectDistinctLines(peaks: Peak[]): EdgeLine[] {
  const lines: EdgeLine[] = [];
  const usedPoints = new Set<EdgePoint>();
  for (const peak of peaks) {
    const inliers = selectInliers(peak, peak.points);
    const unusedInliers = inliers.filter((point) => !usedPoints.has(point));
    if (unusedInliers.length < Math.max(8, inliers.length / 2)) continue;
    const line = fitLine(peak, inliers);
    const points = selectInliers(line, peak.points);
    points.forEach((point) => usedPoints.add(point));
    lines.push({ ...line, points });
    if (lines.length === MAX_LINE_COUNT) break;
  }
  return lines;
}

function selectInliers(line: Line, points: EdgePoint[]): EdgePoint[] {
  return points.filter((point) => Math.abs(getSignedDistance(line, point)) <= DISTANCE_TOLERANCE);
}

/** Corrects `estimate` by a linear regression of the distances of `points` from it. */
function fitLine(estimate: Line, points: EdgePoint[]): Line {
  const center = { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
  const centerPosition = getCrossProduct(estimate.normal, center);
  const getPosition = (point: EdgePoint): number =>
    getCrossProduct(estimate.normal, point) - centerPosition;
  const slope =
    sumBy(points, (point) => getPosition(point) * getSignedDistance(estimate, point)) /
    sumBy(points, (point) => getPosition(point) ** 2);
  const line = createLine(Math.atan2(estimate.normal.y, estimate.normal.x) - Math.atan(slope), 0);
  return { normal: line.normal, offset: getSignedDistance(line, center) };
}
