import {filterFields} from '../../domain/records';
import type {EditableRecord, FieldValues} from '../../domain/records';
import {isVersioned} from '../outbox/Mutation';
import type {Mutation, RecordBase, RecordReference} from '../outbox/Mutation';
import {listRecordMutations} from '../outbox/outboxStore';
import type {SyncContext} from '../SyncContext';

/** The fields that the server maintains, about which two users cannot disagree. */
const DERIVED_FIELDS = [
  'id',
  'workspaceId',
  'version',
  'number',
  'ownerId',
  'createdBy',
  'createdAt',
  'updatedBy',
  'updatedAt',
  'closedAt',
  'deletedAssetLabel',
  'firstImageId',
  'costTotal',
  'comments',
  'costs',
  'files',
  'events',
];
const DERIVED_TICKET_FIELDS = [...DERIVED_FIELDS, 'currency'];

export function toRecordBase(record: EditableRecord): RecordBase {
  const derivedFields =
    'costs' in record ? DERIVED_TICKET_FIELDS : DERIVED_FIELDS;
  return {
    version: record.version,
    fields: filterFields(record, name => !derivedFields.includes(name)),
  };
}

/** Returns the fields of a record that is no longer cached, as its pending edits would have left them. */
function recoverFields(mutations: readonly Mutation[]): FieldValues {
  const edits = mutations.filter(mutation => mutation.kind === 'edit');
  return edits.reduce(
    (fields, edit) => ({...fields, ...edit.fields}),
    edits[0]?.base.fields ?? {},
  );
}

/**
 * Returns the base for a change that begins now. Its version is that of the first pending
 * edit, if there is one: that edit's values may hide a newer cached version from the user.
 */
export function getCurrentBase(
  {records, outbox}: SyncContext,
  {resource, recordId}: RecordReference,
): RecordBase {
  const record = records.getRecord(resource, recordId);
  const mutations = listRecordMutations(outbox, recordId);
  return {
    // Without either, the lowest version cannot overwrite anyone's edit.
    version: mutations.find(isVersioned)?.base.version ?? record?.version ?? 1,
    fields: record ? toRecordBase(record).fields : recoverFields(mutations),
  };
}
