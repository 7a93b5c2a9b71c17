import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import type {Mutation} from '../sync/outbox/Mutation';
import {listRecordMutations} from '../sync/outbox/outboxStore';
import {useWorkspaceRuntime} from './useRuntime';

/** Returns the pending mutations of a record, oldest first. Only the first can be rejected. */
export function useRecordMutations(recordId: string | undefined): Mutation[] {
  const {outbox} = useWorkspaceRuntime();
  return useStore(
    outbox,
    useShallow(() => (recordId ? listRecordMutations(outbox, recordId) : [])),
  );
}
