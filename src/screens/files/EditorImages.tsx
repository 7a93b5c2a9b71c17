import type {ReactElement} from 'react';

import {FieldFrame} from '../../components/forms/FieldFrame';
import {useFiles} from '../../hooks/useFiles';
import type {FileSelection} from '../../hooks/useFileSelection';
import {ImageGrid} from './ImageGrid';

export function EditorImages({
  selection,
}: {
  selection: FileSelection;
}): ReactElement | null {
  const images = useFiles(selection.parent).filter(
    ({kind}) => kind === 'image',
  );
  if (images.length === 0) {
    return null;
  }
  return (
    <FieldFrame label="Images">
      <ImageGrid images={images} />
    </FieldFrame>
  );
}
