import {getChangedFields, hasFields} from '../../domain/records';
import type {EditableResource, RecordFields} from '../../domain/records';
import {createMutation} from '../outbox/Mutation';
import {appendMutation} from '../outbox/outboxStore';
import type {SyncContext} from '../SyncContext';
import {getCurrentBase} from './recordBase';

/** Changes that take one tap. A change that the user types goes through an `EditSession`. */
export interface RecordWrites {
  editRecord: <R extends EditableResource>(
    resource: R,
    recordId: string,
    fields: Partial<RecordFields<R>>,
  ) => void;
  /** Returns false, and changes nothing, if the record no longer has `editedFields`. */
  undoEdit: <R extends EditableResource>(
    resource: R,
    recordId: string,
    edit: Record<'editedFields' | 'previousFields', Partial<RecordFields<R>>>,
  ) => boolean;
}

export function createRecordWrites(context: SyncContext): RecordWrites {
  const editRecord: RecordWrites['editRecord'] = (
    resource,
    recordId,
    fields,
  ) => {
    const base = getCurrentBase(context, {resource, recordId});
    appendMutation(
      context.outbox,
      createMutation({resource, recordId}, {kind: 'edit', base, fields}),
    );
  };

  return {
    editRecord,
    undoEdit(resource, recordId, {editedFields, previousFields}) {
      const record = context.records.getListedRecord(resource, recordId);
      if (!record || hasFields(getChangedFields(record, editedFields))) {
        return false;
      }
      editRecord(resource, recordId, previousFields);
      return true;
    },
  };
}
