import {useEffect, useState, useSyncExternalStore} from 'react';

import {hasErrorCode} from '../api/errors';
import type {LocalTicket} from '../domain/records';
import {useConnectivity} from './useConnectivity';
import {useWorkspaceRuntime} from './useRuntime';

type TicketState =
  | {status: 'ready'; ticket: LocalTicket}
  | {status: 'loading'}
  | {status: 'failed'; error: unknown; retry: () => void}
  | {status: 'deleted'};

/** Returns a full ticket with its pending mutations applied. One that is not cached is fetched and stored. */
export function useTicket(ticketId: string): TicketState {
  const {records, fetchTicket} = useWorkspaceRuntime();
  const {isOnline} = useConnectivity();
  const ticket = useSyncExternalStore(records.subscribe, () =>
    records.getRecord('tickets', ticketId),
  );
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState<{
    requestKey: string;
    error: unknown;
  }>();
  // A new key starts a new request, and hides the failure of the previous one.
  const requestKey = ticket ? null : `${ticketId}/${retryCount}/${isOnline}`;

  useEffect(() => {
    if (requestKey !== null) {
      fetchTicket(ticketId).catch(error => setFailure({requestKey, error}));
    }
  }, [fetchTicket, ticketId, requestKey]);

  if (ticket) {
    return {status: 'ready', ticket};
  }
  if (failure?.requestKey !== requestKey) {
    return {status: 'loading'};
  }
  if (hasErrorCode(failure.error, 'not_found')) {
    return {status: 'deleted'};
  }
  return {
    status: 'failed',
    error: failure.error,
    retry: () => setRetryCount(retryCount + 1),
  };
}
