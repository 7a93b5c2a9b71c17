import {useMemo, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';

import {
  canDiscard,
  discardMutation,
  getDiscardScope,
  getRemedy,
  recreateRecord,
  retryMutation,
} from '../sync/editing/remedies';
import type {DiscardScope, Remedy} from '../sync/editing/remedies';
import {listQueueEntries} from '../sync/outbox/dependencies';
import type {QueueEntry} from '../sync/outbox/dependencies';
import type {Mutation} from '../sync/outbox/Mutation';
import {useWorkspaceRuntime} from './useRuntime';

interface PendingChangeActions {
  retryMutation: (mutation: Mutation) => void;
  recreateRecord: (rejected: Mutation) => void;
  canDiscard: (mutation: Mutation) => boolean;
  getDiscardScope: (mutation: Mutation) => DiscardScope;
  /** Returns false if the mutation has been sent in the meantime. */
  discardMutation: (mutation: Mutation) => boolean;
}

/** Returns the outbox, oldest first, with what each mutation waits for. */
export function usePendingChanges(): QueueEntry[] {
  const {outbox, pendingUploads} = useWorkspaceRuntime();
  const mutations = useStore(outbox, state => state.mutations);
  const uploads = useSyncExternalStore(
    pendingUploads.subscribe,
    pendingUploads.listUploads,
  );
  return useMemo(
    () => listQueueEntries(mutations, uploads),
    [mutations, uploads],
  );
}

export function useRemedy(rejected: Mutation): Remedy {
  const {cache} = useWorkspaceRuntime();
  return useSyncExternalStore(cache.subscribe, () =>
    getRemedy(rejected, cache.getRecord(rejected.resource, rejected.recordId)),
  );
}

export function usePendingChangeActions(): PendingChangeActions {
  const runtime = useWorkspaceRuntime();
  return {
    retryMutation: ({id}) => retryMutation(runtime, id),
    recreateRecord: rejected => recreateRecord(runtime, rejected),
    canDiscard,
    getDiscardScope: mutation => getDiscardScope(runtime, mutation),
    discardMutation: ({id}) => discardMutation(runtime, id),
  };
}
