import {useSyncExternalStore} from 'react';

import type {Resource} from '../api/types';
import {useWorkspaceRuntime} from './useRuntime';
import {useSyncStatus} from './useSyncStatus';

/** False until the workspace has loaded, since records of `resource` may still arrive. */
export function useHasNoRecords(resource: Resource): boolean {
  const {records} = useWorkspaceRuntime();
  const {hasLoaded} = useSyncStatus();
  const isEmpty = useSyncExternalStore(
    records.subscribe,
    () => records.listRecords(resource).length === 0,
  );
  return hasLoaded && isEmpty;
}
