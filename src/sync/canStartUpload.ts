import {hasNewRecordDraft} from '../stores/draftStore';
import {listRecordMutations} from './outbox/outboxStore';
import type {PendingUpload} from './PendingUploads';
import type {SyncContext} from './SyncContext';

/** False while the server has yet to accept the create of the parent, or a Reopen that precedes the upload. */
export function canStartUpload(
  {outbox, drafts}: SyncContext,
  {id, parentId}: PendingUpload,
): boolean {
  for (const mutation of listRecordMutations(outbox, parentId)) {
    if (mutation.kind === 'create' || mutation.kind === 'reopen') {
      return false;
    }
    // This Close waits for the upload, so the upload must not wait for a Reopen behind it.
    if (mutation.kind === 'close' && mutation.uploadIds.includes(id)) {
      return true;
    }
  }
  return !hasNewRecordDraft(drafts, parentId);
}
