import type {ReactElement} from 'react';

import {FileDeletionPrompt} from './FileDeletionPrompt';
import {FileMenu} from './FileMenu';
import type {FileMenuController} from './useFileMenu';

export function FileSheets({
  menu,
}: {
  menu: FileMenuController;
}): ReactElement | null {
  const {file, menuSheet, deletionSheet} = menu;
  if (!file) {
    return null;
  }
  return (
    <>
      <FileMenu
        {...menuSheet.props}
        file={file}
        onDelete={deletionSheet.open}
      />
      <FileDeletionPrompt {...deletionSheet.props} file={file} />
    </>
  );
}
