import {useCallback, useState, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {useWorkspaceRuntime} from './useRuntime';

export interface SyncStatus {
  /** Whether the cache holds the whole workspace, so that an empty list really is empty. */
  hasLoaded: boolean;
  /** Null unless the last pull failed. */
  pullError: unknown;
}

export type RecordSyncState = 'synced' | 'waiting' | 'rejected';

export function useSyncStatus(): SyncStatus {
  const {cache, pullStore} = useWorkspaceRuntime();
  const hasLoaded = useSyncExternalStore(
    cache.subscribe,
    () => cache.getPosition()?.hasLoaded ?? false,
  );
  const pullError = useStore(pullStore, state => state.pullError);
  return {hasLoaded, pullError};
}

export function useLastPullTime(): number | undefined {
  const {cache} = useWorkspaceRuntime();
  return useSyncExternalStore(
    cache.subscribe,
    () => cache.getPosition()?.pulledAtMs,
  );
}

/** For pull-to-refresh and Retry: sends the outbox and pulls. */
export function useRefresh(): {isRefreshing: boolean; onRefresh: () => void} {
  const {pullChanges, sendMutations} = useWorkspaceRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const onRefresh = useCallback(() => {
    setIsRefreshing(true);
    void pullChanges().then(() => setIsRefreshing(false));
    void sendMutations();
  }, [pullChanges, sendMutations]);
  return {isRefreshing, onRefresh};
}

export function usePendingCounts(): {
  waitingCount: number;
  rejectedCount: number;
} {
  return useStore(
    useWorkspaceRuntime().outbox,
    useShallow(({mutations}) => {
      const rejectedCount = mutations.filter(({rejection}) => rejection).length;
      return {waitingCount: mutations.length - rejectedCount, rejectedCount};
    }),
  );
}

/** `recordId` can also be the ID of a comment or a cost line. */
export function useRecordSyncState(recordId: string): RecordSyncState {
  return useStore(useWorkspaceRuntime().outbox, state => {
    const mutations = state.mutations.filter(
      mutation =>
        mutation.recordId === recordId ||
        ('childId' in mutation && mutation.childId === recordId),
    );
    if (mutations.length === 0) {
      return 'synced';
    }
    return mutations.some(({rejection}) => rejection) ? 'rejected' : 'waiting';
  });
}
