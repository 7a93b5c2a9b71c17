import {filterFields} from '../../domain/records';
import type {EditableRecord} from '../../domain/records';
import {isVersioned} from '../outbox/Mutation';
import type {RecordBase, RecordReference} from '../outbox/Mutation';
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

/**
 * Returns the base for a change that begins now. Its version is that of the first pending
 * edit, if there is one: that edit's values may hide a newer cached version from the user.
 */
export function getCurrentBase(
  {records, outbox}: SyncContext,
  {resource, recordId}: RecordReference,
): RecordBase {
  const record = records.getRecord(resource, recordId);
  // Without the record, the lowest version cannot overwrite anyone's edit.
  const base = record ? toRecordBase(record) : {version: 1, fields: {}};
  const firstEdit = listRecordMutations(outbox, recordId).find(isVersioned);
  return {...base, version: firstEdit?.base.version ?? base.version};
}
