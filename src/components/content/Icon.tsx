import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons';
import type {ReactElement} from 'react';

import type {ColorToken} from '../../config/colors';
import {useThemeColors} from '../../config/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph. The enclosing control provides the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'onSurfaceVariant',
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
