import {v4 as generateUuid} from 'uuid';

import {hasFields} from '../../domain/records';
import type {FieldValues} from '../../domain/records';
import {
  findDraft,
  getDraftKey,
  putDraft,
  removeDrafts,
} from '../../stores/draftStore';
import type {Draft} from '../../stores/draftStore';
import {createMutation} from '../outbox/Mutation';
import type {CostFields, Operation, RecordBase} from '../outbox/Mutation';
import {appendMutation, listRecordMutations} from '../outbox/outboxStore';
import type {SyncContext} from '../SyncContext';
import {getCurrentBase} from './recordBase';
import {
  canReopenFirst,
  insertReopen,
  isClosedTicket,
} from './ticketTransitions';

export type TextDraftName = 'comment' | 'resolution';

export type TicketDraftName = TextDraftName | 'cost';

export interface TicketWrites {
  storeTextDraft: (name: TextDraftName, ticketId: string, text: string) => void;
  /** Empty `values` remove the draft. */
  storeCostDraft: (ticketId: string, values: FieldValues) => void;
  startTicket: (ticketId: string) => void;
  /** Also removes the comment draft. */
  addComment: (ticketId: string, body: string) => void;
  /** Also removes the cost draft. */
  addCost: (ticketId: string, fields: CostFields) => void;
  /** Also removes the resolution draft. */
  closeTicket: (ticketId: string, resolution: string) => void;
  reopenTicket: (ticketId: string) => void;
}

export function createTicketWrites(context: SyncContext): TicketWrites {
  const {userId, cache, outbox, drafts, pendingUploads} = context;

  function getBase(recordId: string): RecordBase {
    return getCurrentBase(context, {resource: 'tickets', recordId});
  }

  function enqueueOperation(
    recordId: string,
    operation: Operation,
    draft?: Draft,
  ): void {
    appendMutation(
      outbox,
      createMutation({resource: 'tickets', recordId}, operation, draft?.id),
    );
    if (draft) {
      removeDrafts(drafts, ({id}) => id === draft.id);
    }
  }

  function storeDraft(
    name: TicketDraftName,
    ticketId: string,
    values: FieldValues,
  ): void {
    const key = getDraftKey(name, ticketId);
    if (!hasFields(values)) {
      removeDrafts(drafts, draft => draft.key === key);
      return;
    }
    const draft = findDraft(drafts, key) ?? {
      key,
      id: generateUuid(),
      recordId: ticketId,
      base: name === 'resolution' ? getBase(ticketId) : null,
    };
    putDraft(drafts, {...draft, values});
  }

  return {
    storeTextDraft: (name, ticketId, text) =>
      storeDraft(name, ticketId, text === '' ? {} : {text}),

    storeCostDraft: (ticketId, values) => storeDraft('cost', ticketId, values),

    startTicket(ticketId) {
      enqueueOperation(ticketId, {kind: 'start', base: getBase(ticketId)});
    },

    addComment(ticketId, body) {
      enqueueOperation(
        ticketId,
        {kind: 'comment', childId: generateUuid(), fields: {body}},
        findDraft(drafts, getDraftKey('comment', ticketId)),
      );
    },

    addCost(ticketId, fields) {
      enqueueOperation(
        ticketId,
        {kind: 'cost', childId: generateUuid(), fields},
        findDraft(drafts, getDraftKey('cost', ticketId)),
      );
    },

    closeTicket(ticketId, resolution) {
      const draft = findDraft(drafts, getDraftKey('resolution', ticketId));
      const base = draft?.base ?? getBase(ticketId);
      const uploadIds = pendingUploads
        .listUploads()
        .filter(({parentId}) => parentId === ticketId)
        .map(({id}) => id);
      enqueueOperation(
        ticketId,
        {kind: 'close', base, fields: {resolution}, uploadIds},
        draft,
      );
    },

    reopenTicket(ticketId) {
      const cachedTicket = cache.getRecord('tickets', ticketId);
      if (
        isClosedTicket(cachedTicket) &&
        canReopenFirst(listRecordMutations(outbox, ticketId))
      ) {
        outbox.setState(({mutations}) => ({
          mutations: insertReopen(mutations, cachedTicket, userId),
        }));
      } else {
        enqueueOperation(ticketId, {kind: 'reopen', base: getBase(ticketId)});
      }
    },
  };
}
