import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../config/metrics';
import {Card} from './Card';
import {RowContent} from './RowContent';
import type {RowContentProps} from './RowContent';

interface Props extends RowContentProps {
  onPress?: () => void;
  isSelected?: boolean;
}

/** A card that holds one row and is pressable as a whole. */
export function RowCard({
  onPress,
  isSelected,
  ...contentProps
}: Props): ReactElement {
  return (
    <Card onPress={onPress} isSelected={isSelected} style={styles.card}>
      <RowContent {...contentProps} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: spacing.row}});
