import {isNewRecordDraft, removeDrafts} from '../../stores/draftStore';
import type {Draft} from '../../stores/draftStore';
import type {SyncContext} from '../SyncContext';

/** The uploads of a new record go with its draft. */
export function discardDraft(
  {drafts, pendingUploads}: SyncContext,
  draft: Draft,
): void {
  if (isNewRecordDraft(draft)) {
    pendingUploads.discardUploads(draft.recordId);
  }
  removeDrafts(drafts, ({key}) => key === draft.key);
}
