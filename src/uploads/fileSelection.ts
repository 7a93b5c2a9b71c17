import {v4 as generateUuid} from 'uuid';

import {MAX_FILE_COUNT} from '../config/limits';
import {truncateFileName} from '../domain/fileNames';
import {getFileKind, mergeFiles} from '../domain/files';
import type {FileParent, Upload} from '../domain/files';
import type {
  PlatformServices,
  SelectedFile,
} from '../platform/PlatformServices';
import type {FileParents} from './FileParents';
import type {LocalCopies} from './localCopies';
import {selectDocument} from './selectDocument';
import type {UploadStore} from './uploadStore';

export type FileSource = 'camera' | 'library' | 'documents';

export type SelectionResult =
  | {status: 'added' | 'cancelled' | 'denied' | 'unavailable' | 'limitReached'}
  | {status: 'truncated'; skippedCount: number}
  | {status: 'tooLarge' | 'empty'; fileName: string};

export interface FileSelector {
  /** Opens a picker, and turns each selected file into an upload. */
  selectFiles: (
    parent: FileParent,
    source: FileSource,
  ) => Promise<SelectionResult>;
  /** Returns, once, the parent whose picker was open when the previous process ended. */
  takeInterruptedTarget: () => FileParent | null;
}

interface FileSelectorOptions {
  services: Pick<
    PlatformServices,
    'documentPicker' | 'fileSystem' | 'imagePicker'
  >;
  store: UploadStore;
  localCopies: LocalCopies;
  parents: FileParents;
}

export function createFileSelector({
  services,
  store,
  localCopies,
  parents,
}: FileSelectorOptions): FileSelector {
  const {fileSystem, imagePicker} = services;
  let isPickerOpen = false;

  function countFreeSlots(parent: FileParent): number {
    const uploads = store
      .listUploads()
      .filter(({parentId}) => parentId === parent.parentId);
    return (
      MAX_FILE_COUNT[parent.parentType] -
      mergeFiles(parents.listReadyFiles(parent), uploads).length
    );
  }

  // A photo becomes durable before its compression, which the process may not survive.
  async function addFile(
    {parentType, parentId}: FileParent,
    file: SelectedFile,
    isPhoto: boolean,
  ): Promise<void> {
    const upload: Upload = {
      id: generateUuid(),
      parentType,
      parentId,
      kind: getFileKind(parentType, isPhoto),
      fileName: truncateFileName(file.fileName),
      mimeType: file.mimeType,
      sizeBytes: (await fileSystem.getFileSize(file.path)) ?? 0,
      state: {status: isPhoto ? 'compressing' : 'waiting'},
      needsCompression: isPhoto,
      hasStarted: false,
    };
    await fileSystem.moveFile(file.path, localCopies.getPath(upload));
    store.addUpload(upload);
  }

  async function addImages(
    parent: FileParent,
    source: FileSource,
    freeSlotCount: number,
  ): Promise<SelectionResult> {
    const selection = await (source === 'camera'
      ? imagePicker.takePhoto()
      : imagePicker.selectImages(freeSlotCount));
    if (selection.status !== 'selected') {
      return selection;
    }
    for (const file of selection.files.slice(0, freeSlotCount)) {
      await addFile(parent, file, true);
    }
    const skippedFiles = selection.files.slice(freeSlotCount);
    await Promise.all(
      skippedFiles.map(({path}) => fileSystem.deletePath(path)),
    );
    return skippedFiles.length > 0
      ? {status: 'truncated', skippedCount: skippedFiles.length}
      : {status: 'added'};
  }

  async function addDocument(parent: FileParent): Promise<SelectionResult> {
    const selection = await selectDocument(services);
    if (selection.status !== 'selected') {
      return selection;
    }
    await addFile(parent, selection.file, false);
    return {status: 'added'};
  }

  async function selectFiles(
    parent: FileParent,
    source: FileSource,
  ): Promise<SelectionResult> {
    // The native picker has one callback, so a second call would lose the first result.
    if (isPickerOpen) {
      return {status: 'cancelled'};
    }
    const freeSlotCount = countFreeSlots(parent);
    if (freeSlotCount <= 0) {
      return {status: 'limitReached'};
    }
    store.stateStore.setState({pickerTarget: parent});
    isPickerOpen = true;
    try {
      return await (source === 'documents'
        ? addDocument(parent)
        : addImages(parent, source, freeSlotCount));
    } finally {
      isPickerOpen = false;
      store.stateStore.setState({pickerTarget: null});
    }
  }

  function takeInterruptedTarget(): FileParent | null {
    const {pickerTarget} = store.stateStore.getState();
    store.stateStore.setState({pickerTarget: null});
    return pickerTarget;
  }

  return {selectFiles, takeInterruptedTarget};
}
