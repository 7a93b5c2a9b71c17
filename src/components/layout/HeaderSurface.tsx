import {type ReactElement, type ReactNode, useContext} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {PaneContext} from './panes';
import {useScreenInsets} from './useScreenInsets';

/** The blue area behind a header. It extends under the status bar. */
export function HeaderSurface({children}: {children: ReactNode}): ReactElement {
  const colors = useThemeColors();
  const pane = useContext(PaneContext);
  const {top, sidePadding} = useScreenInsets();
  return (
    <View
      style={[
        cornerStyles[pane],
        sidePadding,
        {
          paddingTop: Math.max(top, spacing.small),
          backgroundColor: colors.header,
        },
      ]}>
      {children}
    </View>
  );
}

const cornerStyles = StyleSheet.create({
  single: {
    borderBottomStartRadius: radii.header,
    borderBottomEndRadius: radii.header,
  },
  list: {borderBottomEndRadius: radii.header},
  detail: {},
});
