import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Size } from '../../domain/geometry';
import type { EdgeLine } from './findLines';
import { getArea, getCrossProduct, intersectLines, type Quadrilateral } from './plane';

interface Side {
  line: EdgeLine;
  start: number;
  end: number;
}

const MIN_CORNER_SINE = Math.sin(Math.PI / 3);
const MIN_SIDE_COVERAGE = 0.7;
const MIN_AREA_FRACTION = 0.08;
const OVERSHOOT_START = 2;
const OVERSHOOT_END = 8;

export function findOutline(lines: EdgeLine[], size: Size): Quadrilateral | null {
  const getNext = (line: EdgeLine): EdgeLine[] =>
    lines.filter((next) => getCrossProduct(line.normal, next.normal) > MIN_CORNER_SINE);
  const candidates: { sides: Side[]; vertices: Quadrilateral }[] = [];
  for (const a of lines)
    for (const b of getNext(a))
      for (const c of getNext(b)) {
        if (!isCovered(createSide(a, b, c))) continue;
        for (const d of getNext(c)) {
          if (getCrossProduct(d.normal, a.normal) <= MIN_CORNER_SINE) continue;
          const sides = [
            createSide(d, a, b),
            createSide(a, b, c),
            createSide(b, c, d),
            createSide(c, d, a),
          ];
          if (!sides.every(isCovered)) continue;
          const vertices: Quadrilateral = [
            intersectLines(d, a),
            intersectLines(a, b),
            intersectLines(b, c),
            intersectLines(c, d),
          ];
          if (getArea(vertices) >= MIN_AREA_FRACTION * size.width * size.height)
            candidates.push({ sides, vertices });
        }
      }
  const best = maxBy(candidates, ({ sides }) =>
    sumBy(sides, (side) => (side.end - side.start) * (getCoverage(side) - 0.6)),
  );
  if (!best || best.sides.filter(continuesPastCorner).length >= 2) return null;
  return best.vertices;
}

function createSide(previous: EdgeLine, line: EdgeLine, next: EdgeLine): Side {
  return {
    line,
    start: getCrossProduct(intersectLines(previous, line), line.normal),
    end: getCrossProduct(intersectLines(line, next), line.normal),
  };
}

function getCoverage({ line, start, end }: Side): number {
  const positions = line.points.map((point) => getCrossProduct(point, line.normal));
  const pointsPerPixel = Math.max(Math.abs(line.normal.x), Math.abs(line.normal.y));
  return Math.min(
    1,
    positions.filter((position) => position >= start && position <= end).length /
      pointsPerPixel /
      (end - start),
  );
}

function isCovered(side: Side): boolean {
  return side.end > side.start && getCoverage(side) >= MIN_SIDE_COVERAGE;
}

function continuesPastCorner({ line, start, end }: Side): boolean {
  return (
    isCovered({ line, start: start - OVERSHOOT_END, end: start - OVERSHOOT_START }) ||
    isCovered({ line, start: end + OVERSHOOT_START, end: end + OVERSHOOT_END })
  );
}
