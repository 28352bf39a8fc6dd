import { getCenterY, getHeight, sortFromTop } from './bounds';
import type { Fragment } from './types';

const SLOPE_STEP = 0.005;
/** About 7 degrees in either direction. */
const MAX_STEP_COUNT = 24;
const NEIGHBOR_COUNT = 10;
/** Fragments of different rows line up by chance, so a slope must clearly beat the horizontal. */
const MIN_VOTE_RATIO = 1.5;
const MIN_VOTE_MARGIN = 1.5;
/** In page widths. */
const MIN_RUN = 0.1;
/** Ascenders and descenders shift the center of a box. In line heights. */
const CENTER_TOLERANCE = 0.35;
const MIN_LEVEL_SHARE = 0.05;
const MIN_HEIGHT_RATIO = 0.25;

/** Rotates the fragments of a tilted photo so that its rows are level, and sorts them from the top. */
export function deskewFragments(fragments: Fragment[]): Fragment[] {
  const sortedFragments = sortFromTop(fragments);
  const slope = hasExactRows(sortedFragments) ? 0 : estimateSlope(sortedFragments);
  if (slope === 0) return sortedFragments;
  return sortFromTop(fragments.map((fragment) => rotateFragment(fragment, slope)));
}

/** True for a PDF or a flatbed scan, where boxes in a row share their top and bottom edges. */
function hasExactRows(sortedFragments: Fragment[]): boolean {
  const levelFragments = sortedFragments.filter(({ top, bottom }, index) => {
    const next = sortedFragments[index + 1];
    return next?.top === top && next.bottom === bottom;
  });
  return levelFragments.length > Math.max(2, sortedFragments.length * MIN_LEVEL_SHARE);
}

/** Boxes carry no angle. All pairs from one row agree on a slope, while other pairs scatter. */
function estimateSlope(sortedFragments: Fragment[]): number {
  const votes = new Array<number>(2 * MAX_STEP_COUNT + 1).fill(0);
  sortedFragments.forEach((first, index) => {
    sortedFragments.slice(index + 1, index + 1 + NEIGHBOR_COUNT).forEach((second) => {
      if (first.right <= second.left || second.right <= first.left) addVotes(votes, first, second);
    });
  });

  const maxVotes = Math.max(...votes);
  const levelVotes = votes[MAX_STEP_COUNT] ?? 0;
  const isTilted = maxVotes > levelVotes * MIN_VOTE_RATIO + MIN_VOTE_MARGIN;
  return isTilted ? (votes.indexOf(maxVotes) - MAX_STEP_COUNT) * SLOPE_STEP : 0;
}

/** Votes for the slopes that put both fragments on one line. A distant pair votes more precisely. */
function addVotes(votes: number[], first: Fragment, second: Fragment): void {
  const run = (second.left + second.right - first.left - first.right) / 2;
  if (Math.abs(run) < MIN_RUN) return;
  const center = (getCenterY(second) - getCenterY(first)) / run / SLOPE_STEP + MAX_STEP_COUNT;
  const spread = Math.abs((getHeight(first) * CENTER_TOLERANCE) / run / SLOPE_STEP);
  const end = Math.min(center + spread, votes.length);
  for (let index = Math.max(Math.ceil(center - spread), 0); index < end; index++) {
    votes[index] = (votes[index] ?? 0) + 1 - Math.abs(index - center) / spread;
  }
}

function rotateFragment(fragment: Fragment, slope: number): Fragment {
  const { left, right } = fragment;
  const centerY = getCenterY(fragment) - (slope * (left + right)) / 2;
  // The box around a tilted line is taller than the line itself.
  const height = Math.max(
    getHeight(fragment) - Math.abs(slope) * (right - left),
    getHeight(fragment) * MIN_HEIGHT_RATIO,
  );
  return {
    ...fragment,
    left: left + slope * centerY,
    right: right + slope * centerY,
    top: centerY - height / 2,
    bottom: centerY + height / 2,
  };
}
