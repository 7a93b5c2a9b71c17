import {CanceledError} from 'axios';

import type {RecordCache} from './recordCache';

/**
 * Runs `task` after all earlier tasks have finished. A task makes its request and
 * stores the response, so a late response can never replace a newer record.
 */
export type CacheWriter = <Result>(
  task: () => Result | Promise<Result>,
) => Promise<Result>;

export function createCacheWriter(
  cache: RecordCache,
  stopSignal: AbortSignal,
): CacheWriter {
  let lastTask: Promise<unknown> = Promise.resolve();

  return task => {
    const result = lastTask
      .then(() => {
        if (stopSignal.aborted) {
          throw new CanceledError('synchronization has been stopped');
        }
        return task();
      })
      .finally(cache.notifyListeners);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
