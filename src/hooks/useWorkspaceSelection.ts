import {useStore} from 'zustand';

import type {WorkspaceSelection} from '../runtime/workspaceSelection';
import type {LocalWorkspace} from '../stores/workspaceStore';
import {useAccountRuntime} from './useRuntime';

interface Selection extends Pick<
  WorkspaceSelection,
  'selectWorkspace' | 'discardWorkspace'
> {
  selectedId: string | null;
  /** The workspaces from which the user was removed. */
  lostWorkspaces: LocalWorkspace[];
}

export function useWorkspaceSelection(): Selection {
  const {store, selectWorkspace, discardWorkspace} =
    useAccountRuntime().workspaces;
  const {selectedId, localWorkspaces} = useStore(store);
  return {
    selectedId,
    lostWorkspaces: Object.values(localWorkspaces).filter(
      ({hasAccess}) => !hasAccess,
    ),
    selectWorkspace,
    discardWorkspace,
  };
}
