import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from '../../components/content/Icon';
import {DashedTile} from '../../components/controls/DashedTile';
import {spacing} from '../../config/metrics';
import {TileCaption} from './TileCaption';

interface Props {
  shape: keyof typeof shapeStyles;
  onPress: () => void;
}

export function AddImageTile({shape, onPress}: Props): ReactElement {
  return (
    <DashedTile label="Add image" onPress={onPress} style={shapeStyles[shape]}>
      <Icon name="camera-plus-outline" size={28} color="primary" />
      <TileCaption text="Add image" color="primary" />
    </DashedTile>
  );
}

const shapeStyles = StyleSheet.create({
  square: {aspectRatio: 1},
  row: {flexDirection: 'row', gap: spacing.small, padding: spacing.card},
});
