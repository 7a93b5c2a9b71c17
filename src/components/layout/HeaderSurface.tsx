import {useContext} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {PaneContext} from './panes';
import {useScreenInsets} from './useScreenInsets';

interface Props {
  /** Whether a list pane's header reaches below the detail pane's, which exposes its corner. */
  isTall?: boolean;
  children: ReactNode;
}

/** The blue area behind a header. It extends under the status bar. */
export function HeaderSurface({isTall, children}: Props): ReactElement {
  const colors = useThemeColors();
  const pane = useContext(PaneContext);
  const {top, sidePadding} = useScreenInsets();
  return (
    <View
      style={[
        pane === 'single' && styles.bothCorners,
        pane === 'list' && isTall && styles.endCorner,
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

const styles = StyleSheet.create({
  bothCorners: {
    borderBottomStartRadius: radii.header,
    borderBottomEndRadius: radii.header,
  },
  endCorner: {borderBottomEndRadius: radii.header},
});
