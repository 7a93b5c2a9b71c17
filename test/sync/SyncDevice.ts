import {setImmediate} from 'node:timers/promises';

import {createApiClient} from '../../src/api/client';
import type {User} from '../../src/api/types';
import type {Upload} from '../../src/domain/files';
import {createWorkspaceRuntime} from '../../src/runtime/createWorkspaceRuntime';
import type {WorkspaceRuntime} from '../../src/runtime/createWorkspaceRuntime';
import {createConnectionStore} from '../../src/stores/connectionStore';
import {findConflict} from '../../src/sync/editing/findConflict';
import type {Conflict} from '../../src/sync/editing/findConflict';
import type {Mutation} from '../../src/sync/outbox/Mutation';
import {listRecordMutations} from '../../src/sync/outbox/outboxStore';
import {ownerUser, SERVER_URL, WORKSPACE_ID} from '../factories';
import {createAdapter} from '../fakeServer/createAdapter';
import type {Transport} from '../fakeServer/createAdapter';
import type {FakeServer} from '../fakeServer/FakeServer';
import {createFakeServices} from '../fakeServices/createFakeServices';
import type {FakeServices} from '../fakeServices/createFakeServices';
import {createFakeStore} from '../fakeServices/FakeKeyValueStorage';
import type {FakeNetwork} from '../fakeServices/FakeNetwork';
import {FakeProcess} from './FakeProcess';

/** Runs everything that waits for neither a timer nor a delayed request. It works with fake timers. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** The real synchronization and upload code of one device, without screens, on the fake server. */
export class SyncDevice {
  readonly user: User;
  readonly services: FakeServices;
  readonly network: FakeNetwork;
  readonly connectionStore = createConnectionStore();
  readonly storage = {
    cacheStore: createFakeStore(),
    durableStore: createFakeStore(),
  };
  hasLostAccess = false;
  sync!: WorkspaceRuntime;
  private process!: FakeProcess;
  private readonly server: FakeServer;
  private readonly transport: Transport;

  constructor(server: FakeServer, user = ownerUser, transport?: Transport) {
    this.server = server;
    this.user = user;
    this.services = createFakeServices(server, user);
    this.network = this.services.connectivity;
    this.transport = transport ?? this.network.sendRequest;
    this.network.subscribe(isConnected =>
      this.connectionStore.setState({isConnected}),
    );
    this.startProcess();
  }

  get mutations(): Mutation[] {
    return this.sync.outbox.getState().mutations;
  }

  get uploads(): Upload[] {
    return this.sync.uploads.listUploads();
  }

  get hasCrashed(): boolean {
    return this.sync.stopSignal.aborted;
  }

  findConflict({resource, recordId}: Mutation): Conflict | null {
    return findConflict(
      listRecordMutations(this.sync.outbox, recordId),
      this.sync.cache.getRecord(resource, recordId),
    );
  }

  setUploads(uploads: Upload[]): void {
    this.sync.uploads.stateStore.setState({uploads});
  }

  crashAfterWrites(writeCount: number): void {
    this.process.crashAfterWrites(writeCount);
  }

  async restart(): Promise<void> {
    this.sync.stop();
    this.crashAfterWrites(0);
    this.startProcess();
    await flushPromises();
  }

  async setConnected(isConnected: boolean): Promise<void> {
    this.network.setConnected(isConnected);
    await flushPromises();
  }

  private startProcess(): void {
    const process = new FakeProcess(() => sync.stop());
    const tokenSource = this.server.createTokenSource(this.user);
    const sync: WorkspaceRuntime = createWorkspaceRuntime({
      services: {
        ...this.services,
        openSocket: options => this.network.openSocket(options),
        fileSystem: process.wrapFileSystem(this.services.fileSystem),
      },
      workspaceId: WORKSPACE_ID,
      userId: this.user.id,
      client: createApiClient({
        baseUrl: `${SERVER_URL}/w/${WORKSPACE_ID}`,
        adapter: createAdapter(async request =>
          sync.stopSignal.aborted ? null : this.transport(request),
        ),
        tokenSource,
        onReachabilityChange: isServerReachable =>
          this.connectionStore.setState({isServerReachable}),
      }),
      tokenSource,
      connectionStore: this.connectionStore,
      storage: {
        cacheStore: process.wrapStore(this.storage.cacheStore),
        durableStore: process.wrapStore(this.storage.durableStore),
        uploadDirectory: '/durable/uploads',
        downloadDirectory: '/cache/downloads',
      },
      onAccessLost: () => {
        this.hasLostAccess = true;
      },
      onWorkspaceSettings: () => {},
    });
    this.process = process;
    this.sync = sync;
    sync.start();
  }
}

/** Resolves a device that has finished its first pull. Use fake timers, so that no retry outlives the test. */
export async function startDevice(
  server: FakeServer,
  user = ownerUser,
): Promise<SyncDevice> {
  const device = new SyncDevice(server, user);
  await flushPromises();
  return device;
}
