import type {FileRecord} from '../api/types';
import type {FileParent, Upload} from '../domain/files';

/** What uploads need to know about tickets and assets. The runtime supplies it from `sync`. */
export interface FileParents {
  /** Whether the parent is a new record that has not been saved. */
  isDraft: (parentId: string) => boolean;
  /** False until the server has accepted the parent's create, or a queued Reopen. */
  canStartUpload: (upload: Upload) => boolean;
  listReadyFiles: (parent: FileParent) => readonly FileRecord[];
  /** Runs `completeUpload` and adds its result to the cached parent. */
  storeFile: (completeUpload: () => Promise<FileRecord>) => Promise<FileRecord>;
  /** Calls `listener` when one of the answers above may have changed. */
  subscribe: (listener: () => void) => () => void;
}
