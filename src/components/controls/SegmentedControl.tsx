import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {Typography} from '../content/Typography';
import {OpacityPressable} from './OpacityPressable';
import type {Option} from './Option';

interface Props<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
      ]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <OpacityPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[
                styles.segment,
                {backgroundColor: isSelected ? colors.primary : colors.surface},
              ]}>
              <Typography
                variant="secondaryBold"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
                {option.label}
              </Typography>
            </View>
          </OpacityPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  target: {flexGrow: 1, marginVertical: -7, paddingVertical: 7},
  segment: {
    alignItems: 'center',
    minWidth: 40,
    paddingHorizontal: 6,
    paddingVertical: 8,
    borderRadius: radii.control - 3,
  },
});
