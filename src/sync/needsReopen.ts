import {isClosedTicket} from './editing/ticketTransitions';
import {listRecordMutations} from './outbox/outboxStore';
import type {SyncContext} from './SyncContext';

/**
 * Whether the server refuses the ticket's uploads until the user reopens it. The shown
 * status cannot tell, because a queued Close and all that follows it wait for those uploads.
 */
export function needsReopen(
  {cache, outbox}: SyncContext,
  ticketId: string,
): boolean {
  const [nextMutation] = listRecordMutations(outbox, ticketId);
  return (
    isClosedTicket(cache.getRecord('tickets', ticketId)) &&
    nextMutation?.kind !== 'reopen'
  );
}
