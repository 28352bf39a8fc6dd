import type { Size, TextBlock } from '../../src/domain/geometry';

/** A word or a run of characters, with its edges in the units of the page size. */
export interface TextRun {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

// Horizontal gaps, in line heights.
const MIN_WORD_GAP = 0.12;
const MIN_COLUMN_GAP = 1.2;

/** Null when `run` starts another line or column. */
function appendRun(fragment: TextRun, run: TextRun): TextRun | null {
  const lineHeight = fragment.bottom - fragment.top;
  const gap = (run.left - fragment.right) / lineHeight;
  const isSameLine = Math.abs(run.bottom - fragment.bottom) < lineHeight / 2;
  if (!isSameLine || Math.abs(gap) >= MIN_COLUMN_GAP) return null;
  return {
    ...fragment,
    text: fragment.text + (gap < MIN_WORD_GAP ? '' : ' ') + run.text,
    right: run.right,
  };
}

/** Joins consecutive runs into one block per line and column, as a phone's recognizer reports. */
export function joinLineFragments(runs: TextRun[], pageSize: Size): TextBlock[] {
  const fragments: TextRun[] = [];
  for (const run of runs.filter(({ text }) => text.trim() !== '')) {
    const lastFragment = fragments.at(-1);
    const joinedFragment = lastFragment && appendRun(lastFragment, run);
    if (joinedFragment) fragments.pop();
    fragments.push(joinedFragment ?? run);
  }
  return fragments.map(({ text, left, top, right, bottom }) => ({
    text: text.replace(/ +/g, ' ').trim(),
    x: left / pageSize.width,
    y: top / pageSize.height,
    width: (right - left) / pageSize.width,
    height: (bottom - top) / pageSize.height,
  }));
}
