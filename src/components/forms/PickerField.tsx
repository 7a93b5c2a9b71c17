import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, TOUCH_TARGET_SIZE} from '../../config/metrics';
import {Icon} from '../content/Icon';
import type {IconName} from '../content/Icon';
import {Typography} from '../content/Typography';
import {IconAction} from '../controls/IconAction';
import {OpacityPressable} from '../controls/OpacityPressable';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './FieldFrame';
import {useInputBoxStyle} from './useInputBoxStyle';

interface Props extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  /** Replaces the icon with a clear button while there is a value. */
  onClear?: () => void;
}

/** A field that shows its value and opens a picker when pressed. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...fieldProps
}: Props): ReactElement {
  const {label, error} = fieldProps;
  const boxStyle = useInputBoxStyle({hasError: Boolean(error)});
  const hasValue = valueText !== undefined;
  const canClear = hasValue && onClear !== undefined;
  return (
    <FieldFrame {...fieldProps}>
      <View style={[boxStyle, styles.box]}>
        <OpacityPressable
          aria-label={`${label}: ${valueText ?? placeholder}`}
          accessibilityHint={error}
          onPress={onPress}
          style={[styles.button, canClear && styles.box]}>
          <Typography
            color={hasValue ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={2}
            style={styles.value}>
            {valueText ?? placeholder}
          </Typography>
          {!canClear && <Icon name={icon} size={22} />}
        </OpacityPressable>
        {canClear && (
          <View style={styles.clearButton}>
            {' '}
            <IconAction
              icon="close"
              label={`Clear ${label.toLowerCase()}`}
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {paddingEnd: 0},
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -1,
    paddingStart: spacing.row,
    paddingEnd: spacing.cardGap,
  },
  clearButton: {marginVertical: -1},
  value: {flex: 1},
});
