import type { PageQuery } from '../database/sql';
import { splitIntoBatches } from '../domain/collections';
import {
  BATCH_SIZE,
  yieldToEventLoop,
  type ProgressListener,
} from './progress';

/** Passes each non-empty page of a keyset query to `onPage`, yielding to the event loop between pages. */
export async function readPages<Row>(
  selectPage: (page: PageQuery<Row>) => Promise<Row[]>,
  onPage: (rows: Row[], readCount: number) => Promise<void> | void,
): Promise<void> {
  let readCount = 0;
  let rows = await selectPage({ cursor: null, limit: BATCH_SIZE });
  while (rows.length > 0) {
    readCount += rows.length;
    await onPage(rows, readCount);
    await yieldToEventLoop();
    rows = await selectPage({
      cursor: rows[rows.length - 1],
      limit: BATCH_SIZE,
    });
  }
}

/** `items.map(mapItem)`, yielding to the event loop between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    results.push(...batch.map(item => mapItem(item)));
    onProgress?.(results.length / items.length);
    await yieldToEventLoop();
  }
  return results;
}

/** Reports one stage of a task as the range from `start` to `end` of the whole. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return progress => onProgress?.(start + progress * (end - start));
}
