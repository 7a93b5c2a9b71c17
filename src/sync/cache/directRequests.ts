import {hasErrorCode} from '../../api/errors';
import {getTicket, sendDelete} from '../../api/records';
import type {FileRecord} from '../../api/types';
import {getParentResource} from '../../domain/files';
import type {EditableResource} from '../../domain/records';
import {removeDrafts} from '../../stores/draftStore';
import {replaceCosts} from '../outbox/applyTicketMutation';
import type {SyncContext} from '../SyncContext';
import type {RecordCache} from './recordCache';

type FileReference = Pick<FileRecord, 'id' | 'parentType' | 'parentId'>;

/** Requests that need a connection, and whose result goes into the cache. Each rejects with the request's error. */
export interface DirectRequests {
  fetchTicket: (ticketId: string) => Promise<void>;
  deleteRecord: (resource: EditableResource, recordId: string) => Promise<void>;
  deleteCost: (ticketId: string, costId: string) => Promise<void>;
  /** Runs `completeUpload`, and adds the ready file to its parent. */
  storeFile: (completeUpload: () => Promise<FileRecord>) => Promise<FileRecord>;
  /** Runs `deleteFile`, and removes `file` from its parent. */
  removeFile: (
    file: FileReference,
    deleteFile: () => Promise<void>,
  ) => Promise<void>;
}

/** A delete has reached its goal if the record is already gone. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

function replaceFile(
  cache: RecordCache,
  reference: FileReference,
  replacement: FileRecord[],
): void {
  const resource = getParentResource(reference);
  const parent = cache.getRecord(resource, reference.parentId);
  if (!parent) {
    return;
  }
  const files = parent.files
    .filter(({id}) => id !== reference.id)
    .concat(replacement);
  const firstImageId = files.find(({kind}) => kind === 'image')?.id ?? null;
  cache.putRecord(
    resource,
    'firstImageId' in parent
      ? {...parent, files, firstImageId}
      : {...parent, files},
  );
}

export function createDirectRequests({
  client,
  cache,
  writeCache,
  drafts,
}: SyncContext): DirectRequests {
  return {
    fetchTicket: ticketId =>
      writeCache(async () => {
        cache.putRecord('tickets', await getTicket(client, ticketId));
      }),

    deleteRecord: (resource, recordId) =>
      writeCache(async () => {
        await sendDelete(client, resource, recordId).catch(ignoreNotFound);
        cache.removeRecord(resource, recordId);
        removeDrafts(drafts, draft => draft.recordId === recordId);
      }),

    deleteCost: (ticketId, costId) =>
      writeCache(async () => {
        await sendDelete(client, 'costs', costId).catch(ignoreNotFound);
        const ticket = cache.getRecord('tickets', ticketId);
        if (ticket) {
          const costs = ticket.costs.filter(({id}) => id !== costId);
          cache.putRecord('tickets', replaceCosts(ticket, costs));
        }
      }),

    storeFile: completeUpload =>
      writeCache(async () => {
        const file = await completeUpload();
        replaceFile(cache, file, [file]);
        return file;
      }),

    removeFile: (file, deleteFile) =>
      writeCache(async () => {
        await deleteFile().catch(ignoreNotFound);
        replaceFile(cache, file, []);
      }),
  };
}
