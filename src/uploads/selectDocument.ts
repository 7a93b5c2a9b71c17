import {MAX_FILE_SIZE_BYTES} from '../config/limits';
import type {
  DocumentSelection,
  PlatformServices,
} from '../platform/PlatformServices';

/** Opens the document picker, and measures the copy, because a provider may report no size. */
export async function selectDocument({
  documentPicker,
  fileSystem,
}: Pick<
  PlatformServices,
  'documentPicker' | 'fileSystem'
>): Promise<DocumentSelection> {
  const selection = await documentPicker.selectDocument(MAX_FILE_SIZE_BYTES);
  if (selection.status !== 'selected') {
    return selection;
  }
  const {path, fileName} = selection.file;
  const sizeBytes = await fileSystem.getFileSize(path);
  if (!sizeBytes || sizeBytes > MAX_FILE_SIZE_BYTES) {
    await fileSystem.deletePath(path);
    return {status: sizeBytes ? 'tooLarge' : 'empty', fileName};
  }
  return selection;
}
