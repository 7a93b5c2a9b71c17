import type {ApiClient} from './client';
import type {Role} from './types';

export async function updateMemberRole(
  client: ApiClient,
  userId: string,
  role: Role,
): Promise<void> {
  await client.patch(`/members/${userId}`, {role});
}

export async function deleteMember(
  client: ApiClient,
  userId: string,
): Promise<void> {
  await client.delete(`/members/${userId}`);
}
