import {useStore} from 'zustand';

import type {Workspace} from '../api/types';
import {useRecord} from './useRecords';
import {useAccountRuntime, useWorkspaceRuntime} from './useRuntime';

export function useCurrentWorkspace(): Workspace {
  const {workspaceId, userId} = useWorkspaceRuntime();
  const workspace = useStore(
    useAccountRuntime().workspaces.store,
    state => state.localWorkspaces[workspaceId],
  );
  // The change feed reports a new role sooner than the list of workspaces does.
  const member = useRecord('members', userId);
  if (workspace === undefined) {
    throw new Error(`workspaceId ${workspaceId} is not in the workspace store`);
  }
  return {...workspace, role: member?.role ?? workspace.role};
}
