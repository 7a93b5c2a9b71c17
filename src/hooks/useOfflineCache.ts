import {useSyncExternalStore} from 'react';

import {useWorkspaceRuntime} from './useRuntime';

interface OfflineCache {
  sizeBytes: number;
  clearCache: () => Promise<void>;
}

export function useOfflineCache(): OfflineCache {
  const {cache, getCacheSizeBytes, clearCache} = useWorkspaceRuntime();
  return {
    sizeBytes: useSyncExternalStore(cache.subscribe, getCacheSizeBytes),
    clearCache,
  };
}
