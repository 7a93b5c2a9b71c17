import {hasFields} from '../../domain/records';
import {hasUnknownOutcome} from '../outbox/Mutation';
import type {Mutation} from '../outbox/Mutation';
import {appendMutation, listRecordMutations} from '../outbox/outboxStore';
import type {SyncContext} from '../SyncContext';
import {removeRedundantTransitions} from './ticketTransitions';

type FormMutation = Extract<Mutation, {kind: 'create' | 'edit'}>;

function isFormMutation(mutation: Mutation): mutation is FormMutation {
  return mutation.kind === 'create' || mutation.kind === 'edit';
}

/** Whether the server has refused the values of `mutation`, so that a Save replaces it. */
function isCorrectable(mutation: Mutation): mutation is FormMutation {
  return (
    isFormMutation(mutation) &&
    mutation.rejection !== null &&
    mutation.rejection.code !== 'stale_version' &&
    !hasUnknownOutcome(mutation)
  );
}

/** Keeps the older base, so that neither mutation's fields skip their version check. */
function mergeMutations(
  earlier: FormMutation,
  later: FormMutation,
): FormMutation {
  const {id, wasSent, rejection} = later;
  const hasOlderBase =
    earlier.kind === 'edit' &&
    later.kind === 'edit' &&
    later.base.version < earlier.base.version;
  return {
    ...(hasOlderBase ? later : earlier),
    id,
    wasSent,
    rejection,
    fields: {...earlier.fields, ...later.fields},
  };
}

/**
 * Appends a form's mutation. If the record has a rejected create or edit, the Save
 * replaces that one at its index, together with the edits that it has blocked.
 */
export function enqueueSave(
  {userId, cache, outbox}: SyncContext,
  saved: Mutation,
): void {
  const pendingMutations = listRecordMutations(outbox, saved.recordId);
  const rejected = pendingMutations.find(isCorrectable);
  if (!rejected) {
    if ('fields' in saved && hasFields(saved.fields)) {
      appendMutation(outbox, saved);
    }
    return;
  }

  const replaced: Mutation[] = pendingMutations.filter(isFormMutation);
  const corrected = [...replaced, saved]
    .filter(isFormMutation)
    .reduce(mergeMutations);
  outbox.setState(({mutations}) => ({
    mutations: removeRedundantTransitions(
      mutations
        .map(mutation => (mutation === rejected ? corrected : mutation))
        .filter(mutation => !replaced.includes(mutation)),
      cache.getRecord(saved.resource, saved.recordId),
      userId,
    ),
  }));
}
