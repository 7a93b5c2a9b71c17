import {useSyncExternalStore} from 'react';

import type {Resource} from '../api/types';
import type {ListedRecord} from '../domain/records';
import {useWorkspaceRuntime} from './useRuntime';

/** Returns every record of `resource`, unordered, with the pending mutations applied. */
export function useRecords<R extends Resource>(
  resource: R,
): readonly ListedRecord<R>[] {
  const {records} = useWorkspaceRuntime();
  return useSyncExternalStore(records.subscribe, () =>
    records.listRecords(resource),
  );
}

/** Returns one record with its pending mutations applied, and renders again only when it changes. */
export function useRecord<R extends Resource>(
  resource: R,
  recordId: string | null | undefined,
): ListedRecord<R> | undefined {
  const {records} = useWorkspaceRuntime();
  return useSyncExternalStore(records.subscribe, () =>
    recordId ? records.getListedRecord(resource, recordId) : undefined,
  );
}
