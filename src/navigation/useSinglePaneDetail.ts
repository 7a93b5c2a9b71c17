import {useEffect, useEffectEvent} from 'react';

import {useIsTwoPane} from '../components/layout/panes';
import {useWorkspaceNavigation} from './useWorkspaceNavigation';

/** Calls `pushDetail` with `selectedId` when a rotation removes the detail pane of the focused tab. */
export function useSinglePaneDetail(
  selectedId: string | undefined,
  pushDetail: (recordId: string) => void,
): void {
  const navigation = useWorkspaceNavigation();
  const isTwoPane = useIsTwoPane();
  const pushSelectedDetail = useEffectEvent(() => {
    if (selectedId !== undefined && navigation.isFocused()) {
      pushDetail(selectedId);
    }
  });

  useEffect(() => {
    if (!isTwoPane) {
      pushSelectedDetail();
    }
  }, [isTwoPane]);
}
