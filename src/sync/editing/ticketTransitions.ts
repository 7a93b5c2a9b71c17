import type {EditableRecord, LocalTicket} from '../../domain/records';
import {getNextStatus} from '../../domain/ticketStatus';
import {applyTicketMutation} from '../outbox/applyTicketMutation';
import {
  createMutation,
  hasUnknownOutcome,
  isVersioned,
  renewMutation,
} from '../outbox/Mutation';
import type {Mutation} from '../outbox/Mutation';
import {toRecordBase} from './recordBase';

export function isClosedTicket(
  record: EditableRecord | undefined,
): record is LocalTicket {
  return (
    record !== undefined && 'status' in record && record.status === 'closed'
  );
}

/** If `record` is a ticket, removes each Start and Reopen that its status at that point makes redundant. */
export function removeRedundantTransitions(
  mutations: Mutation[],
  record: EditableRecord | undefined,
  userId: string,
): Mutation[] {
  if (!record || !('comments' in record)) {
    return mutations;
  }
  let expectedTicket = record;
  return mutations.filter(mutation => {
    if (mutation.recordId !== record.id) {
      return true;
    }
    const isRedundant =
      (mutation.kind === 'start' || mutation.kind === 'reopen') &&
      getNextStatus(expectedTicket.status, mutation.kind) === null;
    expectedTicket = applyTicketMutation(expectedTicket, mutation, userId);
    return !isRedundant;
  });
}

/** Whether a Reopen may precede `ticketMutations`, the pending mutations of a closed ticket. */
export function canReopenFirst(ticketMutations: readonly Mutation[]): boolean {
  const [firstMutation] = ticketMutations;
  return (
    firstMutation !== undefined &&
    firstMutation.kind !== 'reopen' &&
    !hasUnknownOutcome(firstMutation)
  );
}

/** If the Close is the only change since the base of `mutation`, the user who reopens the ticket has seen them all. */
function rebaseOverClose(
  mutation: Mutation,
  {id, version}: LocalTicket,
): Mutation {
  return mutation.recordId === id &&
    isVersioned(mutation) &&
    mutation.base.version === version - 1
    ? {...mutation, base: {...mutation.base, version}}
    : mutation;
}

/** Puts a Reopen ahead of the mutations that `closedTicket` has refused or would refuse. */
export function insertReopen(
  mutations: readonly Mutation[],
  closedTicket: LocalTicket,
  userId: string,
): Mutation[] {
  const firstMutation = mutations.find(
    ({recordId}) => recordId === closedTicket.id,
  );
  const reopen = createMutation(
    {resource: 'tickets', recordId: closedTicket.id},
    {kind: 'reopen', base: toRecordBase(closedTicket)},
  );
  return removeRedundantTransitions(
    mutations
      .flatMap(mutation =>
        mutation === firstMutation
          ? [reopen, renewMutation(mutation)]
          : mutation,
      )
      .map(mutation => rebaseOverClose(mutation, closedTicket)),
    closedTicket,
    userId,
  );
}
