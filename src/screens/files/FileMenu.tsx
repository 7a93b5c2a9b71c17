import type {ReactElement} from 'react';

import {ActionMenu} from '../../components/sheets/ActionMenu';
import type {MenuItem} from '../../components/sheets/ActionMenu';
import type {SheetProps} from '../../components/sheets/useSheetPresence';
import {getViewerType, isUpload} from '../../domain/files';
import type {ListedFile} from '../../domain/files';
import {useFileActions} from '../../hooks/useFileActions';
import {useParentNeedsReopen} from '../../hooks/useFiles';
import {useUploadRetry} from '../../hooks/useUploadRetry';
import {useFileCommands} from './useFileCommands';
import {useFileDetails} from './useFileDetails';

interface Props extends SheetProps {
  file: ListedFile;
  onDelete: () => void;
}

export function FileMenu({file, onDelete, ...sheetProps}: Props): ReactElement {
  const {openFile} = useFileActions();
  const {retryUploads, reopenAndRetry} = useUploadRetry();
  const needsReopen = useParentNeedsReopen(file);
  const details = useFileDetails(file);
  const commands = useFileCommands(file, onDelete);
  const items: MenuItem[] = [];

  if (isUpload(file) && file.state.status === 'failed') {
    items.push(
      needsReopen && file.state.failure === 'ticket_closed'
        ? {
            icon: 'restore',
            label: 'Reopen and retry',
            onPress: () => reopenAndRetry(file.parentId),
          }
        : {
            icon: 'refresh',
            label: 'Retry',
            onPress: () => retryUploads([file]),
          },
    );
  }
  if (getViewerType(file)) {
    items.push({
      icon: 'eye-outline',
      label: 'Open',
      onPress: () => openFile(file),
    });
  }

  return (
    <ActionMenu
      {...sheetProps}
      title={file.fileName}
      subtitle={details}
      items={[...items, ...commands]}
    />
  );
}
