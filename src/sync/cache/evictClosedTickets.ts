import {milliseconds} from 'date-fns/milliseconds';

import {CLOSED_TICKET_RETENTION_DAYS} from '../../config/limits';
import type {SyncContext} from '../SyncContext';

const RETENTION_MS = milliseconds({days: CLOSED_TICKET_RETENTION_DAYS});

/** Removes the closed tickets whose retention has ended, unless unsent work refers to them. */
export function evictClosedTickets({
  cache,
  outbox,
  pendingUploads,
}: SyncContext): void {
  const referencedIds = new Set([
    ...outbox.getState().mutations.map(({recordId}) => recordId),
    ...pendingUploads.listUploads().map(({parentId}) => parentId),
  ]);
  const oldestKeptMs = Date.now() - RETENTION_MS;
  for (const {ticketId, storedAtMs} of cache.listClosedTickets()) {
    if (storedAtMs < oldestKeptMs && !referencedIds.has(ticketId)) {
      cache.removeRecord('tickets', ticketId);
    }
  }
}
