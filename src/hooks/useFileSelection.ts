import {useState} from 'react';

import {useSheet} from '../components/sheets/useSheet';
import type {SheetController} from '../components/sheets/useSheet';
import {useSnackbar} from '../components/states/useSnackbar';
import {MAX_FILE_COUNT, MAX_FILE_SIZE_BYTES} from '../config/limits';
import type {FileParent} from '../domain/files';
import type {FileSource, SelectionResult} from '../uploads/fileSelection';
import {formatFileSize} from '../utils/fileSize';
import {formatCount} from '../utils/plural';
import {useRuntime, useWorkspaceRuntime} from './useRuntime';

export interface FileSelection {
  parent: FileParent;
  takePhoto: () => void;
  chooseImages: () => void;
  chooseFile: () => void;
  openSheet: () => void;
  /** Opens the sheet with the camera and the library only. */
  openImageSheet: () => void;
  openSettings: () => void;
  sheet: SheetController;
  isImageSheet: boolean;
  deniedSource: FileSource | null;
}

const LIMIT_TEXTS = {
  ticket: `A ticket holds at most ${MAX_FILE_COUNT.ticket} files.`,
  asset: `An asset holds at most ${MAX_FILE_COUNT.asset} documents.`,
};

function describeRefusal(
  result: SelectionResult,
  {parentType}: FileParent,
): string | null {
  switch (result.status) {
    case 'limitReached':
      return `${LIMIT_TEXTS[parentType]} Delete one to add another.`;
    case 'truncated':
      return `${LIMIT_TEXTS[parentType]} ${formatCount(result.skippedCount, 'image was', 'images were')} not added.`;
    case 'tooLarge':
      return `${result.fileName} is larger than ${formatFileSize(MAX_FILE_SIZE_BYTES)}, so it was not added.`;
    case 'empty':
      return `${result.fileName} is empty, so it was not added.`;
    case 'unavailable':
      return 'No camera is available. Choose an image instead.';
    default:
      return null;
  }
}

/** Adds files to `parent`. The screen also renders `AddFileSheet` with the result. */
export function useFileSelection(parent: FileParent): FileSelection {
  const {services} = useRuntime();
  const {uploads} = useWorkspaceRuntime();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();
  const [isImageSheet, setIsImageSheet] = useState(false);
  const [deniedSource, setDeniedSource] = useState<FileSource | null>(null);

  function showResult(source: FileSource, result: SelectionResult): void {
    const refusal = describeRefusal(result, parent);
    if (refusal) {
      showSnackbar(refusal);
    }
    setDeniedSource(result.status === 'denied' ? source : null);
    if (result.status === 'denied') {
      sheet.open();
    }
  }

  function selectFiles(source: FileSource): void {
    uploads.selectFiles(parent, source).then(
      result => showResult(source, result),
      () =>
        showSnackbar(
          'The file could not be read. Try again, or choose another one.',
        ),
    );
  }

  function openSheet(hasImagesOnly: boolean): void {
    setIsImageSheet(hasImagesOnly);
    sheet.open();
  }

  function openSettings(): void {
    setDeniedSource(null);
    void services.openSystemSettings();
  }

  return {
    parent,
    takePhoto: () => selectFiles('camera'),
    chooseImages: () => selectFiles('library'),
    chooseFile: () => selectFiles('documents'),
    openSheet: () => openSheet(false),
    openImageSheet: () => openSheet(true),
    openSettings,
    sheet,
    isImageSheet,
    deniedSource,
  };
}
