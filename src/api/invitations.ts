import type {ApiClient} from './client';
import type {Invitation, Schemas, Workspace} from './types';

/** Lists the invitations to the user with an account's client, and a workspace's own with its client. */
export async function listInvitations(
  client: ApiClient,
): Promise<Invitation[]> {
  const {data} = await client.get<Schemas['InvitationList']>('/invitations');
  return data.items;
}

export async function acceptInvitation(
  accountClient: ApiClient,
  invitationId: string,
): Promise<Workspace> {
  const {data} = await accountClient.post<Workspace>(
    `/invitations/${invitationId}/accept`,
  );
  return data;
}

export async function declineInvitation(
  accountClient: ApiClient,
  invitationId: string,
): Promise<void> {
  await accountClient.post(`/invitations/${invitationId}/decline`);
}

export async function createInvitation(
  workspaceClient: ApiClient,
  body: Schemas['InvitationCreate'],
): Promise<void> {
  await workspaceClient.post('/invitations', body);
}

export async function deleteInvitation(
  workspaceClient: ApiClient,
  invitationId: string,
): Promise<void> {
  await workspaceClient.delete(`/invitations/${invitationId}`);
}
