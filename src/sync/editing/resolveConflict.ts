import {filterFields, hasFields, isSameValue} from '../../domain/records';
import {isVersioned, renewMutation} from '../outbox/Mutation';
import type {Mutation, RecordBase} from '../outbox/Mutation';
import {listRecordMutations} from '../outbox/outboxStore';
import type {SyncContext} from '../SyncContext';
import {getWrittenFields} from './findConflict';
import type {Conflict} from './findConflict';
import {getCurrentBase, toRecordBase} from './recordBase';
import {
  canReopenFirst,
  insertReopen,
  isClosedTicket,
  removeRedundantTransitions,
} from './ticketTransitions';

/** The same mutation, or its fields, divided between two lists. */
interface SplitMutation {
  kept: Mutation[];
  dropped: Mutation[];
}

function rebaseMutation(mutation: Mutation, base: RecordBase): Mutation {
  return isVersioned(mutation) ? renewMutation({...mutation, base}) : mutation;
}

/** Moves the mutations of the conflict's record to the version that the user has been shown. */
function rebaseOnTheirs(
  mutations: Mutation[],
  {recordId, theirRecord}: Conflict,
): Mutation[] {
  const base = toRecordBase(theirRecord);
  return mutations.map(mutation =>
    mutation.recordId === recordId ? rebaseMutation(mutation, base) : mutation,
  );
}

function storeResolution(
  {outbox, userId}: SyncContext,
  {theirRecord}: Conflict,
  mutations: Mutation[],
): void {
  outbox.setState({
    mutations: removeRedundantTransitions(mutations, theirRecord, userId),
  });
}

function reopenIfClosed(
  mutations: Mutation[],
  {recordId, theirRecord}: Conflict,
  userId: string,
): Mutation[] {
  return isClosedTicket(theirRecord) &&
    canReopenFirst(mutations.filter(mutation => mutation.recordId === recordId))
    ? insertReopen(mutations, theirRecord, userId)
    : mutations;
}

function splitMutation(
  mutation: Mutation,
  {recordId, fieldConflicts}: Conflict,
): SplitMutation {
  const droppedFields = filterFields(getWrittenFields(mutation), name =>
    fieldConflicts.some(fieldConflict => fieldConflict.name === name),
  );
  if (mutation.recordId !== recordId || !hasFields(droppedFields)) {
    return {kept: [mutation], dropped: []};
  }
  if (mutation.kind !== 'edit') {
    return {kept: [], dropped: [mutation]};
  }
  const fields = filterFields(
    mutation.fields,
    name => !(name in droppedFields),
  );
  return {
    kept: hasFields(fields) ? [{...mutation, fields}] : [],
    dropped: [{...mutation, fields: droppedFields}],
  };
}

function isUnresolved({outbox}: SyncContext, {recordId}: Conflict): boolean {
  const [firstMutation] = listRecordMutations(outbox, recordId);
  return firstMutation?.rejection?.code === 'stale_version';
}

/** Sends all pending changes of the record again on their version. A closed ticket is reopened first. */
export function keepMyChanges(context: SyncContext, conflict: Conflict): void {
  const {outbox, userId} = context;
  if (isUnresolved(context, conflict)) {
    const rebased = rebaseOnTheirs(outbox.getState().mutations, conflict);
    storeResolution(
      context,
      conflict,
      reopenIfClosed(rebased, conflict, userId),
    );
  }
}

function restoreDroppedMutations(
  context: SyncContext,
  conflict: Conflict,
  droppedMutations: Mutation[],
): void {
  const {outbox, userId} = context;
  const currentBase = getCurrentBase(context, conflict);
  const hasChangedAgain = conflict.fieldConflicts.some(
    ({name, theirValue}) => !isSameValue(currentBase.fields[name], theirValue),
  );
  const base = hasChangedAgain
    ? toRecordBase(conflict.theirRecord)
    : currentBase;
  const mutations = [
    ...outbox.getState().mutations,
    ...droppedMutations.map(mutation => rebaseMutation(mutation, base)),
  ];
  outbox.setState({
    mutations:
      base.fields.status === 'closed'
        ? reopenIfClosed(mutations, conflict, userId)
        : mutations,
  });
}

/**
 * Takes their values for the conflicting fields, and sends the user's other changes again.
 * Returns the function that undoes it, by queueing the dropped values once more.
 */
export function reloadTheirChanges(
  context: SyncContext,
  conflict: Conflict,
): () => void {
  const droppedMutations: Mutation[] = [];
  if (isUnresolved(context, conflict)) {
    const {mutations} = context.outbox.getState();
    const parts = mutations.map(mutation => splitMutation(mutation, conflict));
    const keptMutations = parts.flatMap(({kept}) => kept);
    droppedMutations.push(...parts.flatMap(({dropped}) => dropped));
    storeResolution(context, conflict, rebaseOnTheirs(keptMutations, conflict));
  }
  return () => {
    if (droppedMutations.length > 0) {
      restoreDroppedMutations(context, conflict, droppedMutations.splice(0));
    }
  };
}
