import {keepLocalCopy, pick} from '@react-native-documents/picker';

import {awaitDocumentDialog} from './documentDialog';
import {
  createTemporaryPath,
  fileSystem,
  getParentDirectory,
} from './fileSystem';
import {convertUriToPath} from './fileUri';
import type {DocumentPicker} from './PlatformServices';

/** Android grants only temporary access to a selected `content://` URI. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`cannot copy ${uri}: ${copy.copyError}`);
  }
  // The copy is in a directory of its own, which the caller would leave behind.
  const copyPath = convertUriToPath(copy.localUri);
  const path = createTemporaryPath();
  await fileSystem.moveFile(copyPath, path);
  await fileSystem.deletePath(getParentDirectory(copyPath));
  return path;
}

export const documentPicker: DocumentPicker = {
  async selectDocument(maxSizeBytes) {
    const document = await awaitDocumentDialog(pick());
    if (document === null) {
      return {status: 'cancelled'};
    }
    const fileName = document.name ?? 'Document';
    if (document.size === 0) {
      return {status: 'empty', fileName};
    }
    if (document.size !== null && document.size > maxSizeBytes) {
      return {status: 'tooLarge', fileName};
    }
    return {
      status: 'selected',
      file: {
        path: await copyToCache(document.uri),
        fileName,
        mimeType: document.type ?? 'application/octet-stream',
      },
    };
  },
};
