import type {ReactElement} from 'react';

import {IconAction} from '../../../components/controls/IconAction';
import type {ListedFile} from '../../../domain/files';
import {FileDeletionPrompt} from '../FileDeletionPrompt';
import {useFileCommands} from '../useFileCommands';
import {useFileMenu} from '../useFileMenu';

interface Props {
  file: ListedFile;
  onDeletionStart?: () => void;
}

export function ViewerActions({file, onDeletionStart}: Props): ReactElement {
  const menu = useFileMenu();
  const commands = useFileCommands(file, () => menu.confirmDeletion(file));
  return (
    <>
      {commands.map(({icon, label, onPress}) => (
        <IconAction
          key={icon}
          icon={icon}
          label={label}
          color="onViewer"
          onPress={onPress}
        />
      ))}
      {menu.file && (
        <FileDeletionPrompt
          {...menu.deletionSheet.props}
          file={menu.file}
          onConfirm={onDeletionStart}
        />
      )}
    </>
  );
}
