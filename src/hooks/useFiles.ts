import {useMemo, useSyncExternalStore} from 'react';

import {getParentResource, mergeFiles} from '../domain/files';
import type {FileParent, ListedFile} from '../domain/files';
import {needsReopen} from '../sync/needsReopen';
import {useRecord} from './useRecords';
import {useWorkspaceRuntime} from './useRuntime';
import {useUploads} from './useUploads';

/** Returns the ready files of `parent`, followed by this device's unfinished uploads. */
export function useFiles(parent: FileParent): ListedFile[] {
  const {cache} = useWorkspaceRuntime();
  const records = useSyncExternalStore(
    cache.subscribe,
    () => cache.getRecord(getParentResource(parent), parent.parentId)?.files,
  );
  const uploads = useUploads(({parentId}) => parentId === parent.parentId);
  return useMemo(() => mergeFiles(records ?? [], uploads), [records, uploads]);
}

export function useIsParentClosed({parentId}: FileParent): boolean {
  return useRecord('tickets', parentId)?.status === 'closed';
}

export function useParentNeedsReopen({parentId}: FileParent): boolean {
  const runtime = useWorkspaceRuntime();
  return useSyncExternalStore(runtime.records.subscribe, () =>
    needsReopen(runtime, parentId),
  );
}
