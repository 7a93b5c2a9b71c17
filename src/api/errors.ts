import type {ErrorBody, ErrorCode} from './types';

/** The server answered with the API's error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(`status ${status}, code ${body.code}: ${body.message}`);
    this.status = status;
    this.body = body;
  }
}

/** No response arrived, or the status was 502, 503 or 504. A write may still have been applied. */
export class UnreachableError extends Error {}

/** A response arrived that is not the API's JSON, such as a captive portal's page. */
export class UnexpectedResponseError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`the response with status ${status} is not an API response`);
    this.status = status;
  }
}

/** The refresh token was refused, or the user signed out. */
export class SessionEndedError extends Error {
  constructor() {
    super('the session has ended');
  }
}

export function hasErrorCode(
  error: unknown,
  code: ErrorCode,
): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}
