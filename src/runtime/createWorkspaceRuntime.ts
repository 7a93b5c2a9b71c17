import {AppState} from 'react-native';

import {hasFields} from '../domain/records';
import type {PlatformServices} from '../platform/PlatformServices';
import {createSync} from '../sync/createSync';
import type {Sync, SyncOptions} from '../sync/createSync';
import {createUploadStore} from '../uploads/uploadStore';
import type {WorkspaceStorage} from './accountStorage';
import {createFileRuntime} from './createFileRuntime';
import type {FileRuntime} from './createFileRuntime';

interface WorkspaceRuntimeOptions extends Omit<
  SyncOptions,
  'openSocket' | 'pendingUploads' | 'onPullComplete'
> {
  services: PlatformServices;
  storage: WorkspaceStorage;
}

export interface UnsentWork {
  mutationCount: number;
  draftCount: number;
  uploadCount: number;
}

/** Everything that belongs to one user in one workspace. It has no side effects before `start`. */
export interface WorkspaceRuntime extends Sync, FileRuntime {
  workspaceId: string;
  countUnsentWork: () => UnsentWork;
  getCacheSizeBytes: () => number;
}

export function createWorkspaceRuntime({
  services,
  ...options
}: WorkspaceRuntimeOptions): WorkspaceRuntime {
  // Not `sync.durableStore`: a photo must be recorded even if the session ends while the camera is open.
  const uploadStore = createUploadStore(options.storage.durableStore);
  const sync = createSync({
    ...options,
    openSocket: services.openSocket,
    pendingUploads: {
      listUploads: uploadStore.listUploads,
      subscribe: uploadStore.stateStore.subscribe,
      discardUploads,
      moveUploads: (parentId, newParentId) =>
        files.uploads.moveUploads(parentId, newParentId),
    },
    onPullComplete: () => void files.prefetchThumbnails(),
  });
  const files = createFileRuntime({
    services,
    storage: options.storage,
    uploadStore,
    sync,
  });

  function discardUploads(parentId: string): void {
    uploadStore
      .listUploads()
      .filter(upload => upload.parentId === parentId)
      .forEach(({id}) => void files.uploads.discardUpload(id));
  }

  async function clearCache(): Promise<void> {
    await files.downloads.clear();
    await sync.clearCache();
  }

  function getCacheSizeBytes(): number {
    const downloadBytes = files.downloads.getSizeBytes();
    return downloadBytes + options.storage.cacheStore.getSizeBytes();
  }

  function start(): void {
    const subscription = AppState.addEventListener('change', state =>
      sync.setForeground(state !== 'background'),
    );
    sync.stopSignal.addEventListener('abort', () => subscription.remove());
    sync.start();
    files.uploads.start();
    void files.downloads.initialize();
  }

  function countUnsentWork(): UnsentWork {
    const {drafts} = sync.drafts.getState();
    return {
      mutationCount: sync.outbox.getState().mutations.length,
      draftCount: drafts.filter(({values}) => hasFields(values)).length,
      uploadCount: uploadStore.listUploads().length,
    };
  }

  return {
    ...sync,
    ...files,
    workspaceId: options.workspaceId,
    start,
    clearCache,
    countUnsentWork,
    getCacheSizeBytes,
  };
}
