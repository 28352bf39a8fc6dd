import {
  getCrossProduct,
  type Quadrilateral,
  type Vector,
} from '../../src/analysis/pageCorners/plane';
import type { Size } from '../../src/domain/geometry';
import type { Random } from './random';

export interface Pose {
  /** The size of the sheet's bounding box; at 1 it just fits the frame. */
  fill: number;
  maxRotationDegrees: number;
  maxTiltDegrees: number;
}

/** The corners of `sheet` through a pinhole camera, clockwise from its top left. */
export function projectSheet(sheet: Size, frame: Size, pose: Pose, random: Random): Quadrilateral {
  const getAngle = (maxDegrees: number): number =>
    (random.getNumber(-maxDegrees, maxDegrees) * Math.PI) / 180;
  const rotation = getAngle(pose.maxRotationDegrees);
  const pitch = getAngle(pose.maxTiltDegrees);
  const yaw = getAngle(pose.maxTiltDegrees / 2);
  const cameraDistance = 1.2 * Math.max(sheet.width, sheet.height);
  const points = createRectangle(-sheet.width / 2, -sheet.height / 2, sheet).map((corner) => {
    const rotated = rotateVector(corner, rotation);
    const { x: y, y: pitchDepth } = rotateVector({ x: rotated.y, y: 0 }, pitch);
    const { x, y: depth } = rotateVector({ x: rotated.x, y: pitchDepth }, yaw);
    return { x: x / (cameraDistance + depth), y: y / (cameraDistance + depth) };
  });

  const left = Math.min(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  const width = Math.max(...points.map(({ x }) => x)) - left;
  const height = Math.max(...points.map(({ y }) => y)) - top;
  const scale = pose.fill * Math.min(frame.width / width, frame.height / height);
  const marginX = (frame.width - scale * width) * random.getNumber(0.25, 0.75);
  const marginY = (frame.height - scale * height) * random.getNumber(0.25, 0.75);
  return points.map(({ x, y }) => ({
    x: marginX + (x - left) * scale,
    y: marginY + (y - top) * scale,
  })) as Quadrilateral;
}

export function createRectangle(x: number, y: number, { width, height }: Size): Quadrilateral {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** The homography from `corners` to the unit square. */
export function createUnprojection(corners: Quadrilateral): (x: number, y: number) => Vector {
  const [a, b, c, d] = corners;
  const { x: g, y: h } = solveLinearSystem(
    { x: b.x - c.x, y: b.y - c.y },
    { x: d.x - c.x, y: d.y - c.y },
    { x: a.x - b.x + c.x - d.x, y: a.y - b.y + c.y - d.y },
  );
  return (x, y) =>
    solveLinearSystem(
      { x: b.x - a.x + g * (b.x - x), y: b.y - a.y + g * (b.y - y) },
      { x: d.x - a.x + h * (d.x - x), y: d.y - a.y + h * (d.y - y) },
      { x: x - a.x, y: y - a.y },
    );
}

/** Solves x · `first` + y · `second` = `sum`. */
function solveLinearSystem(first: Vector, second: Vector, sum: Vector): Vector {
  const determinant = getCrossProduct(first, second);
  return {
    x: getCrossProduct(sum, second) / determinant,
    y: getCrossProduct(first, sum) / determinant,
  };
}

function rotateVector({ x, y }: Vector, angle: number): Vector {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}
