import type {Schemas, Workspace} from '../api/types';
import {
  createWorkspaceStore,
  putLocalWorkspace,
  removeLocalWorkspace,
  updateLocalWorkspace,
} from '../stores/workspaceStore';
import type {WorkspaceStore} from '../stores/workspaceStore';
import type {AccountStorage} from './accountStorage';

export interface WorkspaceSelection {
  store: WorkspaceStore;
  selectWorkspace: (workspace: Workspace) => void;
  updateSettings: (
    workspaceId: string,
    settings: Schemas['WorkspaceSettings'],
  ) => void;
  /** Closes the workspace and deletes its cache. Unsent work stays until `discardWorkspace`. */
  markAccessLost: (workspaceId: string) => Promise<void>;
  /** Closes the workspace and deletes everything that this device holds of it. */
  discardWorkspace: (workspaceId: string) => Promise<void>;
  /** Loads the user's workspaces, and applies them to those that have data on this device. */
  reconcileWorkspaces: (
    loadWorkspaces: () => Promise<Workspace[]>,
  ) => Promise<Workspace[]>;
}

export function createWorkspaceSelection(
  storage: AccountStorage,
): WorkspaceSelection {
  const store = createWorkspaceStore(storage.accountStore);

  function selectWorkspace(workspace: Workspace): void {
    putLocalWorkspace(store, {...workspace, hasAccess: true});
    store.setState({selectedId: workspace.id});
  }

  function deselectWorkspace(workspaceId: string): void {
    if (store.getState().selectedId === workspaceId) {
      store.setState({selectedId: null});
    }
  }

  async function markAccessLost(workspaceId: string): Promise<void> {
    deselectWorkspace(workspaceId);
    updateLocalWorkspace(store, workspaceId, {hasAccess: false});
    await storage.deleteWorkspaceCache(workspaceId);
  }

  async function discardWorkspace(workspaceId: string): Promise<void> {
    deselectWorkspace(workspaceId);
    removeLocalWorkspace(store, workspaceId);
    await storage.deleteWorkspaceData(workspaceId);
  }

  async function reconcileWorkspaces(
    loadWorkspaces: () => Promise<Workspace[]>,
  ): Promise<Workspace[]> {
    // Read before the request: the response omits a workspace that is joined while it is pending.
    const {localWorkspaces} = store.getState();
    const workspaces = await loadWorkspaces();
    for (const {id: localId, hasAccess} of Object.values(localWorkspaces)) {
      const workspace = workspaces.find(({id}) => id === localId);
      if (workspace) {
        updateLocalWorkspace(store, localId, {...workspace, hasAccess: true});
      } else if (hasAccess) {
        await markAccessLost(localId);
      }
    }
    return workspaces;
  }

  return {
    store,
    selectWorkspace,
    updateSettings: (workspaceId, settings) =>
      updateLocalWorkspace(store, workspaceId, settings),
    markAccessLost,
    discardWorkspace,
    reconcileWorkspaces,
  };
}
