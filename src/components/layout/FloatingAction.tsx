import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FAB} from 'react-native-paper';

import {FAB_SIZE, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {Icon} from '../content/Icon';
import type {Action} from '../controls/Action';

export function FloatingAction({
  label,
  icon = 'plus',
  onPress,
}: Action): ReactElement {
  const colors = useThemeColors();
  return (
    <FAB
      accessibilityLabel={label}
      animated={false}
      icon={({size}) => <Icon name={icon} size={size} color="onPrimary" />}
      color={colors.onPrimary}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor: colors.primary}]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    marginEnd: spacing.gutter,
    marginBottom: spacing.gutter,
    borderRadius: FAB_SIZE / 2,
  },
});
