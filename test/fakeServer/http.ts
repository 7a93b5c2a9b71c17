import type {ErrorBody, ErrorCode} from '../../src/api/types';

export interface FakeRequest {
  method: string;
  /** Without the `/w/<id>` prefix and the query. */
  path: string;
  workspaceId: string | undefined;
  query: URLSearchParams;
  body: unknown;
  accessToken: string | undefined;
  idempotencyKey: string | undefined;
}

export interface FakeResponse {
  status: number;
  /** A `Buffer` or a string is sent unchanged, and any other value as JSON. */
  body?: unknown;
}

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  bad_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  workspace_not_found: 404,
  stale_version: 409,
  inventory_used: 409,
  asset_in_use: 409,
  record_in_use: 409,
  ticket_closed: 409,
  invalid_transition: 409,
  already_exists: 409,
  last_owner: 409,
  cursor_expired: 410,
  payload_too_large: 413,
  validation_failed: 422,
  currency_mismatch: 422,
  file_limit_reached: 422,
  record_limit_reached: 422,
  upload_incomplete: 422,
  checksum_mismatch: 422,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

/** Thrown by a route to answer with the API's error body. */
export class RouteError extends Error {
  readonly response: FakeResponse;

  constructor(code: ErrorCode, details: Partial<ErrorBody> = {}) {
    super(code);
    this.response = {
      status: STATUS_BY_CODE[code],
      body: {code, message: code, ...details},
    };
  }
}

export function parseRequest(
  method: string,
  url: string,
  headers: Record<string, unknown>,
  body?: unknown,
): FakeRequest {
  const {pathname, searchParams} = new URL(url);
  const [, workspaceId, path = ''] =
    /^(?:\/w\/([^/]+))?(.*)$/.exec(pathname) ?? [];
  return {
    method: method.toUpperCase(),
    path,
    workspaceId,
    query: searchParams,
    body: typeof body === 'string' ? JSON.parse(body) : body,
    accessToken: headers.Authorization?.toString().replace('Bearer ', ''),
    idempotencyKey: headers['Idempotency-Key']?.toString(),
  };
}

/** Encodes the body, so that a delayed response does not reflect later writes. */
export function encodeResponse({
  status,
  body = '',
}: FakeResponse): FakeResponse {
  const isEncoded = typeof body === 'string' || Buffer.isBuffer(body);
  return {status, body: isEncoded ? body : JSON.stringify(body)};
}

export const NO_CONTENT: FakeResponse = {status: 204};

export function respondWithList(items: unknown[]): FakeResponse {
  return {status: 200, body: {items, nextCursor: null}};
}

export function respondWithPage(
  records: {updatedAt: string}[],
  query: URLSearchParams,
): FakeResponse {
  const start = Number(query.get('cursor') ?? 0);
  const end = start + Number(query.get('limit') ?? 50);
  const sortedRecords = [...records].sort((first, second) =>
    second.updatedAt.localeCompare(first.updatedAt),
  );
  return {
    status: 200,
    body: {
      items: sortedRecords.slice(start, end),
      nextCursor: end < records.length ? String(end) : null,
      totalCount:
        query.get('includeTotal') === 'true' ? records.length : undefined,
    },
  };
}
