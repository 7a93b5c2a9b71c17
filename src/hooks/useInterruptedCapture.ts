import {useEffect, useEffectEvent} from 'react';

import type {FileParent} from '../domain/files';
import {hasNewRecordDraft} from '../stores/draftStore';
import {useWorkspaceRuntime} from './useRuntime';

interface CaptureTarget extends FileParent {
  /** Whether the parent is a new record that exists only in its editor. */
  isDraft: boolean;
}

/** Calls `onInterrupted` at start when Android ended the process while the camera or a picker was open. */
export function useInterruptedCapture(
  onInterrupted: (target: CaptureTarget) => void,
): void {
  const {uploads, drafts} = useWorkspaceRuntime();
  const handleTarget = useEffectEvent(onInterrupted);

  useEffect(() => {
    const target = uploads.takeInterruptedTarget();
    if (target) {
      handleTarget({
        ...target,
        isDraft: hasNewRecordDraft(drafts, target.parentId),
      });
    }
  }, [uploads, drafts]);
}
