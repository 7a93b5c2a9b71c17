import {getExtension} from '../domain/fileNames';
import type {FileDescriptor} from '../domain/files';

const THUMBNAIL_SUFFIX = '.thumbnail.jpg';

export interface CacheEntry {
  name: string;
  sizeBytes: number;
  usedAtMs: number;
}

/** Names derive from the ID, so that files with equal names stay distinct. */
export function getContentName({
  id,
  fileName,
}: Pick<FileDescriptor, 'id' | 'fileName'>): string {
  // The iOS image loader appends `.png` to a path without an extension.
  return id + (getExtension(fileName) || '.bin');
}

export function getThumbnailName(fileId: string): string {
  return fileId + THUMBNAIL_SUFFIX;
}

export function isThumbnail({name}: CacheEntry): boolean {
  return name.endsWith(THUMBNAIL_SUFFIX);
}

export function sumSizes(entries: CacheEntry[]): number {
  return entries.reduce((total, {sizeBytes}) => total + sizeBytes, 0);
}

/** Selects the least recently used entries above `maxSizeBytes`. Thumbnails go last, since lists need them offline. */
export function selectEvictions(
  entries: CacheEntry[],
  maxSizeBytes: number,
): CacheEntry[] {
  let excessBytes = sumSizes(entries) - maxSizeBytes;
  if (excessBytes <= 0) {
    return [];
  }
  return [...entries]
    .sort(
      (first, second) =>
        Number(isThumbnail(first)) - Number(isThumbnail(second)) ||
        first.usedAtMs - second.usedAtMs,
    )
    .filter(({sizeBytes}) => {
      const isEvicted = excessBytes > 0;
      excessBytes -= sizeBytes;
      return isEvicted;
    });
}
