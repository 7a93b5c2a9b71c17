import {getChangedFields, isSameValue} from '../../domain/records';
import type {EditableRecord, FieldValues} from '../../domain/records';
import {isVersioned} from '../outbox/Mutation';
import type {Mutation, RecordReference} from '../outbox/Mutation';
import {toRecordBase} from './recordBase';

export interface FieldConflict {
  name: string;
  theirValue: unknown;
  myValue: unknown;
}

export interface Conflict extends RecordReference {
  /** The record that the user is shown. A resolution builds on this version only. */
  theirRecord: EditableRecord;
  /** The users who have changed the record since the base version, as far as it tells. */
  editorIds: string[];
  changedFieldNames: string[];
  /** The fields that both sides have changed, to different values. */
  fieldConflicts: FieldConflict[];
}

/** Returns the fields of its record that `mutation` overwrites. */
export function getWrittenFields(mutation: Mutation): FieldValues {
  switch (mutation.kind) {
    case 'edit':
    case 'close':
      return mutation.fields;
    case 'reopen':
      return {resolution: null};
    default:
      return {};
  }
}

function listEditorIds(record: EditableRecord, baseVersion: number): string[] {
  if ('events' in record) {
    const actorIds = record.events
      .filter(
        ({type, ticketVersion}) =>
          ticketVersion > baseVersion &&
          type !== 'cost_removed' &&
          type !== 'file_removed',
      )
      .map(({actorId}) => actorId);
    return [...new Set(actorIds)];
  }
  return ['updatedBy' in record ? record.updatedBy : record.ownerId];
}

function listFieldConflicts(
  mutations: readonly Mutation[],
  theirFields: FieldValues,
): FieldConflict[] {
  const myFields: FieldValues = {};
  const seenFields: FieldValues = {};
  for (const mutation of mutations.filter(isVersioned)) {
    for (const [name, value] of Object.entries(getWrittenFields(mutation))) {
      // The base of a later mutation holds the user's own pending value.
      if (!(name in myFields)) {
        seenFields[name] = mutation.base.fields[name];
      }
      myFields[name] = value;
    }
  }
  return Object.entries(getChangedFields(theirFields, myFields))
    .filter(([name]) => !isSameValue(theirFields[name], seenFields[name]))
    .map(([name, myValue]) => ({name, myValue, theirValue: theirFields[name]}));
}

/** Compares all pending `mutations` of `theirRecord` with it, if the first has a stale version. */
export function findConflict(
  mutations: readonly Mutation[],
  theirRecord: EditableRecord | undefined,
): Conflict | null {
  const [rejected] = mutations;
  if (
    rejected?.rejection?.code !== 'stale_version' ||
    !isVersioned(rejected) ||
    !theirRecord ||
    theirRecord.version === rejected.base.version
  ) {
    return null;
  }
  const theirFields = toRecordBase(theirRecord).fields;
  return {
    resource: rejected.resource,
    recordId: rejected.recordId,
    theirRecord,
    editorIds: listEditorIds(theirRecord, rejected.base.version),
    changedFieldNames: Object.keys(
      getChangedFields(rejected.base.fields, theirFields),
    ),
    fieldConflicts: listFieldConflicts(mutations, theirFields),
  };
}
