import type {ApiClient} from '../api/client';
import {deleteFile} from '../api/files';
import {hasFailed} from '../domain/files';
import type {Upload, UploadState} from '../domain/files';
import type {PlatformServices} from '../platform/PlatformServices';
import {selectIsOnline} from '../stores/connectionStore';
import type {ConnectionStore} from '../stores/connectionStore';
import type {DownloadCache} from './DownloadCache';
import type {FileParents} from './FileParents';
import {createFileSelector} from './fileSelection';
import type {FileSelector} from './fileSelection';
import {createLocalCopies} from './localCopies';
import {isTransientError} from './transferErrors';
import {UploadRunner} from './UploadRunner';
import type {UploadStore} from './uploadStore';

export interface Uploads
  extends
    FileSelector,
    Pick<
      UploadStore,
      'stateStore' | 'progressStore' | 'listUploads' | 'findUpload'
    > {
  getLocalPath: (upload: Upload) => string;
  /** Does nothing unless the upload has failed. */
  retryUpload: (uploadId: string) => void;
  /** Gives the uploads of a deleted parent to `newParentId`, and starts them again. */
  moveUploads: (parentId: string, newParentId: string) => void;
  /** Cancels the upload and deletes its bytes, on the device and on the server. */
  discardUpload: (uploadId: string) => Promise<void>;
  start: () => void;
}

interface UploadsOptions {
  services: PlatformServices;
  client: ApiClient;
  connectionStore: ConnectionStore;
  store: UploadStore;
  uploadDirectory: string;
  downloads: DownloadCache;
  parents: FileParents;
  stopSignal: AbortSignal;
}

function getRestartState({needsCompression}: Upload): UploadState {
  return {status: needsCompression ? 'compressing' : 'waiting'};
}

export function createUploads(options: UploadsOptions): Uploads {
  const {services, client, connectionStore, store, stopSignal} = options;
  const {stateStore, progressStore, listUploads, findUpload} = store;
  const localCopies = createLocalCopies(services, options.uploadDirectory);
  const runner = new UploadRunner({
    ...options,
    localCopies,
    fileSystem: services.fileSystem,
  });

  async function deleteServerRecord(uploadId: string): Promise<void> {
    const isSettled = await deleteFile(client, uploadId).then(
      () => true,
      error => !isTransientError(error),
    );
    if (isSettled && !stopSignal.aborted) {
      stateStore.setState(({discardedIds}) => ({
        discardedIds: discardedIds.filter(id => id !== uploadId),
      }));
    }
  }

  function deleteDiscardedRecords(): void {
    if (selectIsOnline(connectionStore.getState())) {
      stateStore
        .getState()
        .discardedIds.forEach(uploadId => void deleteServerRecord(uploadId));
    }
  }

  function retryUpload(uploadId: string): void {
    const upload = findUpload(uploadId);
    if (upload && hasFailed(upload)) {
      store.updateUpload(uploadId, {state: getRestartState(upload)});
    }
  }

  function moveUploads(parentId: string, newParentId: string): void {
    for (const upload of listUploads()) {
      if (upload.parentId === parentId) {
        runner.abortTask(upload.id);
        store.updateUpload(upload.id, {
          parentId: newParentId,
          state: getRestartState(upload),
        });
      }
    }
  }

  async function discardUpload(uploadId: string): Promise<void> {
    const upload = findUpload(uploadId);
    if (!upload) {
      return;
    }
    runner.abortTask(uploadId);
    store.removeUpload(uploadId);
    if (upload.hasStarted) {
      stateStore.setState(({discardedIds}) => ({
        discardedIds: [...discardedIds, uploadId],
      }));
      deleteDiscardedRecords();
    }
    await localCopies.deleteCopy(upload);
  }

  function start(): void {
    runner.start();
    stopSignal.addEventListener(
      'abort',
      connectionStore.subscribe(deleteDiscardedRecords),
    );
    deleteDiscardedRecords();
  }

  return {
    ...createFileSelector({...options, localCopies}),
    stateStore,
    progressStore,
    listUploads,
    findUpload,
    getLocalPath: localCopies.getPath,
    retryUpload,
    moveUploads,
    discardUpload,
    start,
  };
}
