import type {ApiClient} from './client';
import type {Schemas, Workspace} from './types';

export async function listWorkspaces(client: ApiClient): Promise<Workspace[]> {
  const {data} = await client.get<Schemas['WorkspaceList']>('/workspaces');
  return data.items;
}

export async function createWorkspace(
  client: ApiClient,
  body: Schemas['WorkspaceCreate'],
): Promise<Workspace> {
  const {data} = await client.post<Workspace>('/workspaces', body);
  return data;
}

export async function updateWorkspace(
  client: ApiClient,
  workspaceId: string,
  body: Schemas['WorkspacePatch'],
): Promise<Workspace> {
  const {data} = await client.patch<Workspace>(`/w/${workspaceId}`, body);
  return data;
}
