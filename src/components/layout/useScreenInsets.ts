import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {PaneContext} from './panes';

interface ScreenInsets {
  top: number;
  /** Zero inside a tab, where the tab bar covers the unsafe area. */
  bottom: number;
  /** The distance from the window's bottom edge to the screen's usable area. */
  bottomOffset: number;
  sidePadding: ViewStyle;
}

export function useScreenInsets(): ScreenInsets {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const pane = useContext(PaneContext);
  return {
    top,
    bottom: tabBarHeight === undefined ? bottom : 0,
    bottomOffset: tabBarHeight ?? bottom,
    sidePadding: {
      paddingLeft: pane === 'detail' ? 0 : left,
      paddingRight: pane === 'list' ? 0 : right,
    },
  };
}
