import type {ErrorCode, FileRecord} from '../api/types';

export type FileParent = Pick<FileRecord, 'parentType' | 'parentId'>;

export type FileDescriptor = FileParent &
  Pick<FileRecord, 'id' | 'kind' | 'fileName' | 'mimeType' | 'sizeBytes'>;

/** An `ErrorCode` is the server's answer. The other values arise on the device. */
export type UploadFailure =
  | ErrorCode
  | 'offline'
  | 'connection_lost'
  | 'interrupted'
  | 'unexpected_response'
  | 'unreadable';

export type UploadState =
  /** `staged`: the parent is an unsaved draft. `waiting`: for the parent's create, or for a transfer slot. */
  | {status: 'compressing' | 'staged' | 'waiting' | 'uploading'}
  | {status: 'failed'; failure: UploadFailure; percent: number};

/** A file whose only complete copy may be on this device. */
export interface Upload extends FileDescriptor {
  state: UploadState;
  needsCompression: boolean;
  /** Whether `POST /files` was attempted, so that the server may hold a record. */
  hasStarted: boolean;
}

export type ListedFile = FileRecord | Upload;

/** The types that the server can make a thumbnail of, and that both platforms display. */
const VIEWABLE_IMAGE_TYPES = [
  'image/jpeg',
  'image/png',
  'image/gif',
  'image/webp',
];

/** Failures that a Retry alone does not resolve. */
const REFUSALS: UploadFailure[] = [
  'file_limit_reached',
  'not_found',
  'payload_too_large',
  'ticket_closed',
  'unreadable',
  'validation_failed',
  'workspace_not_found',
];

export function isUpload(file: ListedFile): file is Upload {
  return 'hasStarted' in file;
}

export function hasFailed(upload: Upload): boolean {
  return upload.state.status === 'failed';
}

export function isRefused({state}: Upload): boolean {
  return state.status === 'failed' && REFUSALS.includes(state.failure);
}

export function getViewerType({
  mimeType,
  fileName,
}: FileDescriptor): 'image' | 'pdf' | null {
  if (VIEWABLE_IMAGE_TYPES.includes(mimeType)) {
    return 'image';
  }
  // A document provider may report no type.
  return mimeType === 'application/pdf' || /\.pdf$/i.test(fileName)
    ? 'pdf'
    : null;
}

export function getFileKind(
  parentType: FileParent['parentType'],
  isPhoto: boolean,
): FileRecord['kind'] {
  if (parentType === 'asset') {
    return 'document';
  }
  return isPhoto ? 'image' : 'attachment';
}

/** A file is in both lists between the server's confirmation and the removal of its upload. */
export function mergeFiles(
  records: readonly FileRecord[],
  uploads: readonly Upload[],
): ListedFile[] {
  const filesById = new Map<string, ListedFile>(
    [...records, ...uploads].map(file => [file.id, file]),
  );
  return [...filesById.values()];
}

export function getParentResource({
  parentType,
}: FileParent): 'tickets' | 'assets' {
  return `${parentType}s`;
}
