import type {Upload, UploadFailure} from '../domain/files';
import {describeErrorCode} from './errorText';
import {formatCount} from './plural';

export const FILE_KIND_LABELS = {
  image: 'Image',
  attachment: 'Attachment',
  document: 'Document',
} as const;

function describeFailure(
  {parentType}: Upload,
  failure: UploadFailure,
  percent: number,
): string {
  switch (failure) {
    case 'offline':
      return 'No connection';
    case 'connection_lost':
      return percent > 0 ? `Connection lost at ${percent}%` : 'No connection';
    case 'interrupted':
      return 'Interrupted before it finished';
    case 'unexpected_response':
      return 'The server gave an unexpected answer';
    case 'unreadable':
      return 'This device could not read the file';
    case 'not_found':
      return `The ${parentType} no longer exists`;
    case 'ticket_closed':
      return 'The ticket was closed';
    default:
      return describeErrorCode(failure);
  }
}

export function describeUploadState(upload: Upload, percent: number): string {
  const {state} = upload;
  switch (state.status) {
    case 'compressing':
      return 'Preparing';
    case 'staged':
      return 'Uploads when you save';
    case 'waiting':
      return 'Waiting';
    case 'uploading':
      return `Uploading ${percent}%`;
    case 'failed':
      return describeFailure(upload, state.failure, state.percent);
  }
}

/** `1 image was not uploaded` or `3 files were not uploaded` */
export function describeFailedUploads(uploads: readonly Upload[]): string {
  const noun = uploads.every(({kind}) => kind === 'image') ? 'image' : 'file';
  return `${formatCount(uploads.length, `${noun} was`, `${noun}s were`)} not uploaded`;
}
