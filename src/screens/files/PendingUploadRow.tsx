import type {ReactElement} from 'react';

import {getParentResource} from '../../domain/files';
import type {Upload} from '../../domain/files';
import {getRecordLabel} from '../../domain/records';
import type {ListedRecord} from '../../domain/records';
import {useRecord} from '../../hooks/useRecords';
import {FILE_KIND_LABELS} from '../../utils/fileText';
import {UploadRow} from './UploadRow';
import type {FileMenuController} from './useFileMenu';

interface Props {
  upload: Upload;
  menu: FileMenuController;
}

function describeParent(parent: ListedRecord): string {
  return 'number' in parent && parent.number !== null
    ? `#${parent.number}`
    : getRecordLabel(parent);
}

/** Names the upload by its record: `Image for #1042`. */
export function PendingUploadRow({upload, menu}: Props): ReactElement {
  const parent = useRecord(getParentResource(upload), upload.parentId);
  const title = parent
    ? `${FILE_KIND_LABELS[upload.kind]} for ${describeParent(parent)}`
    : upload.fileName;
  return <UploadRow upload={upload} menu={menu} title={title} iconSize={44} />;
}
