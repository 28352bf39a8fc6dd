/** A range of the document's text. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** A value, and the text that it was read from. */
export interface Mention<Value> extends Span {
  value: Value;
}

export function createMention<Value>(value: Value, { start, end }: Span): Mention<Value> {
  return { value, start, end };
}

/** The index of the first span that starts at or after `offset`. `spans` is sorted by `start`. */
export function findIndexFrom(spans: readonly Span[], offset: number): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((spans[middle]?.start ?? offset) < offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The spans that start inside `range`. `spans` is sorted by `start`. */
export function selectWithin<Item extends Span>(spans: readonly Item[], range: Span): Item[] {
  const startIndex = findIndexFrom(spans, range.start);
  let endIndex = startIndex;
  while ((spans[endIndex]?.start ?? range.end) < range.end) endIndex++;
  return spans.slice(startIndex, endIndex);
}

/** The span that holds `offset`. `spans` is sorted by `start` and covers the text. */
export function getSpanAt<Item extends Span>(spans: readonly Item[], offset: number): Item {
  const span = spans[findIndexFrom(spans, offset + 1) - 1];
  if (!span) throw new RangeError(`no span starts at or before offset ${offset}`);
  return span;
}

export function sliceBefore(text: string, { start }: Span, length: number): string {
  return text.slice(Math.max(0, start - length), start);
}

export function sliceAfter(text: string, { end }: Span, length: number): string {
  return text.slice(end, end + length);
}

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}
