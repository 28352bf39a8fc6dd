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

export function createLine(normalAngle: number, offset: number): Line {
  return { normal: { x: Math.cos(normalAngle), y: Math.sin(normalAngle) }, offset };
}

/** Positive on the side that the normal of `line` points to. */
export function getSignedDistance({ normal, offset }: Line, point: Vector): number {
  return normal.x * point.x + normal.y * point.y - offset;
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
