import type {ApiClient} from './client';
import type {ChangePage} from './types';

export async function getChanges(
  client: ApiClient,
  cursor: string | undefined,
): Promise<ChangePage> {
  const {data} = await client.get<ChangePage>('/changes', {params: {cursor}});
  return data;
}

export function getRealtimeUrl(client: ApiClient): string {
  return client.getUri({url: '/realtime'}).replace(/^http/, 'ws');
}
