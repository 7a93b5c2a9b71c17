import {useMemo} from 'react';

import {findDraft, getDraftKey} from '../stores/draftStore';
import type {Sync} from '../sync/createSync';
import type {TicketDraftName} from '../sync/editing/ticketWrites';
import {hasUnknownOutcome} from '../sync/outbox/Mutation';
import type {CostFields, Mutation} from '../sync/outbox/Mutation';
import {
  listRecordMutations,
  replaceMutations,
} from '../sync/outbox/outboxStore';
import {useWorkspaceRuntime} from './useRuntime';

/** Each action but `deleteCost` is stored in the outbox before it returns. */
interface TicketActions {
  startTicket: () => void;
  assignToMe: () => void;
  /** `body` is the text of the ticket's comment draft. */
  addComment: (body: string) => void;
  /** `fields` are the parsed values of the ticket's cost draft. */
  addCost: (fields: CostFields) => void;
  /** Needs a connection unless the line is unsent. Rejects with the request's error. */
  deleteCost: (costId: string) => Promise<void>;
  closeTicket: (resolution: string) => void;
  reopenTicket: () => void;
}

async function deleteCost(
  sync: Sync,
  ticketId: string,
  costId: string,
): Promise<void> {
  const pendingCost = listRecordMutations(sync.outbox, ticketId).find(
    mutation => mutation.kind === 'cost' && mutation.childId === costId,
  );
  if (!pendingCost || hasUnknownOutcome(pendingCost)) {
    await sync.deleteCost(ticketId, costId);
  }
  replaceMutations(sync.outbox, mutation =>
    mutation.id === pendingCost?.id ? [] : mutation,
  );
}

function createTicketActions(sync: Sync, ticketId: string): TicketActions {
  const {writes, outbox, userId} = sync;

  function ignoreRepeatedTap(kind: Mutation['kind'], write: () => void): void {
    const lastMutation = listRecordMutations(outbox, ticketId).pop();
    if (lastMutation?.kind !== kind) {
      write();
    }
  }

  /** The first of repeated taps removes the draft. */
  function submitDraftOnce(name: TicketDraftName, write: () => void): void {
    if (findDraft(sync.drafts, getDraftKey(name, ticketId))) {
      write();
    }
  }

  return {
    startTicket: () =>
      ignoreRepeatedTap('start', () => writes.startTicket(ticketId)),
    assignToMe: () =>
      writes.editRecord('tickets', ticketId, {assigneeId: userId}),
    addComment: body =>
      submitDraftOnce('comment', () => writes.addComment(ticketId, body)),
    addCost: fields =>
      submitDraftOnce('cost', () => writes.addCost(ticketId, fields)),
    deleteCost: costId => deleteCost(sync, ticketId, costId),
    closeTicket: resolution =>
      ignoreRepeatedTap('close', () =>
        writes.closeTicket(ticketId, resolution),
      ),
    reopenTicket: () =>
      ignoreRepeatedTap('reopen', () => writes.reopenTicket(ticketId)),
  };
}

export function useTicketActions(ticketId: string): TicketActions {
  const runtime = useWorkspaceRuntime();
  return useMemo(
    () => createTicketActions(runtime, ticketId),
    [runtime, ticketId],
  );
}
