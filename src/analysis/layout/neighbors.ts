import { getHeight, getHorizontalOverlap, type HorizontalRange } from './bounds';
import type { Cell } from './types';

/** Rows of other columns can lie between a cell and the one above it. */
const MAX_ROW_DISTANCE = 6;

export function getLeftCell(rows: Cell[][], cell: Cell): Cell | undefined {
  return rows[cell.rowIndex]?.[cell.columnIndex - 1];
}

export function getRightCell(rows: Cell[][], cell: Cell): Cell | undefined {
  return rows[cell.rowIndex]?.[cell.columnIndex + 1];
}

/** The nearest cell over `range`, at most `maxGap` line heights above `cell`. */
export function findCellAbove(
  rows: Cell[][],
  cell: Cell,
  maxGap: number,
  range: HorizontalRange = cell,
): Cell | undefined {
  const above = findVerticalNeighbor(rows, cell, range, -1);
  return above && isWithinGap(above, cell, maxGap) ? above : undefined;
}

/** The nearest cell under `cell`, at most `maxGap` line heights below it. */
export function findCellBelow(rows: Cell[][], cell: Cell, maxGap: number): Cell | undefined {
  const below = findVerticalNeighbor(rows, cell, cell, 1);
  return below && isWithinGap(cell, below, maxGap) ? below : undefined;
}

/** Up to `maxCount` cells, each found from the one before it. `first` is not among them. */
export function followCells(
  first: Cell,
  maxCount: number,
  findNext: (cell: Cell) => Cell | undefined,
): Cell[] {
  const cells: Cell[] = [];
  for (let cell = findNext(first); cell; cell = findNext(cell)) {
    cells.push(cell);
    if (cells.length === maxCount) break;
  }
  return cells;
}

function findVerticalNeighbor(
  rows: Cell[][],
  cell: Cell,
  range: HorizontalRange,
  direction: -1 | 1,
): Cell | undefined {
  for (let distance = 1; distance <= MAX_ROW_DISTANCE; distance++) {
    let neighbor: Cell | undefined;
    let maxOverlap = 0;
    for (const candidate of rows[cell.rowIndex + direction * distance] ?? []) {
      if (candidate.pageIndex !== cell.pageIndex || candidate.left >= range.right) break;
      const overlap = getHorizontalOverlap(candidate, range);
      if (overlap <= maxOverlap) continue;
      neighbor = candidate;
      maxOverlap = overlap;
    }
    if (neighbor) return neighbor;
  }
  return undefined;
}

function isWithinGap(upper: Cell, lower: Cell, maxGap: number): boolean {
  return lower.top - upper.bottom <= Math.max(getHeight(upper), getHeight(lower)) * maxGap;
}
