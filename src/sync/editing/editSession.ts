import {v4 as generateUuid} from 'uuid';

import {getChangedFields, hasFields} from '../../domain/records';
import type {
  EditableResource,
  FieldValues,
  FullRecord,
} from '../../domain/records';
import {
  findDraft,
  getDraftKey,
  putDraft,
  removeDrafts,
} from '../../stores/draftStore';
import type {Draft} from '../../stores/draftStore';
import {createMutation} from '../outbox/Mutation';
import type {Operation} from '../outbox/Mutation';
import type {SyncContext} from '../SyncContext';
import {discardDraft} from './discardDraft';
import {enqueueSave} from './enqueueSave';
import {getCurrentBase} from './recordBase';

/** One editor's work on one record, from opening to Save. */
export interface EditSession<R extends EditableResource = EditableResource> {
  recordId: string;
  isNew: boolean;
  /** The record when the session opened. Undefined if it is new or unknown. */
  record: FullRecord<R> | undefined;
  /** The changed form values of an earlier session. */
  restoredValues: FieldValues;
  /** Also call it when the editor appears: only a stored draft follows the user's accepted edits. */
  storeValues: (changedValues: FieldValues) => void;
  /** Whether another screen has changed, saved or discarded the draft since `storeValues`. */
  isSuperseded: () => boolean;
  /** Queues the `fields` that differ from `record`, and ends the session. */
  saveFields: (fields: FieldValues) => {recordId: string; mutationId: string};
  /** Ends the session. */
  discardDraft: () => void;
}

function createDraft(
  context: SyncContext,
  resource: EditableResource,
  recordId: string | undefined,
): Draft {
  return {
    key: getDraftKey(resource, recordId),
    id: generateUuid(),
    recordId: recordId ?? generateUuid(),
    base: recordId ? getCurrentBase(context, {resource, recordId}) : null,
    values: {},
  };
}

/** Of a deleted record, the pending edits or the draft still hold the editable fields, which is all that a form reads. */
function getLastKnownRecord<R extends EditableResource>(
  context: SyncContext,
  resource: R,
  {recordId, base}: Draft,
): FullRecord<R> | undefined {
  const fields = {
    ...base?.fields,
    ...getCurrentBase(context, {resource, recordId}).fields,
  };
  const recoveredRecord = hasFields(fields)
    ? (fields as FullRecord<R>)
    : undefined;
  return context.records.getRecord(resource, recordId) ?? recoveredRecord;
}

/** Without `recordId`, the session creates a record. It writes nothing, so a render may call it. */
export function openEditSession<R extends EditableResource>(
  context: SyncContext,
  resource: R,
  recordId?: string,
): EditSession<R> {
  const {drafts} = context;
  const isNew = recordId === undefined;
  const storedDraft = findDraft(drafts, getDraftKey(resource, recordId));
  let draft =
    storedDraft && (isNew || hasFields(storedDraft.values))
      ? storedDraft
      : createDraft(context, resource, recordId);
  const record = isNew
    ? undefined
    : getLastKnownRecord(context, resource, draft);
  let hasEnded = false;
  let storedValues: FieldValues | undefined;

  function getDraft(): Draft {
    const currentDraft = findDraft(drafts, draft.key);
    if (currentDraft?.id === draft.id) {
      draft = currentDraft;
    } else if (storedValues) {
      // A second editor further up the navigation stack has used the draft's IDs.
      draft = {...createDraft(context, resource, recordId), base: draft.base};
    }
    return draft;
  }

  return {
    recordId: draft.recordId,
    isNew,
    record,
    restoredValues: draft.values,
    storeValues(values) {
      if (!hasEnded) {
        putDraft(drafts, {...getDraft(), values});
        storedValues = values;
      }
    },
    isSuperseded: () => findDraft(drafts, draft.key)?.values !== storedValues,
    saveFields(fields) {
      const {id, base, recordId: savedId} = getDraft();
      const operation: Operation = base
        ? {kind: 'edit', base, fields: getChangedFields(record ?? {}, fields)}
        : {kind: 'create', fields};
      const reference = {resource, recordId: savedId};
      // The outbox first: if the app stops in between, the next start removes the draft by its ID.
      enqueueSave(context, createMutation(reference, operation, id));
      removeDrafts(drafts, savedDraft => savedDraft.id === id);
      hasEnded = true;
      return {recordId: savedId, mutationId: id};
    },
    discardDraft() {
      discardDraft(context, getDraft());
      hasEnded = true;
    },
  };
}
