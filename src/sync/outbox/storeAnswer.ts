import type {ErrorBody} from '../../api/types';
import type {EditableRecord} from '../../domain/records';
import type {SyncContext} from '../SyncContext';
import {isVersioned} from './Mutation';
import type {Mutation, RecordBase} from './Mutation';
import {replaceMutations, updateMutation} from './outboxStore';

/** Moves a draft or a mutation from the version that `accepted` changed to the version that it made. */
function advanceBase<
  Change extends {recordId: string; base?: RecordBase | null},
>(change: Change, accepted: Mutation): Change {
  const {base, recordId} = change;
  return isVersioned(accepted) &&
    recordId === accepted.recordId &&
    base?.version === accepted.base.version
    ? {...change, base: {...base, version: base.version + 1}}
    : change;
}

/**
 * `record` is null if it has been deleted since. The outbox is written last: after a
 * crash the mutation is sent again, and its answer repeats the earlier steps.
 */
export function storeAcceptance(
  {cache, drafts, outbox}: SyncContext,
  accepted: Mutation,
  record: EditableRecord | null,
): void {
  if (record) {
    cache.putRecord(accepted.resource, record);
  } else {
    cache.removeRecord(accepted.resource, accepted.recordId);
  }
  drafts.setState(state => ({
    drafts: state.drafts.map(draft => advanceBase(draft, accepted)),
  }));
  replaceMutations(outbox, mutation =>
    mutation.id === accepted.id ? [] : advanceBase(mutation, accepted),
  );
}

export function storeRejection(
  {cache, outbox}: SyncContext,
  rejected: Mutation,
  {code, fieldErrors, currentRecord}: ErrorBody,
): void {
  if (currentRecord) {
    cache.putRecord(rejected.resource, currentRecord as EditableRecord);
  }
  updateMutation(outbox, rejected.id, {rejection: {code, fieldErrors}});
}
