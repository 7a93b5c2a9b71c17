export const REQUEST_TIMEOUT_MS = 15_000;
/** The server sends nothing until it has processed every row of an import or an export. */
export const CSV_TIMEOUT_MS = 60_000;

export const MAX_FILE_SIZE_BYTES = 5 * 1024 * 1024;
export const CHUNK_SIZE_BYTES = 700 * 1024;
export const MAX_FILE_COUNT = {ticket: 20, asset: 30} as const;

export const DOWNLOAD_CACHE_SIZE_BYTES = 300 * 1024 * 1024;

export const IMAGE_MAX_EDGE_PIXELS = 2000;
export const IMAGE_JPEG_QUALITY = 0.8;

export const MAX_QUERY_RESULT_COUNT = 200;
export const CLOSED_TICKET_RETENTION_DAYS = 30;
