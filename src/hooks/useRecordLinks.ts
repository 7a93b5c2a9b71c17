import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'zustand';

import {useSnackbar} from '../components/states/useSnackbar';
import type {RecordLink} from '../domain/recordLink';
import {describeError} from '../utils/errorText';
import {useWorkspaces} from './queries/useWorkspaces';
import {useAccountRuntime, useRuntime, useWorkspaceRuntime} from './useRuntime';

/** Selects the workspace of the pending link, or explains why the link cannot open. */
export function useLinkedWorkspace(): void {
  const {linkStore} = useRuntime();
  const {store, selectWorkspace} = useAccountRuntime().workspaces;
  const {refetch} = useWorkspaces();
  const showSnackbar = useSnackbar();
  const linkedId = useStore(linkStore, state => state.pendingLink?.workspaceId);

  const openWorkspace = useEffectEvent(async (workspaceId: string) => {
    const localWorkspace = store.getState().localWorkspaces[workspaceId];
    if (localWorkspace?.hasAccess) {
      selectWorkspace(localWorkspace);
      return;
    }
    const {data, error} = await refetch();
    const workspace = data?.find(({id}) => id === workspaceId);
    if (workspace) {
      selectWorkspace(workspace);
      return;
    }
    linkStore.setState({pendingLink: null});
    showSnackbar(
      error
        ? describeError(error)
        : 'This link is for a workspace that you are not a member of.',
    );
  });

  useEffect(() => {
    if (linkedId !== undefined) {
      void openWorkspace(linkedId);
    }
  }, [linkedId]);
}

/** Calls `onLink` once for each link into the current workspace. */
export function useLinkedRecord(onLink: (link: RecordLink) => void): void {
  const {linkStore} = useRuntime();
  const {workspaceId} = useWorkspaceRuntime();
  const pendingLink = useStore(linkStore, state => state.pendingLink);
  const handleLink = useEffectEvent(onLink);

  useEffect(() => {
    if (pendingLink?.workspaceId === workspaceId) {
      linkStore.setState({pendingLink: null});
      handleLink(pendingLink);
    }
  }, [linkStore, pendingLink, workspaceId]);
}
