import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {Icon} from '../content/Icon';
import type {IconName} from '../content/Icon';
import {Typography} from '../content/Typography';
import {OpacityPressable} from './OpacityPressable';

/** How far a chip's touch target extends above and below its outline. */
export const CHIP_TOUCH_PADDING = 7;

interface Props extends ComponentProps<typeof OpacityPressable> {
  label: string;
  isTinted: boolean;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

export function ChipFrame({
  label,
  isTinted,
  leadingIcon,
  trailingIcon,
  ...pressableProps
}: Props): ReactElement {
  const colors = useThemeColors();
  const color = isTinted ? 'primary' : 'onSurface';
  const frameColors = isTinted
    ? {
        backgroundColor: colors.primaryContainer,
        borderColor: colors.primaryContainer,
      }
    : {backgroundColor: colors.surface, borderColor: colors.outlineVariant};
  return (
    <OpacityPressable
      aria-label={label}
      {...pressableProps}
      style={styles.target}>
      <View style={[styles.frame, frameColors]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
        <Typography
          variant={isTinted ? 'secondaryBold' : 'chip'}
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Typography>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: 288,
    marginVertical: -CHIP_TOUCH_PADDING,
    paddingVertical: CHIP_TOUCH_PADDING,
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.row,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
