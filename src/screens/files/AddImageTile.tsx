import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from '../../components/content/Icon';
import {DashedTile} from '../../components/controls/DashedTile';
import {TileCaption} from './TileCaption';

export function AddImageTile({onPress}: {onPress: () => void}): ReactElement {
  return (
    <DashedTile label="Add image" onPress={onPress} style={styles.tile}>
      <Icon name="camera-plus-outline" size={28} color="primary" />
      <TileCaption text="Add image" color="primary" />
    </DashedTile>
  );
}

const styles = StyleSheet.create({
  tile: {aspectRatio: 1},
});
