import {useRef} from 'react';

import type {SheetProps} from './BottomSheet';

interface DeferredClose {
  closeThen: (action: () => void) => void;
  sheetProps: SheetProps;
}

/** Defers an action until the sheet has closed. Repeated presses run it once. */
export function useCloseThen({
  isOpen,
  onDismiss,
  onClosed,
}: SheetProps): DeferredClose {
  const pendingAction = useRef<() => void>(undefined);

  function closeThen(action: () => void): void {
    pendingAction.current ??= action;
    onDismiss();
  }

  function runPendingAction(): void {
    const action = pendingAction.current;
    pendingAction.current = undefined;
    onClosed?.();
    action?.();
  }

  return {
    closeThen,
    sheetProps: {isOpen, onDismiss, onClosed: runPendingAction},
  };
}
