import type {ApiClient} from './client';
import type {User} from './types';

export async function getCurrentUser(client: ApiClient): Promise<User> {
  const {data} = await client.get<User>('/me');
  return data;
}

export async function deleteSessions(client: ApiClient): Promise<void> {
  await client.delete('/me/sessions');
}
