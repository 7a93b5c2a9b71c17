import {openPersistentMap} from './persistentMap';

export const CACHE_DIRECTORY = '/cache';

/** The preview's files, by absolute path. Directories exist only as path prefixes. */
export interface FileStore {
  findFile: (path: string) => File | undefined;
  readFile: (path: string) => File;
  writeFile: (path: string, content: BlobPart) => void;
  /** Returns the path of the new file. */
  writeTemporaryFile: (content: BlobPart) => string;
  deleteFile: (path: string) => void;
  /** Includes the files of subdirectories. */
  listPaths: (directory: string) => string[];
}

export async function openFileStore(databaseName: string): Promise<FileStore> {
  const files = await openPersistentMap<File>(databaseName);

  function writeFile(path: string, content: BlobPart): void {
    files.set(path, new File([content], path));
  }

  return {
    findFile: files.get,
    readFile(path) {
      const file = files.get(path);
      if (!file) {
        throw new Error(`no file exists at path ${path}`);
      }
      return file;
    },
    writeFile,
    writeTemporaryFile(content) {
      const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}`;
      writeFile(path, content);
      return path;
    },
    deleteFile: files.delete,
    listPaths: directory => files.listKeys(`${directory}/`),
  };
}
