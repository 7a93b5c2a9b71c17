import type {RecordWrites} from '../sync/editing/recordWrites';
import {useWorkspaceRuntime} from './useRuntime';

/** Queues a create or an edit that needs no form, such as Retire. */
export function useRecordWrites(): RecordWrites {
  return useWorkspaceRuntime().writes;
}
