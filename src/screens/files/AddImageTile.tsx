import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from '../../components/content/Icon';
import {OpacityPressable} from '../../components/controls/OpacityPressable';
import {radii} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {TileCaption} from './TileCaption';

export function AddImageTile({onPress}: {onPress: () => void}): ReactElement {
  const colors = useThemeColors();
  return (
    <OpacityPressable
      aria-label="Add image"
      onPress={onPress}
      style={[
        styles.tile,
        {backgroundColor: colors.primaryContainer, borderColor: colors.primary},
      ]}>
      <Icon name="camera-plus-outline" size={28} color="primary" />
      <TileCaption text="Add image" color="primary" />
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    aspectRatio: 1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
});
