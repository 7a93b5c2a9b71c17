import {useRef} from 'react';

import {useSnackbar} from '../components/states/useSnackbar';
import {getViewerType, isUpload} from '../domain/files';
import type {ListedFile} from '../domain/files';
import {useWorkspaceNavigation} from '../navigation/useWorkspaceNavigation';
import {useDirectAction} from './useDirectAction';
import {useRuntime, useWorkspaceRuntime} from './useRuntime';

type FileAction = (file: ListedFile) => void;

interface FileActions {
  /** Opens an image or a PDF in its viewer, and any other type in the share sheet. */
  openFile: FileAction;
  saveFile: FileAction;
  shareFile: FileAction;
  deleteFile: FileAction;
}

const VIEWER_ROUTES = {image: 'ImageViewer', pdf: 'PdfViewer'} as const;

export function useFileActions(): FileActions {
  const {sharing} = useRuntime().services;
  const runtime = useWorkspaceRuntime();
  const navigation = useWorkspaceNavigation();
  const showSnackbar = useSnackbar();
  const {runAction} = useDirectAction();
  const busyFileIds = useRef(new Set<string>());

  /** Ignores further presses during a download, which would open a second system dialog. */
  function runExclusively({id}: ListedFile, action: () => Promise<void>): void {
    if (!busyFileIds.current.has(id)) {
      busyFileIds.current.add(id);
      void runAction(action).then(() => busyFileIds.current.delete(id));
    }
  }

  function shareFile(file: ListedFile): void {
    runExclusively(file, async () =>
      sharing.shareFile(await runtime.exportFile(file)),
    );
  }

  function saveFile(file: ListedFile): void {
    runExclusively(file, async () => {
      if (
        (await sharing.saveFile(await runtime.exportFile(file))) === 'saved'
      ) {
        showSnackbar(`Saved ${file.fileName}`);
      }
    });
  }

  function deleteFile(file: ListedFile): void {
    runExclusively(file, async () => {
      await runtime.deleteFile(file);
      showSnackbar(
        `${isUpload(file) ? 'Discarded' : 'Deleted'} ${file.fileName}`,
      );
    });
  }

  function openFile(file: ListedFile): void {
    const {parentType, parentId, id: fileId} = file;
    const viewerType = getViewerType(file);
    if (viewerType) {
      navigation.navigate(VIEWER_ROUTES[viewerType], {
        parentType,
        parentId,
        fileId,
      });
    } else {
      shareFile(file);
    }
  }

  return {openFile, saveFile, shareFile, deleteFile};
}
