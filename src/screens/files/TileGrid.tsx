import {Children} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../config/metrics';

interface Props {
  columnCount: number;
  children: ReactNode;
}

const CELL_PADDING = spacing.small / 2;

export function TileGrid({columnCount, children}: Props): ReactElement {
  // Slightly under 100, so that rounding never wraps the last column.
  const width = `${99.99 / columnCount}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(Children.toArray(children), tile => (
        <View style={[styles.cell, {width}]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  cell: {padding: CELL_PADDING},
});
