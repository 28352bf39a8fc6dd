import { meanBy } from 'es-toolkit/math/meanBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { isNotNil } from 'es-toolkit/predicate/isNotNil';

import type { Size } from '../../domain/geometry';
import { createEdgeProfiles, getCoverage, getMeanWeight, type EdgeProfile } from './edgeProfiles';
import type { EdgeLine } from './findLines';
import { getArea, getCrossProduct, intersectLines, type Quadrilateral } from './plane';

/** The part of `edge` between two corners. `start` may be greater than `end`. */
interface Side {
  edge: EdgeProfile;
  start: number;
  end: number;
  length: number;
  coverage: number;
}

/** Each side is adjacent to the next. */
type Outline = [Side, Side, Side, Side];

/** Perspective makes opposite sides converge. */
const MAX_CONVERGENCE_SINE = Math.sin((36 * Math.PI) / 180);

const MIN_SIDE_LENGTH = 15;
const MIN_SIDE_COVERAGE = 0.7;
const MIN_OUTLINE_COVERAGE = 0.85;

/** Of the image. A long receipt at an angle covers little of it. */
const MIN_AREA_FRACTION = 0.06;

/** How strong two opposite sides may be past their corners, relative to between them. */
const MAX_CONTINUATION = 0.35;

/** The quadrilaterals of `lines` that could be the outline of a page, most likely first. */
export function findOutlines(lines: EdgeLine[], size: Size): Quadrilateral[] {
  const edges = createEdgeProfiles(lines, size);
  return edges
    .flatMap((edge, index) => findOutlinesWithEdge(edge, edges.slice(index + 1)))
    .map((outline) => ({ outline, ...measureOutline(outline) }))
    .filter(({ coverage }) => coverage >= MIN_OUTLINE_COVERAGE)
    .sort((a, b) => b.score - a.score)
    .map(({ outline }) => getVertices(outline))
    .filter((vertices) => getArea(vertices) >= MIN_AREA_FRACTION * size.width * size.height);
}

/** The names top, bottom, left and right are relative to `top`, whatever its direction. */
function findOutlinesWithEdge(top: EdgeProfile, others: EdgeProfile[]): Outline[] {
  const adjacentEdges = others.filter(({ line }) => top.cornerPositions.has(line));
  const oppositeEdges = others.filter(
    ({ line }) => Math.abs(getCrossProduct(top.line.normal, line.normal)) <= MAX_CONVERGENCE_SINE,
  );
  return oppositeEdges.flatMap((bottom) => {
    const sides = adjacentEdges.map((edge) => findSide(edge, top, bottom)).filter(isNotNil);
    return sides
      .flatMap((left, index) =>
        sides.slice(index + 1).map((right) => closeOutline(top, right, bottom, left)),
      )
      .filter(isNotNil);
  });
}

function closeOutline(
  topEdge: EdgeProfile,
  right: Side,
  bottomEdge: EdgeProfile,
  left: Side,
): Outline | null {
  const top = findSide(topEdge, left.edge, right.edge);
  const bottom = findSide(bottomEdge, left.edge, right.edge);
  if (!top || !bottom || hasContinuation(top, bottom) || hasContinuation(left, right)) return null;
  return [top, right, bottom, left];
}

function findSide(edge: EdgeProfile, startEdge: EdgeProfile, endEdge: EdgeProfile): Side | null {
  const start = edge.cornerPositions.get(startEdge.line);
  const end = edge.cornerPositions.get(endEdge.line);
  if (start === undefined || end === undefined) return null;
  const length = Math.abs(end - start);
  if (length < MIN_SIDE_LENGTH) return null;
  const coverage = getCoverage(edge, start, end);
  return coverage >= MIN_SIDE_COVERAGE ? { edge, start, end, length, coverage } : null;
}

/** The sides of a page end at its corners, but continue past a fold, a shadow or a header band. */
function hasContinuation(first: Side, second: Side): boolean {
  const sides = [first, second];
  const pastStart = meanBy(sides, ({ edge, start, end }) => measureContinuation(edge, end, start));
  const pastEnd = meanBy(sides, ({ edge, start, end }) => measureContinuation(edge, start, end));
  return Math.max(pastStart, pastEnd) > MAX_CONTINUATION;
}

function measureContinuation(edge: EdgeProfile, start: number, end: number): number {
  const step = Math.sign(end - start);
  return getMeanWeight(edge, end + step, end + 6 * step) / getMeanWeight(edge, start, end);
}

/**
 * The score grows with the perimeter, but a gap or a faint part costs more than its length adds,
 * so an outline gains nothing by extending to a line on the table.
 */
function measureOutline(outline: Outline): { coverage: number; score: number } {
  const perimeter = sumBy(outline, ({ length }) => length);
  const coverage = sumBy(outline, (side) => side.length * side.coverage) / perimeter;
  const meanWeight =
    sumBy(outline, ({ edge, start, end, length }) => length * getMeanWeight(edge, start, end)) /
    perimeter;
  return { coverage, score: perimeter * meanWeight ** 2 * coverage ** 4 };
}

function getVertices([top, right, bottom, left]: Outline): Quadrilateral {
  const a = intersectLines(left.edge.line, top.edge.line);
  const b = intersectLines(top.edge.line, right.edge.line);
  const c = intersectLines(right.edge.line, bottom.edge.line);
  const d = intersectLines(bottom.edge.line, left.edge.line);
  return getArea([a, b, c, d]) > 0 ? [a, b, c, d] : [d, c, b, a];
}
