import type {ReactElement} from 'react';

import {ListRow} from '../../components/content/ListRow';
import {Pill} from '../../components/content/Pill';
import {TextLink} from '../../components/controls/TextLink';
import {hasFailed} from '../../domain/files';
import type {Upload} from '../../domain/files';
import {useUploadRetry} from '../../hooks/useUploadRetry';
import {useUploadPercent} from '../../hooks/useUploads';
import {describeUploadState} from '../../utils/fileText';
import {FileIcon} from './FileIcon';
import {getUploadAction} from './getUploadAction';
import {UploadProgressBar} from './UploadProgressBar';
import type {FileMenuController} from './useFileMenu';

interface Props {
  upload: Upload;
  menu: FileMenuController;
  /** Replaces the file name and the Failed badge, in a list whose heading names the state. */
  title?: string;
  iconSize?: number;
}

export function UploadRow({
  upload,
  menu,
  title,
  iconSize,
}: Props): ReactElement {
  const percent = useUploadPercent(upload.id);
  const {retryUploads} = useUploadRetry();
  const action = getUploadAction(upload, menu, () => retryUploads([upload]));
  return (
    <ListRow
      title={title ?? upload.fileName}
      badge={
        !title && hasFailed(upload) && <Pill label="Failed" tone="error" />
      }
      subtitle={describeUploadState(upload, percent)}
      leading={<FileIcon file={upload} size={iconSize} />}
      onPress={() => menu.openMenu(upload)}
      action={<TextLink {...action} />}>
      {upload.state.status === 'uploading' && (
        <UploadProgressBar
          percent={percent}
          color="primary"
          trackColor="surfaceVariant"
        />
      )}
    </ListRow>
  );
}
