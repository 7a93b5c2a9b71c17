import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {persistQueryClient} from '@tanstack/react-query-persist-client';

import type {KeyValueStore} from '../platform/PlatformServices';
import {selectIsOnline} from '../stores/connectionStore';
import type {ConnectionStore} from '../stores/connectionStore';
import {
  createStateStorage,
  STORAGE_FORMAT_VERSION,
} from '../stores/createPersistedStore';

export const WORKSPACES_QUERY_KEY = ['workspaces'] as const;

interface AccountQueries {
  queryClient: QueryClient;
  stop: () => void;
}

/** Starts the query cache of one account. Only the list of workspaces is persisted. */
export function startAccountQueries(
  accountStore: KeyValueStore,
  connectionStore: ConnectionStore,
): AccountQueries {
  // With networkMode 'always' a request fails when offline, where the default would pause it.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  queryClient.setQueryDefaults(WORKSPACES_QUERY_KEY, {gcTime: Infinity});

  const [stopPersisting] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: createStateStorage(accountStore),
      key: 'queries',
      throttleTime: 0,
    }),
    maxAge: Infinity,
    buster: String(STORAGE_FORMAT_VERSION),
    dehydrateOptions: {
      shouldDehydrateQuery: ({queryKey, state}) =>
        queryKey[0] === WORKSPACES_QUERY_KEY[0] && state.data !== undefined,
    },
  });

  const stopRefetching = connectionStore.subscribe((state, previousState) => {
    const hasReconnected = state.isConnected && !previousState.isConnected;
    const isBackOnline =
      selectIsOnline(state) && !selectIsOnline(previousState);
    if (hasReconnected || isBackOnline) {
      void queryClient.refetchQueries(
        {type: 'active', predicate: query => query.state.status === 'error'},
        {cancelRefetch: false},
      );
    }
  });

  return {
    queryClient,
    stop: () => {
      stopPersisting();
      stopRefetching();
      queryClient.clear();
    },
  };
}
