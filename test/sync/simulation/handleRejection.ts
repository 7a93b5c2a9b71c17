import type {Conflict} from '../../../src/sync/editing/findConflict';
import {
  discardMutation,
  getDiscardScope,
  getRemedy,
  recreateRecord,
  retryMutation,
} from '../../../src/sync/editing/remedies';
import {
  keepMyChanges,
  reloadTheirChanges,
} from '../../../src/sync/editing/resolveConflict';
import {hasUnknownOutcome} from '../../../src/sync/outbox/Mutation';
import type {Mutation} from '../../../src/sync/outbox/Mutation';
import type {SimulatedUser} from './SimulatedUser';

export const CHOICES = ['keepMine', 'reload', 'undoReload', 'discard'] as const;

type Choice = (typeof CHOICES)[number];

function discardChange(
  {sync, device, checker}: SimulatedUser,
  rejected: Mutation,
): void {
  const {dependents, abandonedIds} = getDiscardScope(sync, rejected);
  const drafts = sync.drafts
    .getState()
    .drafts.filter(({recordId}) => abandonedIds.includes(recordId));
  checker.waiveTokens([
    [rejected, ...dependents].map(
      mutation => 'fields' in mutation && mutation.fields,
    ),
    drafts.map(({values}) => values),
  ]);
  checker.photos.waivePhotos(
    device.uploads.filter(({parentId}) => abandonedIds.includes(parentId)),
  );
  discardMutation(sync, rejected.id);
}

function reviewConflict(
  user: SimulatedUser,
  conflict: Conflict,
  choice: Choice,
): void {
  const myValues = conflict.fieldConflicts.map(({myValue}) => myValue);
  user.markSeen(conflict.fieldConflicts);
  if (choice === 'keepMine') {
    keepMyChanges(user.sync, conflict);
    return;
  }
  const undoReload = reloadTheirChanges(user.sync, conflict);
  if (choice === 'undoReload') {
    undoReload();
  }
  if (choice === 'reload' || user.device.hasCrashed) {
    user.checker.waiveTokens(myValues);
  }
}

/** Takes the remedy that Pending changes offers, or discards the mutation. */
export function handleRejection(
  user: SimulatedUser,
  rejected: Mutation,
  choice: Choice,
): void {
  const {sync, device} = user;
  const {resource, recordId} = rejected;
  user.editor = null;
  if (choice === 'discard' && !hasUnknownOutcome(rejected)) {
    return discardChange(user, rejected);
  }
  switch (getRemedy(rejected, sync.cache.getRecord(resource, recordId))) {
    case 'review':
      return reviewConflict(user, device.findConflict(rejected)!, choice);
    case 'reopen':
      return sync.writes.reopenTicket(recordId);
    case 'edit':
      return user.correctRecord(rejected);
    case 'recreate':
      return recreateRecord(sync, rejected);
    case 'retry':
      return retryMutation(sync, rejected.id);
  }
}
