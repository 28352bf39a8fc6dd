import type { Span } from '../spans';
import type { PageLocation } from '../types';

/** Deskewed edges in page widths, so that horizontal and vertical distances are comparable. */
export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A recognized block with normalized text. */
export interface Fragment extends Bounds {
  text: string;
  location: PageLocation;
}

/** Words on one line with no wide gap between them: a table cell, a label or a line of prose. */
export interface Cell extends Span, Bounds {
  text: string;
  fragments: Fragment[];
  pageIndex: number;
  /** From 0 at the top of the page to 1 at its bottom. */
  pageY: number;
  /** Indexes into `Layout.rows`. */
  rowIndex: number;
  columnIndex: number;
}

export interface Layout {
  /** A tab separates cells and a line feed separates rows. Wrapped lines are joined. */
  text: string;
  /** In the order of `text`. */
  cells: Cell[];
  /** The rows of all pages from top to bottom, each from left to right. */
  rows: Cell[][];
  /** The median height of the cells. */
  lineHeight: number;
}
