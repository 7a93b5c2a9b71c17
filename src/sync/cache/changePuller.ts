import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';

import {getChanges} from '../../api/changes';
import {hasErrorCode} from '../../api/errors';
import type {ChangePage, Resource, Schemas} from '../../api/types';
import {createRetryTimer} from '../retryTimer';
import type {SyncContext} from '../SyncContext';
import type {RecordCache} from './recordCache';

const RESOURCES: Resource[] = [
  'members',
  'sites',
  'contracts',
  'categories',
  'templates',
  'queries',
  'assets',
  'tickets',
];

export interface PullListeners {
  onWorkspaceSettings: (settings: Schemas['WorkspaceSettings']) => void;
  onPullComplete?: () => void;
}

export interface ChangePuller {
  /** Resolves when a pull that started after the call has ended. A failure goes to `pullStore`. */
  pullChanges: () => Promise<void>;
  /** `pullError` is null unless the last pull failed. */
  pullStore: StoreApi<{pullError: unknown}>;
}

export function storeChangePage(cache: RecordCache, page: ChangePage): void {
  const position = cache.getPosition();
  if (!position) {
    cache.clear();
  }
  for (const resource of RESOURCES) {
    page[resource].forEach(record => cache.putRecord(resource, record));
  }
  page.deletions.forEach(({resource, id}) => cache.removeRecord(resource, id));
  cache.putPosition({
    cursor: page.nextCursor,
    revision: page.revision,
    pulledAtMs: Date.now(),
    hasLoaded: position?.hasLoaded || !page.hasMore,
  });
}

export function createChangePuller(
  {client, cache, writeCache, stopSignal, onAccessLost}: SyncContext,
  {onWorkspaceSettings, onPullComplete}: PullListeners,
): ChangePuller {
  const pullStore = createStore(() => ({pullError: null as unknown}));
  const retryTimer = createRetryTimer(pullChanges);
  let runningPull = Promise.resolve();
  let queuedPull: Promise<void> | null = null;
  stopSignal.addEventListener('abort', retryTimer.reset);

  async function pullPage(): Promise<ChangePage> {
    const cursor = cache.getPosition()?.cursor;
    try {
      const page = await getChanges(client, cursor);
      storeChangePage(cache, page);
      return page;
    } catch (error) {
      if (cursor === undefined || !hasErrorCode(error, 'cursor_expired')) {
        throw error;
      }
      cache.removePosition();
      return pullPage();
    }
  }

  async function pullAllPages(): Promise<void> {
    let page: ChangePage;
    do {
      // One task per page, so that a Save does not wait for a long first pull.
      page = await writeCache(pullPage);
    } while (page.hasMore);

    if (!stopSignal.aborted) {
      retryTimer.reset();
      pullStore.setState({pullError: null});
      onWorkspaceSettings(page.workspace);
      onPullComplete?.();
    }
  }

  function handleFailure(error: unknown): void {
    pullStore.setState({pullError: error});
    if (hasErrorCode(error, 'workspace_not_found')) {
      onAccessLost();
    } else if (!stopSignal.aborted) {
      retryTimer.schedule();
    }
  }

  function pullChanges(): Promise<void> {
    // The running pull may have missed the caller's change, so all callers share the next one.
    queuedPull ??= runningPull.then(() => {
      queuedPull = null;
      runningPull = pullAllPages().catch(handleFailure);
      return runningPull;
    });
    return queuedPull;
  }

  return {pullChanges, pullStore};
}
