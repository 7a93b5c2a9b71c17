import type {ApiClient} from '../api/client';
import type {ConnectionStore} from '../stores/connectionStore';
import type {DraftStore} from '../stores/draftStore';
import type {CacheWriter} from './cache/cacheWriter';
import type {RecordCache, RecordSource} from './cache/recordCache';
import type {OutboxStore} from './outbox/outboxStore';
import type {PendingUploads} from './PendingUploads';

/** The state that the parts of one workspace's synchronization share. */
export interface SyncContext {
  userId: string;
  client: ApiClient;
  connectionStore: ConnectionStore;
  cache: RecordCache;
  writeCache: CacheWriter;
  /** The cached records with the pending mutations applied. */
  records: RecordSource;
  outbox: OutboxStore;
  drafts: DraftStore;
  pendingUploads: PendingUploads;
  stopSignal: AbortSignal;
  /** Called when the server answers `workspace_not_found`. */
  onAccessLost: () => void;
}
