import type { Box } from '../../domain/geometry';
import { getSpanAt, selectWithin, type Span } from '../spans';
import type { PageLocation } from '../types';
import type { HorizontalRange } from './bounds';
import type { Cell, Layout } from './types';

/** The box around the words of `span`. Inside a block, all characters count as equally wide. */
export function locateSpan({ cells }: Layout, span: Span): PageLocation {
  const firstCell = getSpanAt(cells, span.start);
  const spannedCells = selectWithin(cells, { start: firstCell.start, end: span.end });
  const boxes = spannedCells.flatMap((cell) => cropFragmentBoxes(cell, span));
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const width = Math.max(...boxes.map((box) => box.x + box.width)) - x;
  const height = Math.max(...boxes.map((box) => box.y + box.height)) - y;
  return { pageIndex: firstCell.pageIndex, box: { x, y, width, height } };
}

/** The part of the cell's width that `span` covers. */
export function getHorizontalRange(cell: Cell, span: Span): HorizontalRange {
  const characterWidth = (cell.right - cell.left) / cell.text.length;
  return {
    left: cell.left + (span.start - cell.start) * characterWidth,
    right: cell.left + (span.end - cell.start) * characterWidth,
  };
}

function cropFragmentBoxes(cell: Cell, span: Span): Box[] {
  const boxes: Box[] = [];
  let fragmentStart = cell.start;
  for (const { text, location } of cell.fragments) {
    const { box } = location;
    const from = Math.max(span.start - fragmentStart, 0) / text.length;
    const to = Math.min(span.end - fragmentStart, text.length) / text.length;
    if (from < to) {
      boxes.push({ ...box, x: box.x + box.width * from, width: box.width * (to - from) });
    }
    fragmentStart += text.length + 1;
  }
  return boxes;
}
