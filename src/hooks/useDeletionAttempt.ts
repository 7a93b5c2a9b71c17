import {hasErrorCode} from '../api/errors';
import type {ListedTicket} from '../domain/ticketKeys';
import {describeError} from '../utils/errorText';
import {useRecordDeletion} from './useRecordDeletion';

export type DeletableResource = Parameters<typeof useRecordDeletion>[0];

type DeletionOutcome =
  | {status: 'deleted'}
  | {status: 'inUse'; blockingTickets: ListedTicket[]}
  | {status: 'failed'; message: string};

interface DeletionAttempt {
  blockedReason: string | null;
  attemptDeletion: () => Promise<DeletionOutcome>;
}

/** Reports a refusal as an outcome, because the server can know references that are not cached. */
export function useDeletionAttempt(
  resource: DeletableResource,
  recordId: string,
): DeletionAttempt {
  const {deleteRecord, blockedReason} = useRecordDeletion(resource, recordId);

  async function attemptDeletion(): Promise<DeletionOutcome> {
    try {
      await deleteRecord();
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

  return {blockedReason, attemptDeletion};
}
