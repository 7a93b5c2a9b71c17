import type {QueryClient} from '@tanstack/react-query';
import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';

import type {ApiClient} from '../api/client';
import type {User} from '../api/types';
import type {PlatformServices} from '../platform/PlatformServices';
import type {ConnectionStore} from '../stores/connectionStore';
import {startAccountQueries} from './accountQueries';
import {openAccountStorage} from './accountStorage';
import {createServerClient} from './createServerClient';
import {createWorkspaceRuntime} from './createWorkspaceRuntime';
import type {WorkspaceRuntime} from './createWorkspaceRuntime';
import type {StoreOpener} from './encryptedStorage';
import type {SessionTokens} from './sessionTokens';
import {createWorkspaceSelection} from './workspaceSelection';
import type {WorkspaceSelection} from './workspaceSelection';

/** Everything that belongs to one signed-in user on one server. */
export interface AccountRuntime {
  serverUrl: string;
  user: User;
  client: ApiClient;
  queryClient: QueryClient;
  workspaces: WorkspaceSelection;
  /** The running runtime of the selected workspace. */
  activeWorkspaceStore: StoreApi<{runtime: WorkspaceRuntime | null}>;
  /** Opens a workspace's local data without starting its synchronization. */
  openWorkspace: (workspaceId: string) => WorkspaceRuntime;
  stop: () => void;
  deleteLocalData: () => Promise<void>;
}

interface AccountRuntimeOptions {
  services: PlatformServices;
  openStore: StoreOpener;
  connectionStore: ConnectionStore;
  serverUrl: string;
  user: User;
  tokens: SessionTokens;
}

export function createAccountRuntime({
  services,
  openStore,
  connectionStore,
  serverUrl,
  user,
  tokens,
}: AccountRuntimeOptions): AccountRuntime {
  const {fileSystem} = services;
  const storage = openAccountStorage({
    openStore,
    fileSystem,
    serverUrl,
    userId: user.id,
  });
  const queries = startAccountQueries(storage.accountStore, connectionStore);
  const workspaces = createWorkspaceSelection(storage);
  const activeWorkspaceStore: AccountRuntime['activeWorkspaceStore'] =
    createStore(() => ({runtime: null}));

  function createClient(baseUrl: string): ApiClient {
    return createServerClient(baseUrl, {services, connectionStore, tokens});
  }

  function openWorkspace(workspaceId: string): WorkspaceRuntime {
    return createWorkspaceRuntime({
      services,
      workspaceId,
      userId: user.id,
      client: createClient(`${serverUrl}/w/${workspaceId}`),
      tokenSource: tokens,
      connectionStore,
      storage: storage.openWorkspaceStorage(workspaceId),
      onAccessLost: () => void workspaces.markAccessLost(workspaceId),
      onWorkspaceSettings: settings =>
        workspaces.updateSettings(workspaceId, settings),
    });
  }

  function activateWorkspace(workspaceId: string | null): void {
    activeWorkspaceStore.getState().runtime?.stop();
    const runtime = workspaceId === null ? null : openWorkspace(workspaceId);
    runtime?.start();
    activeWorkspaceStore.setState({runtime});
  }

  activateWorkspace(workspaces.store.getState().selectedId);
  const unsubscribeFromSelection = workspaces.store.subscribe(
    (state, previousState) => {
      if (state.selectedId !== previousState.selectedId) {
        activateWorkspace(state.selectedId);
      }
    },
  );

  function stop(): void {
    tokens.close();
    unsubscribeFromSelection();
    activeWorkspaceStore.getState().runtime?.stop();
    queries.stop();
  }

  async function deleteLocalData(): Promise<void> {
    const workspaceIds = Object.keys(
      workspaces.store.getState().localWorkspaces,
    );
    storage.accountStore.clearAll();
    await Promise.all(workspaceIds.map(storage.deleteWorkspaceData));
  }

  return {
    serverUrl,
    user,
    client: createClient(serverUrl),
    queryClient: queries.queryClient,
    workspaces,
    activeWorkspaceStore,
    openWorkspace,
    stop,
    deleteLocalData,
  };
}
