import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {radii, spacing, TOUCH_TARGET_SIZE} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {Typography} from '../content/Typography';

interface Props {
  title: string;
  isSelected: boolean;
  hasActiveFilter: boolean;
  onPress: () => void;
}

export function FilterSectionTab({
  title,
  isSelected,
  hasActiveFilter,
  onPress,
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <TouchableRipple
      borderless
      role="tab"
      aria-label={title}
      accessibilityHint={hasActiveFilter ? 'A filter is set' : undefined}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        {
          backgroundColor: isSelected
            ? colors.primaryContainer
            : colors.surface,
        },
      ]}>
      <>
        <Typography
          variant={isSelected ? 'bodyBold' : 'body'}
          color={isSelected ? 'primary' : 'onSurface'}>
          {title}
        </Typography>
        {hasActiveFilter && (
          <View style={[styles.dot, {backgroundColor: colors.primary}]} />
        )}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    minWidth: 118,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.row,
    borderRadius: radii.control,
  },
  dot: {width: 7, height: 7, borderRadius: radii.pill},
});
