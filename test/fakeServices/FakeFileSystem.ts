import {posix} from 'node:path';

import type {
  DirectoryEntry,
  DownloadRequest,
  FileSystem,
  SelectedFile,
} from '../../src/platform/PlatformServices';
import {waitForResponse} from '../fakeServer/createAdapter';
import type {Transport} from '../fakeServer/createAdapter';
import {parseRequest} from '../fakeServer/http';
import {computeSha256} from '../fakeServer/storedFiles';

export class FakeFileSystem implements FileSystem {
  durableDirectory = '/durable';
  readonly cacheDirectory = '/cache';
  private readonly files = new Map<
    string,
    {content: Buffer; modifiedAtMs: number}
  >();
  private readonly sendRequest: Transport;

  constructor(sendRequest: Transport) {
    this.sendRequest = sendRequest;
  }

  writeFile(path: string, content: Buffer): void {
    this.files.set(path, {content, modifiedAtMs: Date.now()});
  }

  readFile(path: string): Buffer {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`path ${path} does not exist`);
    }
    return file.content;
  }

  /** Lists the files of `directory` and of its subdirectories. */
  listPaths(directory: string): string[] {
    return [...this.files.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  getFileSize = async (path: string) =>
    this.files.get(path)?.content.length ?? null;

  listFiles = async (directory: string): Promise<DirectoryEntry[]> =>
    [...this.files]
      .filter(([path]) => posix.dirname(path) === directory)
      .map(([path, {content, modifiedAtMs}]) => ({
        name: posix.basename(path),
        sizeBytes: content.length,
        modifiedAtMs,
      }));

  copyFile = async (sourcePath: string, destinationPath: string) =>
    this.writeFile(destinationPath, this.readFile(sourcePath));

  moveFile = async (sourcePath: string, destinationPath: string) => {
    const content = this.readFile(sourcePath);
    this.files.delete(sourcePath);
    this.writeFile(destinationPath, content);
  };

  deletePath = async (path: string) => {
    [path, ...this.listPaths(path)].forEach(filePath =>
      this.files.delete(filePath),
    );
  };

  readBase64Range = async (path: string, start: number, end: number) =>
    this.readFile(path).toString('base64', start, end);

  computeSha256 = async (path: string) => computeSha256(this.readFile(path));

  downloadToPath = async ({
    url,
    headers,
    destinationPath,
    signal,
    onProgress,
  }: DownloadRequest) => {
    const {status, body} = await waitForResponse(
      this.sendRequest(parseRequest('GET', url, headers)),
      signal,
    );
    const content = Buffer.isBuffer(body) ? body : Buffer.from(String(body));
    this.writeFile(destinationPath, content);
    onProgress(content.length);
    return status;
  };

  getFileUri = (path: string) => `file://${path}`;

  appendToForm = (form: FormData, fieldName: string, file: SelectedFile) =>
    form.append(fieldName, this.readFile(file.path).toString());
}
