import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {
  createInvitation,
  deleteInvitation,
  listInvitations,
} from '../../api/invitations';
import type {Invitation, Schemas} from '../../api/types';
import {useCurrentWorkspace} from '../useCurrentWorkspace';
import {useMembers} from '../useMembers';
import {useWorkspaceRuntime} from '../useRuntime';

export interface SentInvitations {
  invitations: Invitation[];
  hasFailed: boolean;
  refetchInvitations: () => void;
  /** Sends the mail again when the address is already invited. */
  sendInvitation: (body: Schemas['InvitationCreate']) => Promise<void>;
  revokeInvitation: (invitationId: string) => Promise<void>;
}

/** The workspace's pending invitations. The list is empty for a member who is not an owner. */
export function useSentInvitations(): SentInvitations {
  const {client, workspaceId} = useWorkspaceRuntime();
  const isOwner = useCurrentWorkspace().role === 'owner';
  // Invitations are not in the change feed, but an accepted one arrives as a member.
  const memberCount = useMembers().length;
  const {
    data = [],
    isLoadingError,
    refetch,
  } = useQuery({
    queryKey: ['sentInvitations', workspaceId, isOwner, memberCount],
    queryFn: async () => (isOwner ? listInvitations(client) : []),
    placeholderData: keepPreviousData,
  });

  return {
    invitations: data,
    hasFailed: isLoadingError,
    refetchInvitations: () => void refetch(),
    sendInvitation: async body => {
      await createInvitation(client, body);
      await refetch();
    },
    revokeInvitation: invitationId =>
      deleteInvitation(client, invitationId).finally(refetch),
  };
}
