import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../config/metrics';
import {useHasDetailColumns} from './panes';

interface Props {
  primary: ReactNode;
  secondary: ReactNode;
}

/** Two stacks of cards: side by side in a wide pane, else one below the other. */
export function DetailColumns({primary, secondary}: Props): ReactElement {
  const hasColumns = useHasDetailColumns();
  const columnStyle = [styles.stack, hasColumns && styles.column];
  return (
    <View style={[styles.stack, hasColumns && styles.row]}>
      <View style={columnStyle}>{primary}</View>
      <View style={columnStyle}>{secondary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.cardGap},
  row: {flexDirection: 'row', gap: spacing.row},
  column: {flex: 1, gap: spacing.row},
});
