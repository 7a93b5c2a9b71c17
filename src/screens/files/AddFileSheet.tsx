import type {ReactElement} from 'react';

import {ActionButton} from '../../components/controls/ActionButton';
import {useIsLandscapePhone} from '../../components/layout/panes';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import type {FileSelection} from '../../hooks/useFileSelection';
import {AccessDeniedNotice} from './AccessDeniedNotice';
import {SourceTile} from './SourceTile';
import type {SourceTileProps} from './SourceTile';
import {TileGrid} from './TileGrid';

interface Props {
  selection: FileSelection;
  /** Each `onPress` is called after the sheet has closed. */
  extraTiles?: readonly SourceTileProps[];
}

const WORDING = {
  ticket: {title: 'Add to ticket', fileLabel: 'Add attachment'},
  asset: {title: 'Add document', fileLabel: 'Choose file'},
};

export function AddFileSheet({
  selection,
  extraTiles = [],
}: Props): ReactElement {
  const {sheet, isImageSheet} = selection;
  const {title, fileLabel} = WORDING[selection.parent.parentType];
  const tiles: SourceTileProps[] = [
    {icon: 'camera-outline', label: 'Take photo', onPress: selection.takePhoto},
    {
      icon: 'image-multiple-outline',
      label: 'Choose images',
      onPress: selection.chooseImages,
    },
  ];
  if (!isImageSheet) {
    tiles.push(
      {icon: 'paperclip', label: fileLabel, onPress: selection.chooseFile},
      ...extraTiles,
    );
  }
  const isSingleRow = useIsLandscapePhone() || tiles.length <= 3;
  return (
    <BottomSheet
      {...sheet.props}
      title={isImageSheet ? 'Add image' : title}
      footer={
        <ActionButton variant="neutral" label="Cancel" onPress={sheet.close} />
      }>
      <AccessDeniedNotice selection={selection} />
      <TileGrid columnCount={isSingleRow ? tiles.length : 2}>
        {tiles.map(tile => (
          <SourceTile
            key={tile.label}
            {...tile}
            onPress={() => sheet.closeThen(tile.onPress)}
          />
        ))}
      </TileGrid>
    </BottomSheet>
  );
}
