import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {PaneContext, useIsLandscapePhone} from './panes';

interface ScreenInsets {
  top: number;
  /** Zero above the tab bar, which covers the unsafe area. */
  bottom: number;
  /** The distance from the window's bottom edge to the screen's usable area. */
  bottomOffset: number;
  sidePadding: ViewStyle;
}

export function useScreenInsets(): ScreenInsets {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const pane = useContext(PaneContext);
  const isBesideTabBar = useIsLandscapePhone() && tabBarHeight !== undefined;
  const isAboveTabBar = !isBesideTabBar && tabBarHeight !== undefined;
  return {
    top,
    bottom: isAboveTabBar ? 0 : bottom,
    bottomOffset: isAboveTabBar ? tabBarHeight : bottom,
    sidePadding: {
      paddingLeft: pane === 'detail' || isBesideTabBar ? 0 : left,
      paddingRight: pane === 'list' ? 0 : right,
    },
  };
}
