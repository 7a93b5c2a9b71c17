import {toPathSegment} from '../domain/fileNames';
import type {FileDescriptor} from '../domain/files';
import type {ExportedFile, FileSystem} from '../platform/PlatformServices';

/** The share sheet and the save dialog show the last path segment, so the copy carries the file's name. */
export async function createExportCopy(
  fileSystem: FileSystem,
  temporaryDirectory: string,
  file: FileDescriptor,
  sourcePath: string,
): Promise<ExportedFile> {
  const fileName = toPathSegment(file.fileName);
  const path = `${temporaryDirectory}/${file.id}/${fileName}`;
  await fileSystem.copyFile(sourcePath, path);
  return {path, fileName, mimeType: file.mimeType};
}
