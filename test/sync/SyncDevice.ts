import {setImmediate} from 'node:timers/promises';

import {createStore} from 'zustand';

import {createApiClient} from '../../src/api/client';
import type {User} from '../../src/api/types';
import type {KeyValueStore} from '../../src/platform/PlatformServices';
import {createConnectionStore} from '../../src/stores/connectionStore';
import {createSync} from '../../src/sync/createSync';
import type {Sync} from '../../src/sync/createSync';
import {findConflict} from '../../src/sync/editing/findConflict';
import type {Conflict} from '../../src/sync/editing/findConflict';
import type {Mutation} from '../../src/sync/outbox/Mutation';
import {listRecordMutations} from '../../src/sync/outbox/outboxStore';
import type {PendingUpload} from '../../src/sync/PendingUploads';
import {ownerUser, SERVER_URL, WORKSPACE_ID} from '../factories';
import {createAdapter} from '../fakeServer/createAdapter';
import type {Transport} from '../fakeServer/createAdapter';
import type {FakeServer} from '../fakeServer/FakeServer';
import {createFakeStore} from '../fakeServices/FakeKeyValueStorage';
import {FakeNetwork} from '../fakeServices/FakeNetwork';

/** Runs everything that waits for neither a timer nor a delayed request. It works with fake timers. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** The real synchronization code of one device, without screens, on the fake server. */
export class SyncDevice {
  readonly user: User;
  readonly network: FakeNetwork;
  readonly connectionStore = createConnectionStore();
  readonly uploadStore = createStore(() => ({uploads: [] as PendingUpload[]}));
  readonly storage = {
    cacheStore: this.createCrashableStore(),
    durableStore: this.createCrashableStore(),
  };
  hasLostAccess = false;
  sync: Sync;
  private readonly server: FakeServer;
  private readonly transport: Transport;
  private remainingWriteCount = Infinity;

  constructor(server: FakeServer, user = ownerUser, transport?: Transport) {
    this.server = server;
    this.user = user;
    this.network = new FakeNetwork(server);
    this.transport = transport ?? this.network.sendRequest;
    this.network.subscribe(isConnected =>
      this.connectionStore.setState({isConnected}),
    );
    this.sync = this.createProcess();
    this.sync.start();
  }

  get mutations(): Mutation[] {
    return this.sync.outbox.getState().mutations;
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

  /** Ends the process just before the storage write that follows the next `writeCount`. */
  crashAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  async restart(): Promise<void> {
    this.sync.stop();
    this.remainingWriteCount = Infinity;
    this.sync = this.createProcess();
    this.sync.start();
    await flushPromises();
  }

  async setConnected(isConnected: boolean): Promise<void> {
    this.network.setConnected(isConnected);
    await flushPromises();
  }

  private createProcess(): Sync {
    const tokenSource = this.server.createTokenSource(this.user);
    const sync: Sync = createSync({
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
      openSocket: options => this.network.openSocket(options),
      connectionStore: this.connectionStore,
      storage: this.storage,
      pendingUploads: {
        listUploads: () => this.uploadStore.getState().uploads,
        discardUploads: discardedId =>
          this.uploadStore.setState(({uploads}) => ({
            uploads: uploads.filter(({parentId}) => parentId !== discardedId),
          })),
        subscribe: this.uploadStore.subscribe,
      },
      onAccessLost: () => {
        this.hasLostAccess = true;
      },
      onWorkspaceSettings: () => {},
    });
    return sync;
  }

  private createCrashableStore(): KeyValueStore {
    const store = createFakeStore();
    const writeOrCrash = (write: () => void): void => {
      this.remainingWriteCount -= 1;
      return this.remainingWriteCount < 0 ? this.sync.stop() : write();
    };
    return {
      ...store,
      setString: (key, value) =>
        writeOrCrash(() => store.setString(key, value)),
      removeKey: key => writeOrCrash(() => store.removeKey(key)),
      clearAll: () => writeOrCrash(store.clearAll),
    };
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
