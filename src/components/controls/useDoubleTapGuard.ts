import {useCallback, useRef} from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 350;

export interface DoubleTapGuard {
  recordTap: () => void;
  /** Calls `action`, unless this tap and the recorded one form a double tap. */
  runUnlessDoubleTap: (action: () => void) => void;
}

/** For a control that appears under the finger, where the second tap of a double tap would press it. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const lastTapAtMs = useRef(-Infinity);

  const recordTap = useCallback(() => {
    lastTapAtMs.current = Date.now();
  }, []);

  function runUnlessDoubleTap(action: () => void): void {
    // The system clock can be set back.
    if (Math.abs(Date.now() - lastTapAtMs.current) > DOUBLE_TAP_INTERVAL_MS) {
      action();
    }
  }

  return {recordTap, runUnlessDoubleTap};
}
