import {useState} from 'react';

import {useSheet} from '../../components/sheets/useSheet';
import type {SheetController} from '../../components/sheets/useSheet';
import type {ListedFile} from '../../domain/files';

export interface FileMenuController {
  /** Keeps its value while a sheet closes. */
  file: ListedFile | undefined;
  menuSheet: SheetController;
  deletionSheet: SheetController;
  openMenu: (file: ListedFile) => void;
  confirmDeletion: (file: ListedFile) => void;
}

/** State for `FileSheets`. A list owns it, because a row can unmount while its sheet is open. */
export function useFileMenu(): FileMenuController {
  const [file, setFile] = useState<ListedFile>();
  const menuSheet = useSheet();
  const deletionSheet = useSheet();
  return {
    file,
    menuSheet,
    deletionSheet,
    openMenu(selectedFile) {
      setFile(selectedFile);
      menuSheet.open();
    },
    confirmDeletion(selectedFile) {
      setFile(selectedFile);
      deletionSheet.open();
    },
  };
}
