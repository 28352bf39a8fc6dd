import { median } from 'es-toolkit/math/median';

import type { PageContent } from '../types';
import { getHeight } from './bounds';
import { deskewFragments } from './deskewFragments';
import { groupIntoCells, groupIntoRows } from './groupFragments';
import { joinCells } from './joinCells';
import type { Cell, Fragment, Layout } from './types';

/** White space, and the dots or underscores that lead from a label to its value. */
const SPACING = /(?! [^\s._…])(?:[\s\u200b…]|[._]{3,})+/g;
const LIGATURE = /[\ufb00-\ufb06]/g;
const LETTER_SPACED_WORD = /(?<!\S)(?:[A-ZÀ-Ü] ){4,30}[A-ZÀ-Ü](?!\S)/g;
/** What text recognition makes of table borders and paper edges. */
const BORDER = /^[ |_=~[\]{}\\]*$/;

/** Arranges unordered blocks into rows, cells and one text in reading order. */
export function buildLayout(pages: readonly PageContent[]): Layout {
  const rows = pages
    .flatMap((page, pageIndex) => groupIntoRows(deskewFragments(createFragments(page, pageIndex))))
    .map((row, rowIndex) =>
      groupIntoCells(row).map((fragments, index) => createCell(fragments, rowIndex, index)),
    );
  const { text, cells } = joinCells(rows);
  return { text, cells, rows, lineHeight: median(cells.map(getHeight)) };
}

function createFragments(page: PageContent, pageIndex: number): Fragment[] {
  const aspectRatio = page.height / page.width;
  return page.blocks
    .map(({ text, x, y, width, height }) => ({
      text: normalizeBlockText(text),
      location: { pageIndex, box: { x, y, width, height } },
      left: x,
      right: x + width,
      top: y * aspectRatio,
      bottom: (y + height) * aspectRatio,
    }))
    .filter(({ text }) => !BORDER.test(text));
}

function normalizeBlockText(text: string): string {
  return text
    .normalize('NFC')
    .replace(LIGATURE, (ligature) => ligature.normalize('NFKC'))
    .replace(LETTER_SPACED_WORD, (word) => word.replaceAll(' ', ''))
    .replace(SPACING, ' ')
    .trim();
}

function createCell(
  fragments: [Fragment, ...Fragment[]],
  rowIndex: number,
  columnIndex: number,
): Cell {
  const first = fragments[0];
  const last = fragments.at(-1) ?? first;
  return {
    text: fragments.map(({ text }) => text).join(' '),
    fragments,
    pageIndex: first.location.pageIndex,
    pageY: first.location.box.y,
    rowIndex,
    columnIndex,
    left: first.left,
    right: last.right,
    top: Math.min(first.top, last.top),
    bottom: Math.max(first.bottom, last.bottom),
    start: 0,
    end: 0,
  };
}
