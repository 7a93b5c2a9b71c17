import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Size} from 'react-native-zoom-toolkit';

import type {ListedFile} from '../../../domain/files';
import {useFileContent, useThumbnailUri} from '../../../hooks/useFileContent';
import {FittedImage} from './FittedImage';

interface Props {
  file: ListedFile;
  bounds: Size<number>;
}

/** Shows the thumbnail until the full image is on the device. */
export function GalleryPage({file, bounds}: Props): ReactElement {
  const thumbnailUri = useThumbnailUri(file.id);
  const uri = useFileContent(file).uri ?? thumbnailUri;
  return uri ? (
    <FittedImage uri={uri} label={file.fileName} bounds={bounds} />
  ) : (
    <View style={bounds} />
  );
}
