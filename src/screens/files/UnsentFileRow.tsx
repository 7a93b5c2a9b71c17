import type {ReactElement} from 'react';

import {ListRow} from '../../components/content/ListRow';
import {IconAction} from '../../components/controls/IconAction';
import type {Upload} from '../../domain/files';
import {useFileActions} from '../../hooks/useFileActions';
import {formatFileSize} from '../../utils/fileSize';
import {FileIcon} from './FileIcon';

export function UnsentFileRow({upload}: {upload: Upload}): ReactElement {
  const {saveFile, shareFile} = useFileActions();
  return (
    <ListRow
      title={upload.fileName}
      subtitle={formatFileSize(upload.sizeBytes)}
      leading={<FileIcon file={upload} size={44} />}
      action={
        <>
          <IconAction
            isCompact
            icon="tray-arrow-down"
            color="primary"
            label={`Save ${upload.fileName} to device`}
            onPress={() => saveFile(upload)}
          />
          <IconAction
            isCompact
            icon="share-variant-outline"
            color="primary"
            label={`Share ${upload.fileName}`}
            onPress={() => shareFile(upload)}
          />
        </>
      }
    />
  );
}
