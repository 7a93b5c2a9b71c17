import type {RecordWrites} from '../sync/editing/recordWrites';
import {useWorkspaceRuntime} from './useRuntime';

/** Queues an edit that needs no form, such as Retire. */
export function useRecordWrites(): RecordWrites {
  return useWorkspaceRuntime().writes;
}
