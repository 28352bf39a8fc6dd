import type { Corners, Point, Size } from './geometry';

export const WHOLE_IMAGE: Corners = {
  topLeft: { x: 0, y: 0 },
  topRight: { x: 1, y: 0 },
  bottomRight: { x: 1, y: 1 },
  bottomLeft: { x: 0, y: 1 },
};

/** Clockwise. */
export const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** The smallest cross product of two adjacent edges, as a fraction of the image's area. */
const MIN_CORNER_AREA = 0.005;

/** The size that keeps the resolution of the longer one of each pair of opposite edges. */
export function calculateCroppedSize(
  { topLeft, topRight, bottomRight, bottomLeft }: Corners,
  image: Size,
): Size {
  const measureEdge = (start: Point, end: Point): number =>
    Math.round(Math.hypot((end.x - start.x) * image.width, (end.y - start.y) * image.height));
  return {
    width: Math.max(measureEdge(topLeft, topRight), measureEdge(bottomLeft, bottomRight)),
    height: Math.max(measureEdge(topLeft, bottomLeft), measureEdge(topRight, bottomRight)),
  };
}

function turnsClockwise(previous: Point, corner: Point, next: Point): boolean {
  const crossProduct =
    (corner.x - previous.x) * (next.y - corner.y) - (corner.y - previous.y) * (next.x - corner.x);
  return crossProduct > MIN_CORNER_AREA;
}

/** A perspective correction is defined for a convex quadrilateral only. */
export function isConvex({ topLeft, topRight, bottomRight, bottomLeft }: Corners): boolean {
  return (
    turnsClockwise(bottomLeft, topLeft, topRight) &&
    turnsClockwise(topLeft, topRight, bottomRight) &&
    turnsClockwise(topRight, bottomRight, bottomLeft) &&
    turnsClockwise(bottomRight, bottomLeft, topLeft)
  );
}

/** The same quadrilateral after its image is rotated clockwise by 90 degrees. */
export function rotateCorners({ topLeft, topRight, bottomRight, bottomLeft }: Corners): Corners {
  const rotatePoint = ({ x, y }: Point): Point => ({ x: 1 - y, y: x });
  return {
    topLeft: rotatePoint(bottomLeft),
    topRight: rotatePoint(topLeft),
    bottomRight: rotatePoint(topRight),
    bottomLeft: rotatePoint(bottomRight),
  };
}
