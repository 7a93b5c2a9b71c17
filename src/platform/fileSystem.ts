import BlobUtil from 'react-native-blob-util';
import {v4 as generateUuid} from 'uuid';

import {convertPathToUri} from './fileUri';
import type {
  DirectoryEntry,
  DownloadRequest,
  FileSystem,
} from './PlatformServices';

const {fs} = BlobUtil;

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createTemporaryPath(): string {
  return `${fs.dirs.CacheDir}/${generateUuid()}`;
}

async function deletePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    // Android rejects for a missing path.
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

/** iOS refuses to copy or move onto an existing file, and neither platform creates directories. */
async function prepareDestination(path: string): Promise<void> {
  const directory = getParentDirectory(path);
  try {
    await fs.mkdir(directory);
  } catch (error) {
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
  await deletePath(path);
}

/** Avoids `fs.lstat`, which crashes on iOS when a file is deleted during the call. */
async function listFiles(directory: string): Promise<DirectoryEntry[]> {
  const names = (await fs.isDir(directory)) ? await fs.ls(directory) : [];
  const results = await Promise.allSettled(
    names.map(name => fs.stat(`${directory}/${name}`)),
  );
  return results
    .filter(result => result.status === 'fulfilled')
    .filter(({value}) => value.type === 'file')
    .map(({value}) => ({
      name: value.filename,
      sizeBytes: value.size,
      modifiedAtMs: value.lastModified,
    }));
}

async function readBase64Range(
  path: string,
  start: number,
  end: number,
): Promise<string> {
  const slicePath = createTemporaryPath();
  try {
    await fs.slice(path, slicePath, start, end);
    return await fs.readFile(slicePath, 'base64');
  } finally {
    await deletePath(slicePath);
  }
}

/** Android applies no read timeout to a download, so only `signal` ends a stalled one. */
async function downloadToPath({
  url,
  headers,
  destinationPath,
  signal,
  onProgress,
}: DownloadRequest): Promise<number> {
  await prepareDestination(destinationPath);
  if (signal.aborted) {
    throw new Error(`the download of ${url} was aborted`);
  }
  const task = BlobUtil.config({path: destinationPath}).fetch(
    'GET',
    url,
    headers,
  );
  const cancelTask = (): void => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    const response = await task.progress(receivedBytes =>
      onProgress(receivedBytes),
    );
    return response.info().status;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

export const fileSystem: FileSystem = {
  durableDirectory: fs.dirs.DocumentDir,
  cacheDirectory: fs.dirs.CacheDir,
  getFileSize: async path =>
    (await fs.exists(path)) ? (await fs.stat(path)).size : null,
  listFiles,
  async copyFile(sourcePath, destinationPath) {
    await prepareDestination(destinationPath);
    await fs.cp(sourcePath, destinationPath);
  },
  async moveFile(sourcePath, destinationPath) {
    await prepareDestination(destinationPath);
    await fs.mv(sourcePath, destinationPath);
  },
  deletePath,
  readBase64Range,
  computeSha256: path => fs.hash(path, 'sha256'),
  downloadToPath,
  getFileUri: convertPathToUri,
  appendToForm: (form, fieldName, {path, fileName, mimeType}) =>
    form.append(fieldName, {
      uri: convertPathToUri(path),
      name: fileName,
      type: mimeType,
    }),
};
