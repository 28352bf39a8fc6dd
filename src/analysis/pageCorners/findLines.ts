import { sumBy } from 'es-toolkit/math/sumBy';

import type { Size } from '../../domain/geometry';
import type { EdgePoint } from './findEdgePoints';
import { HoughAccumulator } from './HoughAccumulator';
import { createUnitVector, getPositionOnLine, getSignedDistance, type Line } from './plane';

export interface EdgeLine extends Line {
  points: EdgePoint[];
}

/** In pixels. Paper that was folded does not lie flat, so its edges are not quite straight. */
const DISTANCE_TOLERANCE = 1.75;

const MAX_LINE_COUNT = 32;

/** The straight lines through `points`, strongest first. */
export function findLines(points: EdgePoint[], size: Size): EdgeLine[] {
  const accumulator = new HoughAccumulator(points, size);
  const lines: EdgeLine[] = [];
  while (lines.length < MAX_LINE_COUNT) {
    const peak = accumulator.takePeak();
    if (!peak) break;
    const peakPoints = selectInliers(peak.line, peak.parallelPoints);
    const line = fitLine(peak.line, peakPoints);
    const linePoints = selectInliers(line, peak.parallelPoints);
    accumulator.removeVotes([...peakPoints, ...linePoints]);
    lines.push({ ...line, points: linePoints });
  }
  return lines;
}

function selectInliers(line: Line, points: EdgePoint[]): EdgePoint[] {
  return points.filter((point) => Math.abs(getSignedDistance(line, point)) <= DISTANCE_TOLERANCE);
}

/** Corrects `estimate` by a weighted linear regression of the distances of `points` from it. */
function fitLine(estimate: Line, points: EdgePoint[]): Line {
  const totalWeight = sumBy(points, ({ weight }) => weight);
  const center = {
    x: sumBy(points, ({ x, weight }) => x * weight) / totalWeight,
    y: sumBy(points, ({ y, weight }) => y * weight) / totalWeight,
  };
  const centerPosition = getPositionOnLine(estimate, center);
  let covariance = 0;
  let variance = 0;
  for (const point of points) {
    const position = getPositionOnLine(estimate, point) - centerPosition;
    covariance += point.weight * position * getSignedDistance(estimate, point);
    variance += point.weight * position * position;
  }
  const estimatedAngle = Math.atan2(estimate.normal.y, estimate.normal.x);
  const normal = createUnitVector(estimatedAngle - Math.atan2(covariance, variance));
  return { normal, offset: normal.x * center.x + normal.y * center.y };
}
