import type {ApiClient} from '../api/client';
import type {Upload, UploadFailure, UploadState} from '../domain/files';
import type {FileSystem} from '../platform/PlatformServices';
import type {ConnectionStore} from '../stores/connectionStore';
import type {DownloadCache} from './DownloadCache';
import type {FileParents} from './FileParents';
import type {LocalCopies} from './localCopies';
import {classifyError} from './transferErrors';
import {transferFile} from './transferFile';
import type {UploadStore} from './uploadStore';

/** A decoded camera image takes tens of megabytes, so one is compressed at a time. */
const MAX_TASK_COUNT = {compressing: 1, uploading: 2};

type TaskStatus = keyof typeof MAX_TASK_COUNT;

interface UploadRunnerOptions {
  client: ApiClient;
  fileSystem: FileSystem;
  connectionStore: ConnectionStore;
  store: UploadStore;
  localCopies: LocalCopies;
  downloads: DownloadCache;
  parents: FileParents;
  stopSignal: AbortSignal;
}

/** Moves each upload through its states. Only the user moves one out of `failed`. */
export class UploadRunner {
  private readonly options: UploadRunnerOptions;
  private readonly tasks = new Map<
    string,
    {status: TaskStatus; controller: AbortController}
  >();

  constructor(options: UploadRunnerOptions) {
    this.options = options;
  }

  start(): void {
    const {store, connectionStore, parents, stopSignal} = this.options;
    for (const {id, state} of store.listUploads()) {
      // A compression does not resume by itself either, since it may be what ended the process.
      if (state.status !== 'staged' && state.status !== 'failed') {
        this.failUpload(id, 'interrupted');
      }
    }
    const unsubscribers = [store.stateStore, connectionStore, parents].map(
      source => source.subscribe(this.scheduleAdvance),
    );
    stopSignal.addEventListener('abort', () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      this.tasks.forEach(({controller}) => controller.abort());
    });
    this.scheduleAdvance();
  }

  /** An aborted task no longer changes its upload. */
  abortTask(uploadId: string): void {
    this.tasks.get(uploadId)?.controller.abort();
    this.tasks.delete(uploadId);
  }

  // Deferred, so that a change which spans several stores is complete when it is read.
  private readonly scheduleAdvance = (): void => {
    void Promise.resolve().then(() => {
      if (!this.options.stopSignal.aborted) {
        this.options.store
          .listUploads()
          .forEach(upload => this.advanceUpload(upload));
      }
    });
  };

  private advanceUpload(upload: Upload): void {
    const {parents, connectionStore} = this.options;
    const {isConnected} = connectionStore.getState();
    switch (upload.state.status) {
      case 'compressing':
        this.startTask(upload, 'compressing', signal =>
          this.compressUpload(upload, signal),
        );
        break;
      case 'staged':
        if (!parents.isDraft(upload.parentId)) {
          this.setState(upload.id, {status: 'waiting'});
        }
        break;
      case 'waiting':
        if (parents.isDraft(upload.parentId)) {
          this.setState(upload.id, {status: 'staged'});
        } else if (!isConnected) {
          this.failUpload(upload.id, 'offline');
        } else if (parents.canStartUpload(upload)) {
          this.startTask(upload, 'uploading', signal =>
            this.sendUpload(upload, signal),
          );
        }
        break;
      case 'uploading':
        if (!isConnected) {
          this.abortTask(upload.id);
          this.failUpload(upload.id, 'connection_lost');
        }
        break;
      case 'failed':
        // The feed confirms an upload whose final response was lost.
        if (parents.listReadyFiles(upload).some(({id}) => id === upload.id)) {
          this.startTask(upload, 'uploading', signal =>
            this.finishUpload(upload, signal),
          );
        }
    }
  }

  /** Does nothing while the upload has a task, or while no slot for `status` is free. */
  private startTask(
    {id}: Upload,
    status: TaskStatus,
    runTask: (signal: AbortSignal) => Promise<void>,
  ): void {
    const taskCount = [...this.tasks.values()].filter(
      task => task.status === status,
    ).length;
    if (this.tasks.has(id) || taskCount >= MAX_TASK_COUNT[status]) {
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    this.tasks.set(id, {status, controller});
    void runTask(signal)
      .catch(error => {
        if (!signal.aborted) {
          this.failUpload(id, classifyError(error));
        }
      })
      .then(() => {
        if (!signal.aborted) {
          this.tasks.delete(id);
          this.scheduleAdvance();
        }
      });
  }

  private async compressUpload(
    original: Upload,
    signal: AbortSignal,
  ): Promise<void> {
    const {store, localCopies} = this.options;
    const compressed = await localCopies.compressImage(original);
    if (!store.findUpload(original.id)) {
      await localCopies.deleteCopy(compressed);
    } else if (!signal.aborted) {
      store.updateUpload(original.id, {
        ...compressed,
        state: {status: 'waiting'},
      });
      await localCopies.deleteCopy(original);
    }
  }

  private async sendUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    const {client, fileSystem, store, localCopies, parents} = this.options;
    store.updateUpload(upload.id, {
      state: {status: 'uploading'},
      hasStarted: true,
    });
    await transferFile(upload, {
      client,
      fileSystem,
      signal,
      storeFile: parents.storeFile,
      path: localCopies.getPath(upload),
      onProgress: sentBytes =>
        store.progressStore.setState({
          [upload.id]: Math.floor((100 * sentBytes) / upload.sizeBytes),
        }),
    });
    await this.finishUpload(upload, signal);
  }

  private async finishUpload(
    upload: Upload,
    signal: AbortSignal,
  ): Promise<void> {
    const {store, localCopies, downloads} = this.options;
    if (signal.aborted) {
      return;
    }
    // The server has the file, so a failure to cache it must not fail the upload.
    await downloads
      .addContent(upload, localCopies.getPath(upload))
      .catch(() => localCopies.deleteCopy(upload));
    if (!signal.aborted) {
      store.removeUpload(upload.id);
    }
  }

  private failUpload(uploadId: string, failure: UploadFailure): void {
    const percent = this.options.store.progressStore.getState()[uploadId] ?? 0;
    this.setState(uploadId, {status: 'failed', failure, percent});
  }

  private setState(uploadId: string, state: UploadState): void {
    this.options.store.updateUpload(uploadId, {state});
  }
}
