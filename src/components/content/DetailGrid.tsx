import {Children} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../config/metrics';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function DetailGrid({children}: {children: ReactNode}): ReactElement {
  const {fontScale} = useWindowDimensions();
  const width = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '48.5%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={{width}}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.row,
  },
});
