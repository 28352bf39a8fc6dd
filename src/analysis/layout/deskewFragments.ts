import { getCenterY, getHeight, sortFromTop } from './bounds';
import type { Fragment } from './types';

const SLOPE_STEP = 0.005;
/** About 7 degrees in either direction. */
const MAX_STEP_COUNT = 24;
const NEIGHBOR_COUNT = 10;
/** Fragments of different rows line up by chance, so a slope must clearly beat the horizontal. */
const MIN_VOTE_RATIO = 1.5;
const MIN_VOTE_MARGIN = 2;
const MIN_HEIGHT_RATIO = 0.25;

/** Rotates the fragments of a tilted photo so that its rows are level, and sorts them from the top. */
export function deskewFragments(fragments: Fragment[]): Fragment[] {
  const sortedFragments = sortFromTop(fragments);
  const slope = estimateSlope(sortedFragments);
  if (slope === 0) return sortedFragments;
  return sortFromTop(fragments.map((fragment) => rotateFragment(fragment, slope)));
}

/** Boxes carry no angle. All pairs from one row agree on a slope, while other pairs scatter. */
function estimateSlope(sortedFragments: Fragment[]): number {
  const votes = countVotesByStep(sortedFragments);
  const getSupport = (step: number): number =>
    (votes.get(step) ?? 0) + ((votes.get(step - 1) ?? 0) + (votes.get(step + 1) ?? 0)) / 2;

  let bestStep = 0;
  let bestSupport = getSupport(0) * MIN_VOTE_RATIO + MIN_VOTE_MARGIN;
  for (const step of votes.keys()) {
    if (getSupport(step) <= bestSupport) continue;
    bestStep = step;
    bestSupport = getSupport(step);
  }
  return bestStep * SLOPE_STEP;
}

function countVotesByStep(sortedFragments: Fragment[]): Map<number, number> {
  const votes = new Map<number, number>();
  sortedFragments.forEach((first, index) => {
    for (const second of sortedFragments.slice(index + 1, index + 1 + NEIGHBOR_COUNT)) {
      if (first.right > second.left && second.right > first.left) continue;
      const rise = second.top + second.bottom - first.top - first.bottom;
      const run = second.left + second.right - first.left - first.right;
      const step = Math.round(rise / run / SLOPE_STEP);
      if (Math.abs(step) <= MAX_STEP_COUNT) votes.set(step, (votes.get(step) ?? 0) + 1);
    }
  });
  return votes;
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
