import {useEffect, useState} from 'react';

import type {
  DocumentSelection,
  SelectedFile,
} from '../platform/PlatformServices';
import {selectDocument} from '../uploads/selectDocument';
import {useDirectAction} from './useDirectAction';
import {useRuntime} from './useRuntime';

type RefusedFile = Extract<DocumentSelection, {fileName: string}>;

interface ImportFileSelection {
  selectFile: () => void;
  /** The last selection, if it was empty or too large. */
  refusedFile: RefusedFile | null;
}

export function useImportFileSelection(
  onSelected: (file: SelectedFile) => void,
): ImportFileSelection {
  const {services} = useRuntime();
  const {runAction, isRunning} = useDirectAction();
  const [refusedFile, setRefusedFile] = useState<RefusedFile | null>(null);

  async function openPicker(): Promise<void> {
    const selection = await selectDocument(services);
    setRefusedFile('fileName' in selection ? selection : null);
    if (selection.status === 'selected') {
      onSelected(selection.file);
    }
  }

  function selectFile(): void {
    if (!isRunning) {
      void runAction(openPicker);
    }
  }

  return {selectFile, refusedFile};
}

/** Deletes the picker's temporary copy when the calling screen closes. */
export function useImportFileCleanup({path}: SelectedFile): void {
  const {fileSystem} = useRuntime().services;
  useEffect(() => () => void fileSystem.deletePath(path), [fileSystem, path]);
}
