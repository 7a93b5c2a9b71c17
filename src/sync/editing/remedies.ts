import {removeDrafts} from '../../stores/draftStore';
import {listDependents} from '../outbox/dependencies';
import {hasUnknownOutcome, renewMutation} from '../outbox/Mutation';
import type {Mutation} from '../outbox/Mutation';
import {findMutation, replaceMutations} from '../outbox/outboxStore';
import type {SyncContext} from '../SyncContext';

/** What else goes when a mutation is discarded. */
export interface DiscardScope {
  dependents: Mutation[];
  /** The records that will never be created. */
  abandonedIds: string[];
  uploadCount: number;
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
