import {useStore} from 'zustand';

import type {EditableResource} from '../domain/records';
import {getInvolvedIds} from '../sync/outbox/dependencies';
import {useConnectivity} from './useConnectivity';
import {useWorkspaceRuntime} from './useRuntime';

export interface RecordDeletion {
  /** Rejects with the request's error. */
  deleteRecord: () => Promise<void>;
  /** Why Delete is unavailable, in the user's words, or null. */
  blockedReason: string | null;
}

export function useRecordDeletion(
  resource: Exclude<EditableResource, 'tickets'>,
  recordId: string,
): RecordDeletion {
  const {outbox, deleteRecord} = useWorkspaceRuntime();
  const {isOnline} = useConnectivity();
  const hasPendingChanges = useStore(outbox, ({mutations}) =>
    mutations.some(mutation => getInvolvedIds(mutation).includes(recordId)),
  );

  function getBlockedReason(): string | null {
    if (!isOnline) {
      return 'Deleting needs a connection.';
    }
    return hasPendingChanges ? 'A pending change still uses this.' : null;
  }

  return {
    deleteRecord: () => deleteRecord(resource, recordId),
    blockedReason: getBlockedReason(),
  };
}
