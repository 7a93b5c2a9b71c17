import {useState} from 'react';
import type {ReactElement} from 'react';

import {useFiles} from '../../../hooks/useFiles';
import type {WorkspaceScreenProps} from '../../../navigation/routes';
import {DeletedFileViewer} from './DeletedFileViewer';
import {PdfDocument} from './PdfDocument';
import {ViewerFrame} from './ViewerFrame';

export function PdfViewerScreen({
  route,
}: WorkspaceScreenProps<'PdfViewer'>): ReactElement {
  const {fileId, ...parent} = route.params;
  const file = useFiles(parent).find(({id}) => id === fileId);
  const [title, setTitle] = useState('PDF');
  if (!file) {
    return <DeletedFileViewer />;
  }
  return (
    <ViewerFrame title={title} file={file} closesAfterDeletion>
      <PdfDocument
        file={file}
        onPageChange={(pageNumber, pageCount) =>
          setTitle(`Page ${pageNumber} of ${pageCount}`)
        }
      />
    </ViewerFrame>
  );
}
