import {useCallback, useEffect, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';

import {ActiveSnackbarContext, ShowSnackbarContext} from './useSnackbar';
import type {ActiveSnackbar, ShowSnackbar} from './useSnackbar';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

/** Holds the current message, so that it outlives the screen that showed it. */
export function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [snackbar, setSnackbar] = useState<ActiveSnackbar | null>(null);

  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    AccessibilityInfo.announceForAccessibility(message);
    setSnackbar({message, action, dismiss: () => setSnackbar(null)});
  }, []);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    const timer = setTimeout(
      snackbar.dismiss,
      snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <ActiveSnackbarContext value={snackbar}>{children}</ActiveSnackbarContext>
    </ShowSnackbarContext>
  );
}
