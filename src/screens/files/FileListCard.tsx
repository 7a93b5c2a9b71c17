import type {ReactElement} from 'react';

import {Card} from '../../components/content/Card';
import {Typography} from '../../components/content/Typography';
import {isUpload} from '../../domain/files';
import {useFiles} from '../../hooks/useFiles';
import type {FileSelection} from '../../hooks/useFileSelection';
import {FileRow} from './FileRow';
import {FileSheets} from './FileSheets';
import {UploadRow} from './UploadRow';
import {useFileMenu} from './useFileMenu';

interface Props {
  selection: FileSelection;
  isReadOnly?: boolean;
}

/** The attachments of a ticket, or the documents of an asset. */
export function FileListCard({
  selection,
  isReadOnly = false,
}: Props): ReactElement | null {
  const menu = useFileMenu();
  const files = useFiles(selection.parent).filter(({kind}) => kind !== 'image');
  if (isReadOnly && files.length === 0) {
    return null;
  }
  const {title, ...addAction} =
    selection.parent.parentType === 'asset'
      ? {
          title: 'Documents',
          accessibleLabel: 'Add document',
          onPress: selection.openSheet,
        }
      : {
          title: 'Attachments',
          accessibleLabel: 'Add attachment',
          onPress: selection.chooseFile,
        };
  return (
    <Card
      title={title}
      action={isReadOnly ? undefined : {label: 'Add', ...addAction}}>
      {files.length === 0 && (
        <Typography variant="secondary" color="onSurfaceVariant">
          No {title.toLowerCase()} yet.
        </Typography>
      )}
      {files.map(file =>
        isUpload(file) ? (
          <UploadRow key={file.id} upload={file} menu={menu} />
        ) : (
          <FileRow key={file.id} file={file} menu={menu} />
        ),
      )}
      <FileSheets menu={menu} />
    </Card>
  );
}
