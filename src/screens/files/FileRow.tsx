import type {ReactElement} from 'react';

import type {FileRecord} from '../../api/types';
import {ListRow} from '../../components/content/ListRow';
import {IconAction} from '../../components/controls/IconAction';
import {useFileActions} from '../../hooks/useFileActions';
import {useContentStatus} from '../../hooks/useFileContent';
import {useRecord} from '../../hooks/useRecords';
import {formatDay} from '../../utils/dates';
import {formatFileSize} from '../../utils/fileSize';
import {FileIcon} from './FileIcon';
import type {FileMenuController} from './useFileMenu';

interface Props {
  file: FileRecord;
  menu: FileMenuController;
}

const STATUS_TEXTS = {
  cached: 'Available offline',
  downloading: 'Downloading…',
  remote: undefined,
};

export function FileRow({file, menu}: Props): ReactElement {
  const {openFile, saveFile} = useFileActions();
  const status = useContentStatus(file);
  const author = useRecord('members', file.uploadedBy);
  const isDocument = file.kind === 'document';
  const origin =
    author && !isDocument ? author.displayName : formatDay(file.uploadedAt);
  return (
    <ListRow
      title={file.fileName}
      subtitle={`${formatFileSize(file.sizeBytes)} · ${STATUS_TEXTS[status] ?? origin}`}
      leading={<FileIcon file={file} />}
      label={`Open ${file.fileName}`}
      onPress={() => openFile(file)}
      action={
        <>
          {isDocument && (
            <IconAction
              isCompact
              icon="tray-arrow-down"
              color="primary"
              label={`Download ${file.fileName}`}
              onPress={() => saveFile(file)}
            />
          )}
          <IconAction
            isCompact
            icon="dots-vertical"
            label={`Actions for ${file.fileName}`}
            onPress={() => menu.openMenu(file)}
          />
        </>
      }
    />
  );
}
