import {createHash} from 'node:crypto';

import type {Login} from '../../dev/Login';
import type {
  Asset,
  FileRecord,
  Invitation,
  Role,
  Schemas,
  Site,
  Ticket,
  Workspace,
} from '../../src/api/types';
import {CHUNK_SIZE_BYTES} from '../../src/config/limits';
import type {TestFile} from './files';
import {getTestRun} from './testRun';

/** Calls the real server as one user. A status other than 2xx rejects. */
export class UserApi {
  constructor(
    private readonly login: Login,
    private readonly basePath = '',
  ) {}

  async get<Result>(path: string): Promise<Result> {
    return (await this.sendRequest('GET', path)).json();
  }

  async post<Result>(path: string, body: object): Promise<Result> {
    return (await this.sendRequest('POST', path, body)).json();
  }

  async patch<Result>(path: string, body: object): Promise<Result> {
    return (await this.sendRequest('PATCH', path, body)).json();
  }

  async delete(path: string): Promise<void> {
    await this.sendRequest('DELETE', path);
  }

  async sendRequest(
    method: string,
    path: string,
    body?: object,
  ): Promise<Response> {
    const response = await fetch(
      getTestRun().serverUrl + this.basePath + path,
      {
        method,
        headers: {
          Authorization: `Bearer ${this.login.token}`,
          ...(body && {'Content-Type': 'application/json'}),
        },
        body: JSON.stringify(body),
      },
    );
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    return response;
  }
}

/** Paths are relative to `/w/<id>`. */
export class WorkspaceApi extends UserApi {
  constructor(
    login: Login,
    readonly workspace: Workspace,
  ) {
    super(login, `/w/${workspace.id}`);
  }

  createTicket(fields: Schemas['TicketCreate']): Promise<Ticket> {
    return this.post('/tickets', fields);
  }

  getTicket(ticketId: string): Promise<Ticket> {
    return this.get(`/tickets/${ticketId}`);
  }

  async listTickets(): Promise<Schemas['TicketPage']['items']> {
    return (await this.get<Schemas['TicketPage']>('/tickets?limit=200')).items;
  }

  closeTicket({id, version}: Ticket, resolution: string): Promise<Ticket> {
    return this.post(`/tickets/${id}/close`, {version, resolution});
  }

  createSite(fields: Schemas['SiteCreate']): Promise<Site> {
    return this.post('/sites', fields);
  }

  createAsset(fields: Schemas['AssetCreate']): Promise<Asset> {
    return this.post('/assets', fields);
  }

  async addMember(login: Login, role: Role = 'admin'): Promise<void> {
    const {id} = await this.post<Invitation>('/invitations', {
      email: login.email,
      role,
    });
    await new UserApi(login).sendRequest('POST', `/invitations/${id}/accept`);
  }

  async uploadFile(
    target: Pick<Schemas['FileCreate'], 'parentType' | 'parentId' | 'kind'>,
    {name, mimeType, buffer}: TestFile,
  ): Promise<FileRecord> {
    const {id, chunkCount} = await this.post<FileRecord>('/files', {
      ...target,
      fileName: name,
      mimeType,
      sizeBytes: buffer.length,
      sha256: createHash('sha256').update(buffer).digest('hex'),
    });
    for (let index = 0; index < chunkCount; index++) {
      const start = index * CHUNK_SIZE_BYTES;
      await this.sendRequest('PUT', `/files/${id}/chunks/${index}`, {
        data: buffer.toString('base64', start, start + CHUNK_SIZE_BYTES),
      });
    }
    return (await this.sendRequest('POST', `/files/${id}/complete`)).json();
  }

  async downloadFile(fileId: string): Promise<Buffer> {
    const response = await this.sendRequest('GET', `/files/${fileId}/content`);
    return Buffer.from(await response.arrayBuffer());
  }
}
