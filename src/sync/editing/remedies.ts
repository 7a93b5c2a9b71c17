import {v4 as generateUuid} from 'uuid';

import {REFERENCE_FIELDS} from '../../domain/records';
import type {EditableRecord} from '../../domain/records';
import {removeDrafts} from '../../stores/draftStore';
import {listDependents} from '../outbox/dependencies';
import {
  createMutation,
  hasUnknownOutcome,
  renewMutation,
} from '../outbox/Mutation';
import type {Mutation} from '../outbox/Mutation';
import {findMutation, replaceMutations} from '../outbox/outboxStore';
import type {SyncContext} from '../SyncContext';
import {findConflict} from './findConflict';
import {getCurrentBase} from './recordBase';
import {isClosedTicket} from './ticketTransitions';

export type Remedy = 'review' | 'reopen' | 'edit' | 'recreate' | 'retry';

/** What else goes when a mutation is discarded. */
export interface DiscardScope {
  dependents: Mutation[];
  /** The records that will never be created. */
  abandonedIds: string[];
  uploadCount: number;
}

/** Returns what the user can do about a rejected mutation, besides discarding it. */
export function getRemedy(
  rejected: Mutation,
  cachedRecord: EditableRecord | undefined,
): Remedy {
  const {kind, resource, rejection} = rejected;
  switch (rejection?.code) {
    case 'stale_version':
      return findConflict([rejected], cachedRecord) ? 'review' : 'retry';
    case 'ticket_closed':
    case 'invalid_transition':
      return isClosedTicket(cachedRecord) && kind !== 'reopen'
        ? 'reopen'
        : 'retry';
    case 'validation_failed':
    case 'inventory_used':
      return kind === 'create' || (kind === 'edit' && cachedRecord)
        ? 'edit'
        : 'retry';
    case 'not_found':
      return kind === 'edit' && resource !== 'tickets' ? 'recreate' : 'retry';
    default:
      return 'retry';
  }
}

/** Sends a rejected mutation again: under the same key if the server may have applied it, else under a new one. */
export function retryMutation({outbox}: SyncContext, mutationId: string): void {
  replaceMutations(outbox, mutation => {
    if (mutation.id !== mutationId) {
      return mutation;
    }
    return hasUnknownOutcome(mutation)
      ? {...mutation, rejection: null}
      : renewMutation(mutation);
  });
}

/** Points the references of an unsent `mutation` from `deletedId` to `copyId`. */
function replaceReferences(
  mutation: Mutation,
  deletedId: string,
  copyId: string,
): Mutation {
  if (
    mutation.wasSent ||
    (mutation.kind !== 'create' && mutation.kind !== 'edit')
  ) {
    return mutation;
  }
  const fields = {...mutation.fields};
  for (const name of Object.keys(REFERENCE_FIELDS)) {
    if (fields[name] === deletedId) {
      fields[name] = copyId;
    }
  }
  return {...mutation, fields};
}

/** Replaces the pending edits of a record that someone else has deleted with the create of a copy, which also gets its uploads. */
export function recreateRecord(context: SyncContext, rejected: Mutation): void {
  const create = createMutation(
    {resource: rejected.resource, recordId: generateUuid()},
    {kind: 'create', fields: getCurrentBase(context, rejected).fields},
  );
  replaceMutations(context.outbox, mutation => {
    if (mutation.recordId !== rejected.recordId) {
      return replaceReferences(mutation, rejected.recordId, create.recordId);
    }
    return mutation.id === rejected.id ? create : [];
  });
  context.pendingUploads.moveUploads(rejected.recordId, create.recordId);
}

/** False while a request for `mutation` may be on its way. */
export function canDiscard(mutation: Mutation): boolean {
  return !mutation.wasSent || mutation.rejection !== null;
}

export function getDiscardScope(
  {outbox, pendingUploads}: SyncContext,
  target: Mutation,
): DiscardScope {
  const dependents = listDependents(outbox.getState().mutations, target);
  const abandonedIds = [target, ...dependents]
    .filter(({kind}) => kind === 'create')
    .map(({recordId}) => recordId);
  const uploads = pendingUploads
    .listUploads()
    .filter(({parentId}) => abandonedIds.includes(parentId));
  return {dependents, abandonedIds, uploadCount: uploads.length};
}

/** Returns false, and discards nothing, if the mutation has been sent in the meantime. */
export function discardMutation(
  context: SyncContext,
  mutationId: string,
): boolean {
  const {outbox, drafts, pendingUploads} = context;
  const target = findMutation(outbox, mutationId);
  if (!target || !canDiscard(target)) {
    return false;
  }
  const {dependents, abandonedIds} = getDiscardScope(context, target);
  abandonedIds.forEach(recordId => pendingUploads.discardUploads(recordId));
  removeDrafts(drafts, ({recordId}) => abandonedIds.includes(recordId));
  replaceMutations(outbox, mutation =>
    mutation === target || dependents.includes(mutation) ? [] : mutation,
  );
  return true;
}
