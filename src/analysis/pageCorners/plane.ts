import { sumBy } from 'es-toolkit/math/sumBy';

/** Pixel coordinates with the origin at the top left, unlike the fractions of `Point`. */
export interface Vector {
  x: number;
  y: number;
}

/** The points whose dot product with the unit vector `normal` equals `offset`. */
export interface Line {
  normal: Vector;
  offset: number;
}

/** The vertices of a convex quadrilateral in clockwise order. */
export type Quadrilateral = [Vector, Vector, Vector, Vector];

export function createUnitVector(angle: number): Vector {
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

/** Positive on the side that the normal of `line` points to. */
export function getSignedDistance({ normal, offset }: Line, point: Vector): number {
  return normal.x * point.x + normal.y * point.y - offset;
}

/** The coordinate of `point` along `line`. */
export function getPositionOnLine({ normal }: Line, point: Vector): number {
  return getCrossProduct(normal, point);
}

export function getDistance(start: Vector, end: Vector): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getCrossProduct(first: Vector, second: Vector): number {
  return first.x * second.y - first.y * second.x;
}

/** The unit vector from `start` towards `end`. */
export function getDirection(start: Vector, end: Vector): Vector {
  const length = getDistance(start, end);
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

export function translatePoint(point: Vector, direction: Vector, distance: number): Vector {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

/** `first` and `second` must not be parallel. */
export function intersectLines(first: Line, second: Line): Vector {
  const determinant = getCrossProduct(first.normal, second.normal);
  return {
    x: (first.offset * second.normal.y - second.offset * first.normal.y) / determinant,
    y: (second.offset * first.normal.x - first.offset * second.normal.x) / determinant,
  };
}

export function getSides([a, b, c, d]: Quadrilateral): [Vector, Vector][] {
  return [
    [a, b],
    [b, c],
    [c, d],
    [d, a],
  ];
}

/** Negative if the vertices are in counterclockwise order. */
export function getArea(quadrilateral: Quadrilateral): number {
  return sumBy(getSides(quadrilateral), ([start, end]) => getCrossProduct(start, end)) / 2;
}

/** Moves each vertex outwards by `distance` along both of its sides. */
export function expandQuadrilateral([a, b, c, d]: Quadrilateral, distance: number): Quadrilateral {
  function moveVertex(previous: Vector, vertex: Vector, next: Vector): Vector {
    const moved = translatePoint(vertex, getDirection(previous, vertex), distance);
    return translatePoint(moved, getDirection(next, vertex), distance);
  }
  return [moveVertex(d, a, b), moveVertex(a, b, c), moveVertex(b, c, d), moveVertex(c, d, a)];
}

export function containsPoint(quadrilateral: Quadrilateral, point: Vector): boolean {
  // Array destructuring would allocate an iterator on each of several thousand calls.
  const { 0: a, 1: b, 2: c, 3: d } = quadrilateral;
  return (
    isClockwise(a, b, point) &&
    isClockwise(b, c, point) &&
    isClockwise(c, d, point) &&
    isClockwise(d, a, point)
  );
}

function isClockwise(a: Vector, b: Vector, c: Vector): boolean {
  return (b.x - a.x) * (c.y - a.y) >= (b.y - a.y) * (c.x - a.x);
}
