import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {hasFailed} from '../domain/files';
import type {Upload} from '../domain/files';
import {useWorkspaceRuntime} from './useRuntime';

/** Returns the unfinished uploads that satisfy `predicate`, and renders again only when they change. */
export function useUploads(predicate: (upload: Upload) => boolean): Upload[] {
  return useStore(
    useWorkspaceRuntime().uploads.stateStore,
    useShallow(({uploads}) => uploads.filter(predicate)),
  );
}

export function useIsPickerOpen(): boolean {
  return useStore(
    useWorkspaceRuntime().uploads.stateStore,
    ({pickerTarget}) => pickerTarget !== null,
  );
}

export function useUploadPercent(uploadId: string): number {
  return useStore(
    useWorkspaceRuntime().uploads.progressStore,
    percents => percents[uploadId] ?? 0,
  );
}

export function useUploadSummary(parentId: string): {
  failedCount: number;
  firstImageId: string | null;
} {
  const uploads = useUploads(upload => upload.parentId === parentId);
  return {
    failedCount: uploads.filter(hasFailed).length,
    firstImageId: uploads.find(({kind}) => kind === 'image')?.id ?? null,
  };
}

/** Counts the uploads of saved records. `pendingCount` includes the failed ones. */
export function usePendingUploads(): {
  pendingCount: number;
  failedCount: number;
} {
  const uploads = useUploads(({state}) => state.status !== 'staged');
  return {
    pendingCount: uploads.length,
    failedCount: uploads.filter(hasFailed).length,
  };
}
