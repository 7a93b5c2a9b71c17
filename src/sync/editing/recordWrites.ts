import {v4 as generateUuid} from 'uuid';

import type {EditableResource, RecordFields} from '../../domain/records';
import {createMutation} from '../outbox/Mutation';
import {appendMutation} from '../outbox/outboxStore';
import type {SyncContext} from '../SyncContext';
import {getCurrentBase} from './recordBase';

/** Changes that take one tap. A change that the user types goes through an `EditSession`. */
export interface RecordWrites {
  /** Returns the ID of the new record. */
  createRecord: <R extends EditableResource>(
    resource: R,
    fields: RecordFields<R>,
  ) => string;
  editRecord: <R extends EditableResource>(
    resource: R,
    recordId: string,
    fields: Partial<RecordFields<R>>,
  ) => void;
}

export function createRecordWrites(context: SyncContext): RecordWrites {
  return {
    createRecord(resource, fields) {
      const recordId = generateUuid();
      appendMutation(
        context.outbox,
        createMutation({resource, recordId}, {kind: 'create', fields}),
      );
      return recordId;
    },
    editRecord(resource, recordId, fields) {
      const base = getCurrentBase(context, {resource, recordId});
      appendMutation(
        context.outbox,
        createMutation({resource, recordId}, {kind: 'edit', base, fields}),
      );
    },
  };
}
