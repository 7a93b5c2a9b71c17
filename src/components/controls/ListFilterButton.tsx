import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, TOUCH_TARGET_SIZE} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {Icon} from '../content/Icon';
import {Typography} from '../content/Typography';
import {OpacityPressable} from './OpacityPressable';

export interface ListFilterButtonProps {
  activeCount: number;
  onPress: () => void;
}

export function ListFilterButton({
  activeCount,
  onPress,
}: ListFilterButtonProps): ReactElement {
  const colors = useThemeColors();
  return (
    <OpacityPressable
      aria-label={
        activeCount > 0 ? `Filters, ${activeCount} active` : 'Filters'
      }
      onPress={onPress}
      style={[styles.button, {backgroundColor: colors.headerControl}]}>
      <Icon name="tune-variant" size={22} color="onHeader" />
      {activeCount > 0 && (
        <View style={[styles.badge, {backgroundColor: colors.onHeader}]}>
          <Typography
            variant="label"
            color="header"
            maxFontSizeMultiplier={1.3}>
            {activeCount}
          </Typography>
        </View>
      )}
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.control,
  },
  badge: {
    position: 'absolute',
    top: -4,
    end: -4,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    minHeight: 18,
    borderRadius: radii.pill,
  },
});
