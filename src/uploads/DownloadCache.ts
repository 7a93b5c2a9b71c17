import {v4 as generateUuid} from 'uuid';

import type {ApiClient} from '../api/client';
import {downloadToPath} from '../api/download';
import {UnexpectedResponseError} from '../api/errors';
import type {FileDescriptor} from '../domain/files';
import type {FileSystem} from '../platform/PlatformServices';
import {
  getContentName,
  getThumbnailName,
  isThumbnail,
  selectEvictions,
  sumSizes,
} from './cacheEntries';
import type {CacheEntry} from './cacheEntries';

/** The first three bytes of a JPEG, in base64. */
const JPEG_SIGNATURE = '/9j/';

export type ContentStatus = 'cached' | 'downloading' | 'remote';

interface DownloadCacheOptions {
  client: ApiClient;
  fileSystem: FileSystem;
  directory: string;
  maxSizeBytes: number;
  stopSignal: AbortSignal;
}

interface Download {
  name: string;
  url: string;
  /** Detects a truncated body, and a proxy's page with status 200. */
  isValid: (path: string) => Promise<boolean>;
}

/** Downloaded files and thumbnails, bounded by `maxSizeBytes`. */
export class DownloadCache {
  /** Holds partial downloads and exported copies. Emptied at each start. */
  readonly temporaryDirectory: string;
  private readonly options: DownloadCacheOptions;
  private readonly entries = new Map<string, CacheEntry>();
  private readonly pendingFetches = new Map<string, Promise<string>>();
  private readonly listeners = new Set<() => void>();
  private initialization: Promise<void> | undefined;

  constructor(options: DownloadCacheOptions) {
    this.options = options;
    this.temporaryDirectory = `${options.directory}/temporary`;
  }

  /** Reads the directory, once. It never rejects: a file that was not found is downloaded again. */
  initialize(): Promise<void> {
    this.initialization ??= this.loadEntries().catch(() => undefined);
    return this.initialization;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  findContentPath(file: FileDescriptor): string | null {
    return this.findPath(getContentName(file));
  }

  /** Falls back to the full image, which is all that the cache has after an upload. */
  findThumbnailPath(fileId: string): string | null {
    return (
      this.findPath(getThumbnailName(fileId)) ?? this.findPath(`${fileId}.jpg`)
    );
  }

  getContentStatus(file: FileDescriptor): ContentStatus {
    const name = getContentName(file);
    if (this.entries.has(name)) {
      return 'cached';
    }
    return this.pendingFetches.has(name) ? 'downloading' : 'remote';
  }

  hasThumbnail(fileId: string): boolean {
    return this.entries.has(getThumbnailName(fileId));
  }

  getSizeBytes(): number {
    return sumSizes([...this.entries.values()]);
  }

  /** Prefetching stops at half of the limit, so that it never evicts its own results. */
  hasPrefetchCapacity(): boolean {
    return (
      sumSizes([...this.entries.values()].filter(isThumbnail)) <
      this.options.maxSizeBytes / 2
    );
  }

  fetchContent(file: FileDescriptor): Promise<string> {
    return this.fetchOnce({
      name: getContentName(file),
      url: `/files/${file.id}/content`,
      isValid: async path =>
        (await this.options.fileSystem.getFileSize(path)) === file.sizeBytes,
    });
  }

  fetchThumbnail(fileId: string): Promise<string> {
    return this.fetchOnce({
      name: getThumbnailName(fileId),
      url: `/files/${fileId}/thumbnail`,
      isValid: async path =>
        (await this.options.fileSystem.readBase64Range(path, 0, 3)) ===
        JPEG_SIGNATURE,
    });
  }

  /** Moves `sourcePath` into the cache. */
  async addContent(file: FileDescriptor, sourcePath: string): Promise<void> {
    await this.initialize();
    await this.addEntry(getContentName(file), sourcePath);
  }

  removeFile(file: FileDescriptor): Promise<void> {
    return this.removeEntries([
      getContentName(file),
      getThumbnailName(file.id),
    ]);
  }

  async clear(): Promise<void> {
    await this.initialize();
    await this.removeEntries([...this.entries.keys()]);
  }

  private getPath(name: string): string {
    return `${this.options.directory}/files/${name}`;
  }

  private findPath(name: string): string | null {
    return this.entries.has(name) ? this.getPath(name) : null;
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }

  private async loadEntries(): Promise<void> {
    const {fileSystem, directory} = this.options;
    for (const {name, sizeBytes, modifiedAtMs} of await fileSystem.listFiles(
      `${directory}/files`,
    )) {
      this.entries.set(name, {name, sizeBytes, usedAtMs: modifiedAtMs});
    }
    this.notifyListeners();
    await fileSystem.deletePath(this.temporaryDirectory);
  }

  private fetchOnce(download: Download): Promise<string> {
    const pendingFetch =
      this.pendingFetches.get(download.name) ??
      this.fetchEntry(download).finally(() => {
        this.pendingFetches.delete(download.name);
        this.notifyListeners();
      });
    this.pendingFetches.set(download.name, pendingFetch);
    this.notifyListeners();
    return pendingFetch;
  }

  private async fetchEntry({name, url, isValid}: Download): Promise<string> {
    const {client, fileSystem, stopSignal: signal} = this.options;
    const path = this.getPath(name);
    await this.initialize();
    const entry = this.entries.get(name);
    if (entry) {
      if (await fileSystem.getFileSize(path)) {
        entry.usedAtMs = Date.now();
        return path;
      }
      // The operating system has deleted the file.
      await this.removeEntries([name]);
    }

    const destinationPath = `${this.temporaryDirectory}/${generateUuid()}`;
    await downloadToPath(client, fileSystem, {url, destinationPath, signal});
    if (!(await isValid(destinationPath))) {
      await fileSystem.deletePath(destinationPath);
      throw new UnexpectedResponseError(200);
    }
    await this.addEntry(name, destinationPath);
    return path;
  }

  private async addEntry(name: string, sourcePath: string): Promise<void> {
    const {fileSystem, maxSizeBytes} = this.options;
    const sizeBytes = (await fileSystem.getFileSize(sourcePath)) ?? 0;
    await fileSystem.moveFile(sourcePath, this.getPath(name));
    this.entries.delete(name);
    const evictions = selectEvictions(
      [...this.entries.values()],
      maxSizeBytes - sizeBytes,
    );
    this.entries.set(name, {name, sizeBytes, usedAtMs: Date.now()});
    await this.removeEntries(evictions.map(entry => entry.name));
  }

  private async removeEntries(names: string[]): Promise<void> {
    names.forEach(name => this.entries.delete(name));
    this.notifyListeners();
    await Promise.all(
      names.map(name => this.options.fileSystem.deletePath(this.getPath(name))),
    );
  }
}
