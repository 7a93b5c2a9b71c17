import axios from 'axios';

import type {FileSystem} from '../../src/platform/PlatformServices';
import {CACHE_DIRECTORY} from './fileStore';
import type {FileStore} from './fileStore';
import {httpAdapter} from './network';

async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

async function computeSha256(blob: Blob): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    await blob.arrayBuffer(),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

export function createFileSystem(files: FileStore): FileSystem {
  const objectUrls = new WeakMap<File, string>();

  return {
    durableDirectory: '/durable',
    cacheDirectory: CACHE_DIRECTORY,
    getFileSize: async path => files.findFile(path)?.size ?? null,
    listFiles: async directory =>
      files
        .listPaths(directory)
        .map(path => ({
          name: path.slice(directory.length + 1),
          sizeBytes: files.readFile(path).size,
          modifiedAtMs: files.readFile(path).lastModified,
        }))
        .filter(entry => !entry.name.includes('/')),
    async copyFile(sourcePath, destinationPath) {
      files.writeFile(
        destinationPath,
        await files.readFile(sourcePath).arrayBuffer(),
      );
    },
    async moveFile(sourcePath, destinationPath) {
      files.writeFile(
        destinationPath,
        await files.readFile(sourcePath).arrayBuffer(),
      );
      files.deleteFile(sourcePath);
    },
    deletePath: async path =>
      [path, ...files.listPaths(path)].forEach(files.deleteFile),
    readBase64Range: async (path, start, end) =>
      encodeBase64(files.readFile(path).slice(start, end)),
    computeSha256: async path => computeSha256(files.readFile(path)),
    async downloadToPath({url, headers, destinationPath, signal, onProgress}) {
      const response = await axios.get<Blob>(url, {
        adapter: httpAdapter,
        headers,
        signal,
        responseType: 'blob',
        validateStatus: null,
        onDownloadProgress: event => onProgress(event.loaded),
      });
      files.writeFile(destinationPath, response.data);
      return response.status;
    },
    getFileUri(path) {
      const file = files.findFile(path);
      if (!file) {
        // As on the phone, the URI of a missing file fails when it is loaded.
        return 'data:,';
      }
      const url = objectUrls.get(file) ?? URL.createObjectURL(file);
      objectUrls.set(file, url);
      return url;
    },
    appendToForm: (form, fieldName, {path, fileName, mimeType}) =>
      form.append(
        fieldName,
        new File([files.readFile(path)], fileName, {type: mimeType}),
      ),
  };
}
