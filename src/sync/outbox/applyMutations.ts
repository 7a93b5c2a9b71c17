import type {EditableRecord, FieldValues} from '../../domain/records';
import {applyTicketMutation} from './applyTicketMutation';
import type {Mutation} from './Mutation';

export interface Author {
  workspaceId: string;
  userId: string;
}

/** Returns the fields that the server adds to a new record. */
function getGeneratedFields(
  {resource, createdAt}: Mutation,
  userId: string,
): FieldValues {
  switch (resource) {
    case 'tickets':
      return {
        number: null,
        status: 'open',
        deletedAssetLabel: null,
        createdBy: userId,
        createdAt,
        updatedAt: createdAt,
        closedAt: null,
        resolution: null,
        costTotal: '0.00',
        currency: null,
        firstImageId: null,
        comments: [],
        costs: [],
        files: [],
        events: [],
      };
    case 'assets':
      return {files: [], createdAt, updatedAt: createdAt, updatedBy: userId};
    case 'queries':
      return {ownerId: userId};
    default:
      return {updatedBy: userId};
  }
}

function applyChange(
  record: EditableRecord,
  mutation: Mutation,
  userId: string,
): EditableRecord {
  const changedRecord =
    'comments' in record
      ? applyTicketMutation(record, mutation, userId)
      : {...record, ...('fields' in mutation && mutation.fields)};
  const isLatestChange =
    'updatedAt' in record &&
    Date.parse(mutation.createdAt) > Date.parse(record.updatedAt);
  return {
    ...changedRecord,
    ...(isLatestChange && {updatedAt: mutation.createdAt}),
  };
}

function applyMutation(
  record: EditableRecord | undefined,
  mutation: Mutation,
  {workspaceId, userId}: Author,
): EditableRecord | undefined {
  if (mutation.kind !== 'create') {
    return record && applyChange(record, mutation, userId);
  }
  if (record) {
    return record;
  }
  // A create carries every editable field, which completes the record.
  const emptyRecord = {
    ...getGeneratedFields(mutation, userId),
    id: mutation.recordId,
    workspaceId,
    version: 1,
  } as EditableRecord;
  return applyChange(emptyRecord, mutation, userId);
}

/**
 * Returns `cachedRecord` as it will be after its `mutations`, with its version unchanged.
 * It is idempotent, because the cache can already contain a mutation whose response was lost.
 */
export function applyMutations(
  cachedRecord: EditableRecord | undefined,
  mutations: readonly Mutation[],
  author: Author,
): EditableRecord | undefined {
  return mutations.reduce(
    (record, mutation) => applyMutation(record, mutation, author),
    cachedRecord,
  );
}
