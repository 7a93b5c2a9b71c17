import {REFERENCE_FIELDS} from '../../domain/records';
import type {FieldValues} from '../../domain/records';
import type {PendingUpload} from '../PendingUploads';
import type {Mutation} from './Mutation';

/** A mutation, and what prevents it from being sent. */
export interface QueueEntry {
  mutation: Mutation;
  blockingMutations: Mutation[];
  blockingUploadCount: number;
}

/** Returns the ID of the mutation's record and of each record that its fields refer to. */
export function getInvolvedIds(mutation: Mutation): string[] {
  const fields: FieldValues = 'fields' in mutation ? mutation.fields : {};
  const referencedIds = Object.keys(REFERENCE_FIELDS)
    .map(name => fields[name])
    .filter(value => typeof value === 'string');
  return [mutation.recordId, ...referencedIds];
}

export function isSendable(entry: QueueEntry): boolean {
  return (
    entry.mutation.rejection === null &&
    entry.blockingMutations.length === 0 &&
    entry.blockingUploadCount === 0
  );
}

function countBlockingUploads(
  mutation: Mutation,
  uploads: readonly PendingUpload[],
): number {
  return mutation.kind === 'close'
    ? uploads.filter(({id}) => mutation.uploadIds.includes(id)).length
    : 0;
}

/** A rejected or blocked mutation blocks the later ones on, or referring to, its record. */
export function listQueueEntries(
  mutations: readonly Mutation[],
  uploads: readonly PendingUpload[],
): QueueEntry[] {
  const unsendableMutations: Mutation[] = [];
  // A corrected mutation keeps its index, so it can refer to a record whose create comes later.
  let laterCreates = mutations.filter(({kind}) => kind === 'create');

  return mutations.map(mutation => {
    laterCreates = laterCreates.filter(create => create !== mutation);
    const involvedIds = getInvolvedIds(mutation);
    const entry = {
      mutation,
      blockingMutations: [...unsendableMutations, ...laterCreates].filter(
        ({recordId}) => involvedIds.includes(recordId),
      ),
      blockingUploadCount: countBlockingUploads(mutation, uploads),
    };
    if (!isSendable(entry)) {
      unsendableMutations.push(mutation);
    }
    return entry;
  });
}

/** Returns the other mutations that cannot succeed without `target`. */
export function listDependents(
  mutations: readonly Mutation[],
  target: Mutation,
): Mutation[] {
  if (target.kind === 'close') {
    return mutations
      .slice(mutations.findIndex(({id}) => id === target.id))
      .filter(
        ({kind, recordId}) => kind === 'reopen' && recordId === target.recordId,
      )
      .slice(0, 1);
  }
  if (target.kind !== 'create') {
    return [];
  }
  const dependents = mutations
    .filter(
      mutation =>
        mutation.id !== target.id &&
        getInvolvedIds(mutation).includes(target.recordId),
    )
    .flatMap(mutation => [mutation, ...listDependents(mutations, mutation)]);
  return [...new Set(dependents)];
}
