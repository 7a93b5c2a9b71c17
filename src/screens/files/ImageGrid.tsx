import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../config/metrics';
import type {ListedFile} from '../../domain/files';
import {AddImageTile} from './AddImageTile';
import {FileSheets} from './FileSheets';
import {ImageTile} from './ImageTile';
import {TileGrid} from './TileGrid';
import {useFileMenu} from './useFileMenu';

const MIN_COLUMN_COUNT = 3;
const PREFERRED_TILE_WIDTH = 120;

interface Props {
  images: readonly ListedFile[];
  /** Adds the dashed tile. */
  onAdd?: () => void;
}

export function ImageGrid({images, onAdd}: Props): ReactElement {
  const menu = useFileMenu();
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(width / PREFERRED_TILE_WIDTH),
  );
  const hasFreeCell = images.length % columnCount !== 0;
  return (
    <>
      <View
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.rows}>
        {images.length > 0 && (
          <TileGrid columnCount={columnCount}>
            {images.map(image => (
              <ImageTile key={image.id} file={image} menu={menu} />
            ))}
            {onAdd && hasFreeCell && (
              <AddImageTile shape="square" onPress={onAdd} />
            )}
          </TileGrid>
        )}
        {onAdd && !hasFreeCell && <AddImageTile shape="row" onPress={onAdd} />}
      </View>
      <FileSheets menu={menu} />
    </>
  );
}

const styles = StyleSheet.create({rows: {gap: spacing.small}});
