import {hasNewRecordDraft} from '../stores/draftStore';
import {listRecordMutations} from './outbox/outboxStore';
import type {SyncContext} from './SyncContext';

/** False while the server has yet to accept the create of `parentId`, or a Reopen that precedes the upload. */
export function canUploadTo(
  {outbox, drafts}: SyncContext,
  parentId: string,
): boolean {
  const isDraft = hasNewRecordDraft(drafts, parentId);
  const nextTransition = listRecordMutations(outbox, parentId).find(({kind}) =>
    ['create', 'close', 'reopen'].includes(kind),
  );
  // A Close waits for the upload, so the upload must not wait for a Reopen behind it.
  return !isDraft && (!nextTransition || nextTransition.kind === 'close');
}
