import {useQuery} from '@tanstack/react-query';

import {
  acceptInvitation,
  declineInvitation,
  listInvitations,
} from '../../api/invitations';
import type {Invitation} from '../../api/types';
import {useAccountRuntime} from '../useRuntime';
import {useWorkspacesReload} from './useWorkspaces';

export interface ReceivedInvitations {
  invitations: Invitation[];
  isLoading: boolean;
  refetchInvitations: () => Promise<unknown>;
  /** Accepts the invitation and opens its workspace. */
  joinWorkspace: (invitationId: string) => Promise<void>;
  declineInvitation: (invitationId: string) => Promise<void>;
}

export function useReceivedInvitations(): ReceivedInvitations {
  const {client, workspaces} = useAccountRuntime();
  const reloadWorkspaces = useWorkspacesReload();
  const {
    data = [],
    isLoading,
    refetch,
  } = useQuery({
    queryKey: ['receivedInvitations'],
    queryFn: () => listInvitations(client),
  });

  return {
    invitations: data,
    isLoading,
    refetchInvitations: refetch,
    joinWorkspace: async invitationId => {
      const workspace = await acceptInvitation(client, invitationId).finally(
        () => void refetch(),
      );
      workspaces.selectWorkspace(workspace);
      reloadWorkspaces();
    },
    declineInvitation: invitationId =>
      declineInvitation(client, invitationId).finally(refetch),
  };
}
