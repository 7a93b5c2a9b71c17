import {useRef, useState} from 'react';
import type {ReactElement} from 'react';
import type {GalleryRefType} from 'react-native-zoom-toolkit';

import {getViewerType} from '../../../domain/files';
import type {FileParent, ListedFile} from '../../../domain/files';
import {useFiles} from '../../../hooks/useFiles';
import type {WorkspaceScreenProps} from '../../../navigation/routes';
import {DeletedFileViewer} from './DeletedFileViewer';
import {FilmStrip} from './FilmStrip';
import {ImageDownloadState} from './ImageDownloadState';
import {ImagePager} from './ImagePager';
import {ViewerFrame} from './ViewerFrame';

/** Pages through the images of the card that `fileId` belongs to. */
function useSiblingImages(parent: FileParent, fileId: string): ListedFile[] {
  const files = useFiles(parent);
  const [kind] = useState(files.find(({id}) => id === fileId)?.kind);
  return files.filter(
    file => file.kind === kind && getViewerType(file) === 'image',
  );
}

export function ImageViewerScreen({
  route,
}: WorkspaceScreenProps<'ImageViewer'>): ReactElement {
  const {fileId, ...parent} = route.params;
  const images = useSiblingImages(parent, fileId);
  const galleryRef = useRef<GalleryRefType>(null);
  const [selection, setSelection] = useState({fileId, index: 0});

  // When the selected image is deleted, its successor takes its index.
  const foundIndex = images.findIndex(({id}) => id === selection.fileId);
  const index =
    foundIndex >= 0 ? foundIndex : Math.min(selection.index, images.length - 1);
  const file = images[index];
  if (!file) {
    return <DeletedFileViewer />;
  }

  function selectImage(nextIndex: number): void {
    setSelection({fileId: images[nextIndex]?.id ?? fileId, index: nextIndex});
  }

  return (
    <ViewerFrame
      title={`${index + 1} of ${images.length}`}
      file={file}
      closesAfterDeletion={images.length === 1}
      filmStrip={
        images.length > 1 && (
          <FilmStrip
            images={images}
            selectedIndex={index}
            onSelect={nextIndex => galleryRef.current?.setIndex(nextIndex)}
          />
        )
      }>
      <ImagePager
        images={images}
        index={index}
        onIndexChange={selectImage}
        galleryRef={galleryRef}
      />
      <ImageDownloadState file={file} />
    </ViewerFrame>
  );
}
