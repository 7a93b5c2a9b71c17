import type {ReactElement} from 'react';

import {IconCircle} from '../../components/content/IconCircle';
import {getViewerType} from '../../domain/files';
import type {ListedFile} from '../../domain/files';
import {Thumbnail} from './Thumbnail';

interface Props {
  file: ListedFile;
  size?: number;
}

export function FileIcon({file, size = 36}: Props): ReactElement {
  switch (getViewerType(file)) {
    case 'image':
      return <Thumbnail fileId={file.id} size={size} />;
    case 'pdf':
      return <IconCircle icon="file-pdf-box" tone="error" size={size} />;
    default:
      return <IconCircle icon="file-document-outline" size={size} />;
  }
}
