import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../config/metrics';

const MIN_FIELD_WIDTH = 144;

/** Fields side by side. They stack on a narrow screen and at large font sizes. */
export function FieldRow({children}: {children: ReactNode}): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, {flexBasis}]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
    rowGap: spacing.row,
  },
  cell: {flexGrow: 1, flexShrink: 1},
});
