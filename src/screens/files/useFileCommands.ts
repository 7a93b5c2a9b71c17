import type {MenuItem} from '../../components/sheets/ActionMenu';
import {isUpload} from '../../domain/files';
import type {ListedFile} from '../../domain/files';
import {useFileActions} from '../../hooks/useFileActions';
import {useIsParentClosed} from '../../hooks/useFiles';

/** The commands that a file's menu and its viewer share. A closed ticket's files cannot be deleted. */
export function useFileCommands(
  file: ListedFile,
  onDelete: () => void,
): MenuItem[] {
  const {saveFile, shareFile} = useFileActions();
  const canDelete = !useIsParentClosed(file) || isUpload(file);
  const commands: MenuItem[] = [
    {
      icon: 'tray-arrow-down',
      label: isUpload(file) ? 'Save to device' : 'Download',
      onPress: () => saveFile(file),
    },
    {
      icon: 'share-variant-outline',
      label: 'Share',
      onPress: () => shareFile(file),
    },
  ];
  if (canDelete) {
    commands.push({
      icon: 'trash-can-outline',
      label: isUpload(file) ? 'Discard' : 'Delete',
      isDestructive: true,
      onPress: onDelete,
    });
  }
  return commands;
}
