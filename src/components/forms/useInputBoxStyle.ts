import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {radii, spacing, TOUCH_TARGET_SIZE} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';

interface InputState {
  hasError: boolean;
  isFocused?: boolean;
}

/** The outline of an input. A shadow thickens it, so focus does not shift the layout. */
export function useInputBoxStyle({
  hasError,
  isFocused,
}: InputState): StyleProp<ViewStyle> {
  const colors = useThemeColors();
  const accentColor = hasError ? colors.error : colors.primary;
  return [
    styles.box,
    {backgroundColor: colors.surface, borderColor: colors.outline},
    (hasError || isFocused) && {
      borderColor: accentColor,
      boxShadow: `inset 0 0 0 1px ${accentColor}`,
    },
  ];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingEnd: spacing.row,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
