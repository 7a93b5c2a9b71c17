import {Children} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../config/metrics';

const CELL_PADDING = spacing.small / 2;

/** The part of the row that is divided evenly. Below 100, so that rounding cannot wrap the row. */
const SHARED_WIDTH_PERCENT = {equal: 99, content: 64};

interface Props {
  /** `equal` gives every button the same width; `content` sizes each by its label. */
  sizing?: 'equal' | 'content';
  children: ReactNode;
}

/** Buttons that share a row. One that does not fit moves to the next row. */
export function ButtonRow({sizing = 'equal', children}: Props): ReactElement {
  const buttons = Children.toArray(children);
  const minWidthPercent = Math.floor(
    SHARED_WIDTH_PERCENT[sizing] / buttons.length,
  );
  return (
    <View style={styles.row}>
      {Children.map(buttons, button => (
        <View style={[styles.cell, {minWidth: `${minWidthPercent}%`}]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  cell: {flexGrow: 1, maxWidth: '100%', padding: CELL_PADDING},
});
