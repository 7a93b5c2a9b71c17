import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {radii} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {OpacityPressable} from './OpacityPressable';

interface Props {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that adds a file. */
export function DashedTile({
  label,
  onPress,
  style,
  children,
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <OpacityPressable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.tile,
        {backgroundColor: colors.primaryContainer, borderColor: colors.primary},
        style,
      ]}>
      {children}
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
});
