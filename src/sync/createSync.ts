import {getRealtimeUrl} from '../api/changes';
import type {ApiClient, TokenSource} from '../api/client';
import {hasFields} from '../domain/records';
import type {KeyValueStore, SocketFactory} from '../platform/PlatformServices';
import type {ConnectionStore} from '../stores/connectionStore';
import {
  createDraftStore,
  isNewRecordDraft,
  removeDrafts,
} from '../stores/draftStore';
import {createCacheWriter} from './cache/cacheWriter';
import {createChangePuller} from './cache/changePuller';
import type {ChangePuller, PullListeners} from './cache/changePuller';
import {createDirectRequests} from './cache/directRequests';
import type {DirectRequests} from './cache/directRequests';
import {evictClosedTickets} from './cache/evictClosedTickets';
import {createRecordCache} from './cache/recordCache';
import {canStartUpload} from './canStartUpload';
import {createRecordWrites} from './editing/recordWrites';
import type {RecordWrites} from './editing/recordWrites';
import {createTicketWrites} from './editing/ticketWrites';
import type {TicketWrites} from './editing/ticketWrites';
import {guardWrites} from './guardWrites';
import {startLiveUpdates} from './liveUpdates';
import {createOutboxRunner} from './outbox/outboxRunner';
import {createOutboxStore, findMutation} from './outbox/outboxStore';
import type {PendingUpload, PendingUploads} from './PendingUploads';
import {createRecordView} from './recordView';
import type {SyncContext} from './SyncContext';
import {createSyncTriggers} from './syncTriggers';

export interface SyncOptions extends PullListeners {
  workspaceId: string;
  userId: string;
  client: ApiClient;
  tokenSource: TokenSource;
  openSocket: SocketFactory;
  connectionStore: ConnectionStore;
  storage: {cacheStore: KeyValueStore; durableStore: KeyValueStore};
  pendingUploads: PendingUploads;
  onAccessLost: () => void;
}

export interface Sync extends SyncContext, ChangePuller, DirectRequests {
  /** The durable store, which ignores writes after `stop`. */
  durableStore: KeyValueStore;
  writes: RecordWrites & TicketWrites;
  /** Sends the outbox now, without waiting for a retry delay. */
  sendMutations: () => Promise<void>;
  canStartUpload: (upload: PendingUpload) => boolean;
  /** Empties the cache and starts to reload it. Unsent work stays. */
  clearCache: () => Promise<void>;
  setForeground: (isForeground: boolean) => void;
  start: () => void;
  /** Final: nothing is sent or stored afterwards. */
  stop: () => void;
}

/** Removes the drafts that hold nothing, and those that a crash left behind after their Save. */
function removeObsoleteDrafts({drafts, outbox}: SyncContext): void {
  removeDrafts(
    drafts,
    draft =>
      findMutation(outbox, draft.id) !== undefined ||
      // The empty draft of a new record keeps the ID that its uploads refer to.
      (!hasFields(draft.values) && !isNewRecordDraft(draft)),
  );
}

/** Builds the synchronization of one workspace. Nothing is sent or stored before `start`. */
export function createSync(options: SyncOptions): Sync {
  const {workspaceId, userId, client, storage} = options;
  const stopController = new AbortController();
  const stopSignal = stopController.signal;
  const durableStore = guardWrites(storage.durableStore, stopSignal);
  const cache = createRecordCache(guardWrites(storage.cacheStore, stopSignal));
  const outbox = createOutboxStore(durableStore);
  const context: SyncContext = {
    userId,
    client,
    connectionStore: options.connectionStore,
    cache,
    writeCache: createCacheWriter(cache, stopSignal),
    records: createRecordView(cache, outbox, {workspaceId, userId}),
    outbox,
    drafts: createDraftStore(durableStore),
    pendingUploads: options.pendingUploads,
    stopSignal,
    onAccessLost: () => !stopSignal.aborted && options.onAccessLost(),
  };

  const {pullChanges, pullStore} = createChangePuller(context, options);
  // A rejection usually means that the cache is behind.
  const sendMutations = createOutboxRunner(context, pullChanges);
  const triggers = createSyncTriggers(context, {
    pullChanges,
    sendMutations,
    startLiveUpdates: () =>
      startLiveUpdates({
        url: getRealtimeUrl(client),
        openSocket: options.openSocket,
        tokenSource: options.tokenSource,
        getCachedRevision: () => cache.getPosition()?.revision,
        pullChanges,
      }),
  });

  return {
    ...context,
    ...createDirectRequests(context),
    durableStore,
    writes: {...createRecordWrites(context), ...createTicketWrites(context)},
    pullChanges,
    pullStore,
    sendMutations,
    canStartUpload: upload => canStartUpload(context, upload),
    async clearCache() {
      await context.writeCache(cache.clear);
      void pullChanges();
    },
    setForeground: triggers.setForeground,
    start() {
      removeObsoleteDrafts(context);
      // No request is running yet, so this needs no task of the cache writer.
      evictClosedTickets(context);
      triggers.start();
    },
    stop: () => stopController.abort(),
  };
}
