import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {spacing, TOUCH_TARGET_SIZE} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {Icon} from '../content/Icon';
import {Typography} from '../content/Typography';

const ICONS_BY_ROLE = {
  radio: {selected: 'radiobox-marked', unselected: 'radiobox-blank'},
  checkbox: {selected: 'checkbox-marked', unselected: 'checkbox-blank-outline'},
} as const;

interface Props {
  role: keyof typeof ICONS_BY_ROLE;
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionItem({
  role,
  label,
  description,
  isSelected,
  onPress,
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.item, {borderColor: colors.outlineVariant}]}>
      <>
        <Icon
          name={ICONS_BY_ROLE[role][isSelected ? 'selected' : 'unselected']}
          size={22}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
        <View style={styles.text}>
          <Typography variant={isSelected ? 'bodyBold' : 'body'}>
            {label}
          </Typography>
          {description ? (
            <Typography variant="secondary" color="onSurfaceVariant">
              {description}
            </Typography>
          ) : null}
        </View>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.small,
    borderBottomWidth: 1,
  },
  text: {flex: 1},
});
