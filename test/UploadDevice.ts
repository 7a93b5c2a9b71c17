import type {FileRecord} from '../src/api/types';
import type {FileParent, Upload, UploadState} from '../src/domain/files';
import type {Runtime} from '../src/runtime/createRuntime';
import type {WorkspaceRuntime} from '../src/runtime/createWorkspaceRuntime';
import type {FileSource, SelectionResult} from '../src/uploads/fileSelection';
import {buildTicket} from './factories';
import {FakeServer} from './fakeServer/FakeServer';
import {createFakeServices} from './fakeServices/createFakeServices';
import {queueDocument, queueImages, queuePhoto} from './pickers';
import {startRuntime} from './startRuntime';

/** Covers the delays between three attempts, and stays below the inactivity timeout. */
const SETTLE_DURATION_MS = 5000;

export function runPendingWork(): Promise<void> {
  return jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
}

/** The app's runtime with one open ticket. It needs Jest's fake timers. */
export class UploadDevice {
  readonly ticket = buildTicket();
  readonly server = new FakeServer({tickets: [this.ticket]});
  readonly services = createFakeServices(this.server);
  parent: FileParent = {parentType: 'ticket', parentId: this.ticket.id};
  runtime: Runtime | undefined;
  workspace!: WorkspaceRuntime;

  /** Starts the app, or restarts it. */
  async startApp(): Promise<this> {
    this.runtime?.stop();
    Object.assign(this, await startRuntime(this.server, this.services));
    await runPendingWork();
    return this;
  }

  async setConnected(isConnected: boolean): Promise<void> {
    this.services.connectivity.setConnected(isConnected);
    await runPendingWork();
  }

  async selectFiles(source: FileSource): Promise<SelectionResult> {
    const result = await this.workspace.uploads.selectFiles(
      this.parent,
      source,
    );
    await runPendingWork();
    return result;
  }

  takePhoto(
    fileName?: string,
    content?: Buffer,
    mimeType?: string,
  ): Promise<SelectionResult> {
    queuePhoto(this.services, fileName, content, mimeType);
    return this.selectFiles('camera');
  }

  chooseImages(fileNames: string[]): Promise<SelectionResult> {
    queueImages(this.services, fileNames);
    return this.selectFiles('library');
  }

  chooseFile(fileName: string, content?: Buffer): Promise<SelectionResult> {
    queueDocument(this.services, fileName, content);
    return this.selectFiles('documents');
  }

  async retryAll(): Promise<void> {
    const {uploads} = this.workspace;
    uploads.listUploads().forEach(({id}) => uploads.retryUpload(id));
    await runPendingWork();
  }

  getFirstUpload(): Upload {
    return this.workspace.uploads.listUploads()[0]!;
  }

  listUploadStates(): UploadState[] {
    return this.workspace.uploads.listUploads().map(({state}) => state);
  }

  /** Includes unfinished uploads. */
  listServerFiles(): FileRecord[] {
    return [...this.server.workspace.files.values()].map(({record}) => record);
  }

  listSentChunkIndexes(): number[] {
    return this.server
      .listRequests(/^PUT /)
      .map(({path}) => Number(path.split('/').at(-1)));
  }

  listDurableContents(): string[] {
    const {fileSystem} = this.services;
    return fileSystem
      .listPaths(fileSystem.durableDirectory)
      .map(path => fileSystem.readFile(path).toString());
  }
}

/** Installs fake timers, which also drops the timers of the previous test's device. */
export function startUploadDevice(): Promise<UploadDevice> {
  jest.useFakeTimers();
  jest.clearAllTimers();
  return new UploadDevice().startApp();
}
