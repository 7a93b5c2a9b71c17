import {useStore} from 'zustand';

import {hasErrorCode} from '../api/errors';
import type {EditableResource} from '../domain/records';
import type {ListedTicket} from '../domain/ticketKeys';
import {getInvolvedIds} from '../sync/outbox/dependencies';
import {describeError} from '../utils/errorText';
import {useConnectivity} from './useConnectivity';
import {useWorkspaceRuntime} from './useRuntime';

export type DeletableResource = Exclude<EditableResource, 'tickets'>;

type DeletionOutcome =
  | {status: 'deleted'}
  | {status: 'inUse'; blockingTickets: ListedTicket[]}
  | {status: 'failed'; message: string};

interface RecordDeletion {
  /** Reports a refusal as an outcome, because the server can know references that are not cached. */
  attemptDeletion: () => Promise<DeletionOutcome>;
  /** Why Delete is unavailable, in the user's words, or null. */
  blockedReason: string | null;
}

export function useRecordDeletion(
  resource: DeletableResource,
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

  async function attemptDeletion(): Promise<DeletionOutcome> {
    try {
      await deleteRecord(resource, recordId);
      return {status: 'deleted'};
    } catch (error) {
      if (
        hasErrorCode(error, 'asset_in_use') ||
        hasErrorCode(error, 'record_in_use')
      ) {
        return {
          status: 'inUse',
          blockingTickets: error.body.blockingTickets ?? [],
        };
      }
      return {status: 'failed', message: describeError(error)};
    }
  }

  return {attemptDeletion, blockedReason: getBlockedReason()};
}
