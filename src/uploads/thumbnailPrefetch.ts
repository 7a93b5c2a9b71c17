import {ApiError} from '../api/errors';
import type {DownloadCache} from './DownloadCache';
import {isTransientError} from './transferErrors';

/** Leaves connections free for the requests that the user waits for. */
const WORKER_COUNT = 2;

/**
 * Returns a function that downloads the thumbnails of `listImageIds()`. It stops
 * at a lost connection, and a call during a run starts one further run after it.
 */
export function createThumbnailPrefetcher(
  downloads: DownloadCache,
  listImageIds: () => string[],
): () => Promise<void> {
  const refusedIds = new Set<string>();
  let isRunning = false;
  let isRequested = false;

  async function drainQueue(queue: string[]): Promise<void> {
    for (
      let fileId = queue.shift();
      fileId && downloads.hasPrefetchCapacity();
      fileId = queue.shift()
    ) {
      try {
        await downloads.fetchThumbnail(fileId);
      } catch (error) {
        if (!(error instanceof ApiError)) {
          return;
        }
        if (!isTransientError(error)) {
          refusedIds.add(fileId);
        }
      }
    }
  }

  return async () => {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    await downloads.initialize();
    while (isRequested) {
      isRequested = false;
      const queue = listImageIds().filter(
        fileId => !refusedIds.has(fileId) && !downloads.hasThumbnail(fileId),
      );
      await Promise.all(
        Array.from({length: WORKER_COUNT}, () => drainQueue(queue)),
      );
    }
    isRunning = false;
  };
}
