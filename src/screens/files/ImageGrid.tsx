import type {ReactElement} from 'react';

import type {ListedFile} from '../../domain/files';
import {AddImageTile} from './AddImageTile';
import {FileSheets} from './FileSheets';
import {ImageTile} from './ImageTile';
import {TileGrid} from './TileGrid';
import {useFileMenu} from './useFileMenu';

interface Props {
  images: readonly ListedFile[];
  /** Adds the dashed tile. */
  onAdd?: () => void;
}

export function ImageGrid({images, onAdd}: Props): ReactElement {
  const menu = useFileMenu();
  return (
    <>
      <TileGrid columnCount={3}>
        {images.map(image => (
          <ImageTile key={image.id} file={image} menu={menu} />
        ))}
        {onAdd && <AddImageTile onPress={onAdd} />}
      </TileGrid>
      <FileSheets menu={menu} />
    </>
  );
}
