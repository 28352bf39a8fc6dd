import { getCenterY, getHeight } from './bounds';
import type { Fragment } from './types';

/** Bounds the search on a page whose boxes all overlap. */
const MAX_NEIGHBOR_COUNT = 40;
/** In line heights. */
const MAX_LEVEL_OFFSET = 0.35;
const MAX_CENTER_OFFSET = 0.55;
const MAX_WORD_GAP = 0.9;
/** A fragment that is this much taller than another is a logo or rotated text. */
const MAX_HEIGHT_RATIO = 3.5;

/**
 * Links each fragment to its nearest neighbor on the left. Comparing neighbors keeps a row together
 * on curled paper, and next to a column with another line spacing.
 */
export function groupIntoRows(sortedFragments: Fragment[]): Fragment[][] {
  const successors = new Map<Fragment, Fragment>();
  sortedFragments.forEach((fragment, index) => {
    const predecessor = findLeftNeighbor(sortedFragments, fragment, index);
    if (!predecessor) return;
    const successor = successors.get(predecessor);
    if (!successor || getOffset(predecessor, fragment) < getOffset(predecessor, successor)) {
      successors.set(predecessor, fragment);
    }
  });

  const linkedFragments = new Set(successors.values());
  return sortedFragments
    .filter((fragment) => !linkedFragments.has(fragment))
    .map((first) => {
      const row = [first];
      for (let next = successors.get(first); next; next = successors.get(next)) row.push(next);
      return row;
    });
}

/** Splits a row wherever the gap is wider than a space between words. */
export function groupIntoCells(row: Fragment[]): [Fragment, ...Fragment[]][] {
  const cells: [Fragment, ...Fragment[]][] = [];
  row.forEach((fragment, index) => {
    const previous = row[index - 1];
    if (previous && isNextWord(previous, fragment)) cells.at(-1)?.push(fragment);
    else cells.push([fragment]);
  });
  return cells;
}

function findLeftNeighbor(
  sortedFragments: Fragment[],
  fragment: Fragment,
  index: number,
): Fragment | undefined {
  const searchHeight = getHeight(fragment);
  let neighbor: Fragment | undefined;
  let bestScore = -Infinity;
  for (const direction of [-1, 1]) {
    for (let distance = 1; distance <= MAX_NEIGHBOR_COUNT; distance++) {
      const candidate = sortedFragments[index + direction * distance];
      if (!candidate || getOffset(candidate, fragment) > searchHeight) break;
      if (!isLeftOf(candidate, fragment)) continue;
      const score = scoreNeighbor(candidate, fragment);
      if (score <= bestScore) continue;
      neighbor = candidate;
      bestScore = score;
    }
  }
  return neighbor;
}

/** The nearest of the level fragments wins. One that is half a line off is the second choice. */
function scoreNeighbor(candidate: Fragment, fragment: Fragment): number {
  const minHeight = Math.min(getHeight(candidate), getHeight(fragment));
  const maxHeight = Math.max(getHeight(candidate), getHeight(fragment));
  const offset = getOffset(candidate, fragment) / maxHeight;
  if (offset > MAX_CENTER_OFFSET || maxHeight > minHeight * MAX_HEIGHT_RATIO) return -Infinity;
  return candidate.right + (offset <= MAX_LEVEL_OFFSET ? 1 : 0);
}

function getOffset(first: Fragment, second: Fragment): number {
  return Math.abs(getCenterY(first) - getCenterY(second));
}

function isLeftOf(first: Fragment, second: Fragment): boolean {
  return first.left < second.left && first.right < second.left + getHeight(second);
}

function isNextWord(previous: Fragment, fragment: Fragment): boolean {
  const lineHeight = Math.min(getHeight(previous), getHeight(fragment));
  return fragment.left - previous.right < lineHeight * MAX_WORD_GAP;
}
