import {useMemo, useSyncExternalStore} from 'react';

import {findConflict} from '../sync/editing/findConflict';
import type {Conflict} from '../sync/editing/findConflict';
import {
  keepMyChanges,
  reloadTheirChanges,
} from '../sync/editing/resolveConflict';
import {isClosedTicket} from '../sync/editing/ticketTransitions';
import {useRecordMutations} from './useRecordMutations';
import {useWorkspaceRuntime} from './useRuntime';

export interface ResolvableConflict extends Conflict {
  /** Whether `keepMine` reopens a ticket that someone else has closed. */
  needsReopen: boolean;
  keepMine: () => void;
  /** Returns the function that undoes it. */
  reloadTheirs: () => () => void;
}

/** Returns the version conflict of a record's pending edits, or null. */
export function useConflict(
  recordId: string | undefined,
): ResolvableConflict | null {
  const runtime = useWorkspaceRuntime();
  const mutations = useRecordMutations(recordId);
  const [first] = mutations;
  const theirRecord = useSyncExternalStore(
    runtime.cache.subscribe,
    () => first && runtime.cache.getRecord(first.resource, first.recordId),
  );

  return useMemo(() => {
    const conflict = findConflict(mutations, theirRecord);
    return (
      conflict && {
        ...conflict,
        needsReopen:
          isClosedTicket(theirRecord) && mutations[0]?.kind !== 'reopen',
        keepMine: () => keepMyChanges(runtime, conflict),
        reloadTheirs: () => reloadTheirChanges(runtime, conflict),
      }
    );
  }, [runtime, mutations, theirRecord]);
}
