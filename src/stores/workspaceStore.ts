import type {StoreApi} from 'zustand';
import {shallow} from 'zustand/shallow';

import type {Workspace} from '../api/types';
import type {KeyValueStore} from '../platform/PlatformServices';
import {createPersistedStore} from './createPersistedStore';

/** A workspace that has data on this device. */
export interface LocalWorkspace extends Workspace {
  /** False after the user was removed. The entry remains until the user dismisses it. */
  hasAccess: boolean;
}

export interface WorkspaceState {
  selectedId: string | null;
  localWorkspaces: Record<string, LocalWorkspace>;
}

export type WorkspaceStore = StoreApi<WorkspaceState>;

export function createWorkspaceStore(storage: KeyValueStore): WorkspaceStore {
  return createPersistedStore<WorkspaceState>(storage, 'workspaces', {
    selectedId: null,
    localWorkspaces: {},
  });
}

export function putLocalWorkspace(
  store: WorkspaceStore,
  workspace: LocalWorkspace,
): void {
  store.setState(({localWorkspaces}) => ({
    localWorkspaces: {...localWorkspaces, [workspace.id]: workspace},
  }));
}

/** Does nothing when the workspace has no data on this device, or when no value differs. */
export function updateLocalWorkspace(
  store: WorkspaceStore,
  workspaceId: string,
  changes: Partial<LocalWorkspace>,
): void {
  const workspace = store.getState().localWorkspaces[workspaceId];
  if (workspace && !shallow(workspace, {...workspace, ...changes})) {
    putLocalWorkspace(store, {...workspace, ...changes});
  }
}

export function removeLocalWorkspace(
  store: WorkspaceStore,
  workspaceId: string,
): void {
  const {[workspaceId]: removedWorkspace, ...localWorkspaces} =
    store.getState().localWorkspaces;
  store.setState({localWorkspaces});
}
