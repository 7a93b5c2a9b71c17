import {useQuery} from '@tanstack/react-query';
import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

import {deleteMember} from '../../api/members';
import type {Schemas, Workspace} from '../../api/types';
import {
  createWorkspace,
  listWorkspaces,
  updateWorkspace,
} from '../../api/workspaces';
import {WORKSPACES_QUERY_KEY} from '../../runtime/accountQueries';
import {useAccountRuntime, useWorkspaceRuntime} from '../useRuntime';

export function useWorkspaces(): UseQueryResult<Workspace[]> {
  const {client, workspaces} = useAccountRuntime();
  return useQuery({
    queryKey: WORKSPACES_QUERY_KEY,
    queryFn: () => workspaces.reconcileWorkspaces(() => listWorkspaces(client)),
  });
}

/** Returns the function that reloads the user's workspaces in the background. */
export function useWorkspacesReload(): () => void {
  const {queryClient} = useAccountRuntime();
  return () =>
    void queryClient.invalidateQueries({queryKey: WORKSPACES_QUERY_KEY});
}

/** Returns the function that ends the user's membership and deletes the workspace's local data. */
export function useWorkspaceExit(): () => Promise<void> {
  const {queryClient, workspaces} = useAccountRuntime();
  const {client, userId, workspaceId} = useWorkspaceRuntime();
  return async () => {
    await deleteMember(client, userId);
    queryClient.setQueryData<Workspace[]>(WORKSPACES_QUERY_KEY, data =>
      data?.filter(({id}) => id !== workspaceId),
    );
    await workspaces.discardWorkspace(workspaceId);
  };
}

export function useWorkspaceCreation(): (name: string) => Promise<Workspace> {
  const {client} = useAccountRuntime();
  const reloadWorkspaces = useWorkspacesReload();
  // A repeated request has the same ID, so a lost response cannot create two workspaces.
  const [id] = useState(() => generateUuid());
  return async name => {
    const workspace = await createWorkspace(client, {id, name});
    reloadWorkspaces();
    return workspace;
  };
}

export function useWorkspaceUpdate(): (
  settings: Schemas['WorkspaceSettings'],
) => Promise<void> {
  const {client, workspaces} = useAccountRuntime();
  const {workspaceId} = useWorkspaceRuntime();
  const reloadWorkspaces = useWorkspacesReload();
  return async settings => {
    workspaces.updateSettings(
      workspaceId,
      await updateWorkspace(client, workspaceId, settings),
    );
    reloadWorkspaces();
  };
}
