import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {buttonTokens} from '../../config/colors';
import type {ButtonVariant} from '../../config/colors';
import {
  opacities,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {Icon} from '../content/Icon';
import {Typography} from '../content/Typography';
import type {Action} from './Action';

interface Props extends Action {
  variant?: ButtonVariant;
  isLoading?: boolean;
}

/** Paper's Button truncates its label at large font sizes; this one wraps it. */
export function ActionButton({
  label,
  accessibleLabel = label,
  icon,
  onPress,
  variant = 'primary',
  isLoading = false,
  disabled = false,
}: Props): ReactElement {
  const colors = useThemeColors();
  const {foreground, background} = buttonTokens[variant];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor: colors[background]},
        disabled && styles.disabled,
      ]}>
      <>
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        )}
        {icon && !isLoading && <Icon name={icon} color={foreground} />}
        <Typography variant="bodyBold" color={foreground} style={styles.label}>
          {label}
        </Typography>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  disabled: {opacity: opacities.disabled},
});
