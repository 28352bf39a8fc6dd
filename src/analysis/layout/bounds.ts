import type { Bounds } from './types';

export type HorizontalRange = Pick<Bounds, 'left' | 'right'>;

export function getHeight({ top, bottom }: Bounds): number {
  return bottom - top;
}

export function getCenterY({ top, bottom }: Bounds): number {
  return (top + bottom) / 2;
}

/** Negative for a gap between the two. */
export function getHorizontalOverlap(first: HorizontalRange, second: HorizontalRange): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function sortFromTop<Item extends Bounds>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => a.top + a.bottom - (b.top + b.bottom) || a.left - b.left);
}
