import {
  ApiError,
  SessionEndedError,
  UnexpectedResponseError,
  UnreachableError,
} from '../api/errors';
import type {UploadFailure} from '../domain/files';

export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) {
    return error.status === 429 || error.status >= 500;
  }
  return (
    error instanceof UnreachableError ||
    error instanceof UnexpectedResponseError
  );
}

export function classifyError(error: unknown): UploadFailure {
  if (error instanceof ApiError) {
    return error.body.fieldErrors?.parentId ? 'not_found' : error.body.code;
  }
  if (error instanceof UnreachableError) {
    return 'connection_lost';
  }
  if (error instanceof UnexpectedResponseError) {
    return 'unexpected_response';
  }
  // Any remaining error comes from the file system or the image resizer.
  return error instanceof SessionEndedError ? 'interrupted' : 'unreadable';
}
