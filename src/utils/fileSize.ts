const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

/** `512 B`, `48 KB` or `1.2 MB` */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_KILOBYTE) {
    return `${sizeBytes} B`;
  }
  const kilobytes = Math.round(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}
