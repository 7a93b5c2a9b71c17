import type {Action} from '../../components/controls/Action';
import {hasFailed, isRefused} from '../../domain/files';
import type {Upload} from '../../domain/files';
import type {FileMenuController} from './useFileMenu';

/** Returns the main action on an upload's tile or row. */
export function getUploadAction(
  upload: Upload,
  menu: FileMenuController,
  onRetry: () => void,
): Action {
  const {fileName} = upload;
  if (!hasFailed(upload)) {
    return {
      label: 'Cancel',
      accessibleLabel: `Cancel upload of ${fileName}`,
      onPress: () => menu.confirmDeletion(upload),
    };
  }
  if (isRefused(upload)) {
    return {
      label: 'Review',
      accessibleLabel: `Review failed upload of ${fileName}`,
      onPress: () => menu.openMenu(upload),
    };
  }
  return {
    label: 'Retry',
    accessibleLabel: `Retry failed upload of ${fileName}`,
    onPress: onRetry,
  };
}
