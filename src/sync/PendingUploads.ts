export interface PendingUpload {
  id: string;
  parentId: string;
}

/** What synchronization needs from the upload queue. */
export interface PendingUploads {
  /** Returns every upload that is neither ready nor discarded. The list keeps its identity until it changes. */
  listUploads: () => readonly PendingUpload[];
  discardUploads: (parentId: string) => void;
  moveUploads: (parentId: string, newParentId: string) => void;
  subscribe: (listener: () => void) => () => void;
}
