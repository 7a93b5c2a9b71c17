import {AppState} from 'react-native';

import {hasFields} from '../domain/records';
import type {PlatformServices} from '../platform/PlatformServices';
import {createSync} from '../sync/createSync';
import type {Sync, SyncOptions} from '../sync/createSync';
import type {PendingUploads} from '../sync/PendingUploads';
import type {WorkspaceStorage} from './accountStorage';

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
export interface WorkspaceRuntime extends Sync {
  workspaceId: string;
  countUnsentWork: () => UnsentWork;
}

export function createWorkspaceRuntime({
  services,
  ...options
}: WorkspaceRuntimeOptions): WorkspaceRuntime {
  const pendingUploads: PendingUploads = {
    listUploads: () => [],
    discardUploads: () => undefined,
    subscribe: () => () => undefined,
  };
  const sync = createSync({
    ...options,
    openSocket: services.openSocket,
    pendingUploads,
  });

  function start(): void {
    const subscription = AppState.addEventListener('change', state =>
      sync.setForeground(state !== 'background'),
    );
    sync.stopSignal.addEventListener('abort', () => subscription.remove());
    sync.start();
  }

  function countUnsentWork(): UnsentWork {
    const {drafts} = sync.drafts.getState();
    return {
      mutationCount: sync.outbox.getState().mutations.length,
      draftCount: drafts.filter(({values}) => hasFields(values)).length,
      uploadCount: pendingUploads.listUploads().length,
    };
  }

  return {...sync, workspaceId: options.workspaceId, start, countUnsentWork};
}
