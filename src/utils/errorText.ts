import {
  ApiError,
  SessionEndedError,
  UnexpectedResponseError,
  UnreachableError,
} from '../api/errors';
import type {ErrorCode} from '../api/types';

const GENERIC_TEXT = 'Something went wrong. Try again.';

const TEXT_BY_CODE: Record<ErrorCode, string> = {
  already_exists: 'This already exists.',
  asset_in_use: 'This asset still has open tickets.',
  bad_request: 'The server could not read this request.',
  checksum_mismatch: 'The file was damaged on its way. Try again.',
  currency_mismatch: 'All costs on a ticket must use the same currency.',
  cursor_expired: 'The list is out of date. Pull down to refresh it.',
  file_limit_reached: 'There is no room for another file. Delete one first.',
  forbidden: 'Only an owner of this workspace can do that.',
  idempotency_key_reused: GENERIC_TEXT,
  internal_error: 'The server had a problem. Try again.',
  invalid_transition: 'The ticket’s status has changed in the meantime.',
  inventory_used: 'Inventory number already used',
  last_owner: 'A workspace needs an owner. Make someone else an owner first.',
  not_found: 'This was deleted by someone else.',
  payload_too_large: 'The file is larger than 5 MB.',
  rate_limited: 'Too many requests. Wait a moment and try again.',
  record_in_use: 'This is still in use, so it can’t be deleted.',
  record_limit_reached: 'The limit for these entries has been reached.',
  stale_version: 'Changed by someone else',
  ticket_closed: 'The ticket is closed. Reopen it first.',
  unauthenticated: 'Your session has ended. Sign in again.',
  unavailable: 'The server is not available right now. Try again shortly.',
  upload_incomplete: 'Part of the file did not arrive. Try again.',
  validation_failed: 'The server did not accept one of the values.',
  workspace_not_found: 'You are no longer a member of this workspace.',
};

export function describeErrorCode(code: ErrorCode): string {
  // A newer server can send a code that this version does not know.
  return TEXT_BY_CODE[code] ?? GENERIC_TEXT;
}

/** Returns the sentence that the user sees for a failed action. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return describeErrorCode(error.body.code);
  }
  if (error instanceof UnreachableError) {
    return 'No connection to the server. Try again when you are online.';
  }
  if (error instanceof UnexpectedResponseError) {
    return 'The server gave an unexpected answer. This network may need a sign-in.';
  }
  if (error instanceof SessionEndedError) {
    return TEXT_BY_CODE.unauthenticated;
  }
  return GENERIC_TEXT;
}
