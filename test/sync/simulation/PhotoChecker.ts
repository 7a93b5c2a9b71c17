import assert from 'node:assert/strict';

import type {Upload} from '../../../src/domain/files';
import type {FakeWorkspace} from '../../fakeServer/FakeWorkspace';
import {readFileContent} from '../../fakeServer/storedFiles';
import type {SyncDevice} from '../SyncDevice';

/** Throws if a photo is lost, altered or stored twice. A photo's content is its unique file name. */
export class PhotoChecker {
  private readonly workspace: FakeWorkspace;
  private photoCount = 0;
  /** The photos that the server does not have yet, with the device that took each. */
  private readonly devicesByFileName = new Map<string, SyncDevice>();

  constructor(workspace: FakeWorkspace) {
    this.workspace = workspace;
  }

  createFileName(): string {
    return `photo-${++this.photoCount}.jpg`;
  }

  requirePhoto(fileName: string, device: SyncDevice): void {
    this.devicesByFileName.set(fileName, device);
  }

  /** For uploads that the user discards. */
  waivePhotos(uploads: Upload[]): void {
    uploads.forEach(({fileName}) => this.devicesByFileName.delete(fileName));
  }

  checkServerFiles(): void {
    const readyFiles = [...this.workspace.files.values()]
      .map(({record}) => record)
      .filter(({state}) => state === 'ready');
    for (const {id, fileName} of readyFiles) {
      assert.equal(String(readFileContent(this.workspace, id)), fileName);
      this.devicesByFileName.delete(fileName);
    }
    const fileNames = new Set(readyFiles.map(({fileName}) => fileName));
    assert.equal(fileNames.size, readyFiles.length, 'a photo was stored twice');
  }

  checkLocalCopies(): void {
    for (const [fileName, device] of this.devicesByFileName) {
      const upload = device.uploads.find(other => other.fileName === fileName);
      assert(upload, `${fileName} was lost`);
      const path = device.sync.uploads.getLocalPath(upload);
      assert.equal(String(device.services.fileSystem.readFile(path)), fileName);
    }
  }

  /** Only a document of a deleted asset may remain unsent. */
  checkFinalState({uploads}: SyncDevice): void {
    expect(
      uploads.filter(
        ({parentType, parentId}) =>
          parentType === 'ticket' ||
          this.workspace.findRecord('assets', parentId),
      ),
    ).toEqual([]);
  }
}
