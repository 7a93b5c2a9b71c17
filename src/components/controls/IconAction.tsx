import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {buttonTokens} from '../../config/colors';
import type {ColorToken} from '../../config/colors';
import {opacities, radii, TOUCH_TARGET_SIZE} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {Icon} from '../content/Icon';
import type {IconName} from '../content/Icon';

const ICON_SIZE = 24;

export interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tonal' | 'primary';
  /** The icon colour of the plain variant. */
  color?: ColorToken;
  /** Occupies only the icon's size in the layout, to align with a card's edge. */
  isCompact?: boolean;
  disabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isCompact,
  disabled,
}: IconActionProps): ReactElement {
  const colors = useThemeColors();
  const tokens = variant === 'plain' ? undefined : buttonTokens[variant];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        tokens && {backgroundColor: colors[tokens.background]},
        isCompact && styles.compact,
        disabled && styles.disabled,
      ]}>
      <Icon name={icon} size={ICON_SIZE} color={tokens?.foreground ?? color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.pill,
  },
  compact: {margin: (ICON_SIZE - TOUCH_TARGET_SIZE) / 2},
  disabled: {opacity: opacities.disabled},
});
