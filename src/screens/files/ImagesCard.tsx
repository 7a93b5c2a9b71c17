import type {ReactElement} from 'react';

import {Card} from '../../components/content/Card';
import {MAX_FILE_COUNT} from '../../config/limits';
import {useFiles} from '../../hooks/useFiles';
import type {FileSelection} from '../../hooks/useFileSelection';
import {ImageGrid} from './ImageGrid';

interface Props {
  selection: FileSelection;
  isReadOnly?: boolean;
}

export function ImagesCard({
  selection,
  isReadOnly = false,
}: Props): ReactElement | null {
  const files = useFiles(selection.parent);
  const images = files.filter(({kind}) => kind === 'image');
  if (isReadOnly && images.length === 0) {
    return null;
  }
  const canAdd = !isReadOnly && files.length < MAX_FILE_COUNT.ticket;
  return (
    <Card
      title="Images"
      meta={
        isReadOnly
          ? undefined
          : `${files.length} of ${MAX_FILE_COUNT.ticket} files`
      }>
      <ImageGrid
        images={images}
        onAdd={canAdd ? selection.openImageSheet : undefined}
      />
    </Card>
  );
}
