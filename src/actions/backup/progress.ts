import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';

import type { AsyncMap } from '../../domain/archive/archiveContents';

const BATCH_SIZE = 250;

export interface ArchiveOptions {
  /** After an abort the operation deletes what it wrote, and rejects. */
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1, or null while a step reports no progress. */
  onProgress?: (fraction: number | null) => void;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted({ signal }: ArchiveOptions): void {
  if (signal?.aborted) throw new Error('The operation was aborted through options.signal');
}

/** The options for a step that covers the range from `start` to `end` of the whole operation. */
export function scaleProgress(options: ArchiveOptions, start: number, end: number): ArchiveOptions {
  let lastPercentage: number | null | undefined;
  return {
    ...options,
    onProgress(fraction) {
      const percentage =
        fraction === null ? null : Math.round((start + fraction * (end - start)) * 100);
      // Each report renders the screen, and a step can have thousands of items.
      if (percentage === lastPercentage) return;
      lastPercentage = percentage;
      options.onProgress?.(percentage === null ? null : percentage / 100);
    },
  };
}

/** For native calls, each of which yields to the event loop. */
export async function processEach<Item>(
  items: readonly Item[],
  options: ArchiveOptions,
  processItem: (item: Item, index: number) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    throwIfAborted(options);
    await processItem(item, index);
    options.onProgress?.((index + 1) / items.length);
  }
}

/** Yields to the event loop between batches, so that progress renders and Cancel is received. */
export function processInBatches<Item>(
  items: readonly Item[],
  options: ArchiveOptions,
  processBatch: (batch: Item[]) => Promise<void> | void,
): Promise<void> {
  return processEach(chunk(items, BATCH_SIZE), options, async (batch, batchIndex) => {
    if (batchIndex > 0) await delay(0);
    await processBatch(batch);
  });
}

export function createAsyncMap({ signal }: ArchiveOptions): AsyncMap {
  return async (items, transform) => {
    const results: ReturnType<typeof transform>[] = [];
    await processInBatches(items, { signal }, (batch) => {
      for (const item of batch) results.push(transform(item, results.length));
    });
    return results;
  };
}
