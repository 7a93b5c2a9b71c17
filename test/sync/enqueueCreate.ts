import {randomUUID} from 'node:crypto';

import type {EditableResource, RecordFields} from '../../src/domain/records';
import {createMutation} from '../../src/sync/outbox/Mutation';
import {appendMutation} from '../../src/sync/outbox/outboxStore';
import type {SyncContext} from '../../src/sync/SyncContext';

/** Queues a new record without a draft, and returns its ID. */
export function enqueueCreate<R extends EditableResource>(
  {outbox}: SyncContext,
  resource: R,
  fields: RecordFields<R>,
): string {
  const recordId = randomUUID();
  appendMutation(
    outbox,
    createMutation({resource, recordId}, {kind: 'create', fields}),
  );
  return recordId;
}
