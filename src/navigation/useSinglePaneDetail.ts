import {useEffect, useEffectEvent, useRef} from 'react';

import {useIsTwoPane} from '../components/layout/panes';
import {hasOpenSheet} from '../components/sheets/openSheetCount';
import {useWorkspaceNavigation} from './useWorkspaceNavigation';

/**
 * Calls `pushDetail` with `selectedId` when a rotation removes the detail pane of the
 * focused tab, and pops that screen when the pane returns.
 */
export function useSinglePaneDetail(
  selectedId: string | undefined,
  pushDetail: (recordId: string) => void,
): void {
  const navigation = useWorkspaceNavigation();
  const isTwoPane = useIsTwoPane();
  const hasPushedDetail = useRef(false);
  const pushSelectedDetail = useEffectEvent(() => {
    if (selectedId !== undefined && navigation.isFocused()) {
      hasPushedDetail.current = true;
      pushDetail(selectedId);
    }
  });
  const popPushedDetail = useEffectEvent(() => {
    // A screen or a sheet above the detail may hold unsaved input.
    const isTopmost =
      navigation.getParent()?.getState().index === 1 && !hasOpenSheet();
    if (hasPushedDetail.current && isTopmost) {
      navigation.popToTop();
    }
  });

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        hasPushedDetail.current = false;
      }),
    [navigation],
  );
  useEffect(() => {
    if (isTwoPane) {
      popPushedDetail();
    } else {
      pushSelectedDetail();
    }
  }, [isTwoPane]);
}
