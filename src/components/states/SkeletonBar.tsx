import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DimensionValue} from 'react-native';

import {radii} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';

interface Props {
  width: DimensionValue;
  height: number;
}

export function SkeletonBar({width, height}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radii.pill,
        backgroundColor: colors.surfaceVariant,
      }}
    />
  );
}
