import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {ColorToken} from '../../config/colors';
import {spacing, TOUCH_TARGET_SIZE} from '../../config/metrics';
import {textStyles} from '../../config/typography';
import {Icon} from '../content/Icon';
import {Typography} from '../content/Typography';
import type {Action} from './Action';
import {OpacityPressable} from './OpacityPressable';

const TOUCH_PADDING =
  (TOUCH_TARGET_SIZE - textStyles.secondaryBold.lineHeight) / 2;

interface Props extends Action {
  color?: ColorToken;
  isUnderlined?: boolean;
}

/** Occupies the size of its text. The touch target extends beyond it. */
export function TextLink({
  label,
  accessibleLabel = label,
  icon,
  onPress,
  disabled,
  color = 'primary',
  isUnderlined,
}: Props): ReactElement {
  return (
    <OpacityPressable
      aria-label={accessibleLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.link}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Typography
        variant="secondaryBold"
        color={color}
        style={[styles.label, isUnderlined && styles.underlined]}>
        {label}
      </Typography>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginHorizontal: -spacing.row,
    paddingHorizontal: spacing.row,
    marginVertical: -TOUCH_PADDING,
    paddingVertical: TOUCH_PADDING,
  },
  label: {flexShrink: 1},
  underlined: {textDecorationLine: 'underline'},
});
