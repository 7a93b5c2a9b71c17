import {Children} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../config/metrics';

interface Props {
  /** The width that each field needs at the default font size. */
  minFieldWidth?: number;
  children: ReactNode;
}

/** Fields side by side. They stack on a narrow screen and at large font sizes. */
export function FieldRow({minFieldWidth = 144, children}: Props): ReactElement {
  const flexBasis = minFieldWidth * useWindowDimensions().fontScale;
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
