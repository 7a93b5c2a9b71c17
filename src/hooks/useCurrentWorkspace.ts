import {useStore} from 'zustand';

import type {Workspace} from '../api/types';
import {useAccountRuntime, useWorkspaceRuntime} from './useRuntime';

export function useCurrentWorkspace(): Workspace {
  const {workspaceId} = useWorkspaceRuntime();
  const workspace = useStore(
    useAccountRuntime().workspaces.store,
    state => state.localWorkspaces[workspaceId],
  );
  if (workspace === undefined) {
    throw new Error(`workspaceId ${workspaceId} is not in the workspace store`);
  }
  return workspace;
}
