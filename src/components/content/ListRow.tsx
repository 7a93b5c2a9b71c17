import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {radii, spacing, TOUCH_TARGET_SIZE} from '../../config/metrics';
import {RowContent} from './RowContent';
import type {RowContentProps} from './RowContent';

interface Props extends RowContentProps {
  onPress?: () => void;
  /** The accessible name of a pressable row. The default is its text. */
  label?: string;
  /** A control beside the row, outside its pressable area. */
  action?: ReactNode;
}

/** A row inside a card or a sheet. Its touch target extends into the gaps around it. */
export function ListRow({
  onPress,
  label,
  action,
  ...contentProps
}: Props): ReactElement {
  const content = <RowContent {...contentProps} />;
  return (
    <View style={styles.row}>
      {onPress ? (
        <TouchableRipple
          borderless
          role="button"
          aria-label={label}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter + 4,
    marginVertical: -5,
  },
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginHorizontal: -spacing.small,
    paddingHorizontal: spacing.small,
    paddingVertical: 5,
    borderRadius: radii.control,
  },
});
