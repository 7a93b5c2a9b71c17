import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';

import {isUpload} from '../domain/files';
import type {ListedFile} from '../domain/files';
import type {ContentStatus} from '../uploads/DownloadCache';
import {useConnectivity} from './useConnectivity';
import {useRuntime, useWorkspaceRuntime} from './useRuntime';
import {useUploads} from './useUploads';

interface FileContent {
  /** Null until the file is on the device. */
  uri: string | null;
  /** The failure of the last download, or null. */
  error: unknown;
  retry: () => void;
}

function useFileUri(path: string | null): string | null {
  const {fileSystem} = useRuntime().services;
  return path && fileSystem.getFileUri(path);
}

/** Returns the preview of a ready image or of an upload, and downloads it when needed. */
export function useThumbnailUri(fileId: string): string | null {
  const {uploads, downloads} = useWorkspaceRuntime();
  const [upload] = useUploads(({id}) => id === fileId);
  const cachedPath = useSyncExternalStore(downloads.subscribe, () =>
    downloads.findThumbnailPath(fileId),
  );
  const canDownload = useConnectivity().isOnline && !upload;

  useEffect(() => {
    if (canDownload) {
      // The caller shows an icon instead, and a reconnect repeats the request.
      downloads.fetchThumbnail(fileId).catch(() => undefined);
    }
  }, [downloads, fileId, canDownload]);

  return useFileUri(upload ? uploads.getLocalPath(upload) : cachedPath);
}

export function useContentStatus(file: ListedFile): ContentStatus {
  const {downloads} = useWorkspaceRuntime();
  return useSyncExternalStore(downloads.subscribe, () =>
    downloads.getContentStatus(file),
  );
}

/** Returns the whole file, and downloads it when needed. */
export function useFileContent(file: ListedFile): FileContent {
  const {uploads, downloads} = useWorkspaceRuntime();
  const {isOnline} = useConnectivity();
  const cachedPath = useSyncExternalStore(downloads.subscribe, () =>
    downloads.findContentPath(file),
  );
  const status = useContentStatus(file);
  const [failure, setFailure] = useState<{fileId: string; error: unknown}>();

  function fetchContent(): void {
    downloads
      .fetchContent(file)
      .catch(error => setFailure({fileId: file.id, error}));
  }

  const readyFileId = isUpload(file) ? null : file.id;
  const fetchCurrentContent = useEffectEvent(fetchContent);
  useEffect(() => {
    if (readyFileId) {
      fetchCurrentContent();
    }
  }, [readyFileId, isOnline]);

  return {
    uri: useFileUri(isUpload(file) ? uploads.getLocalPath(file) : cachedPath),
    error:
      status === 'remote' && failure?.fileId === file.id ? failure.error : null,
    retry: fetchContent,
  };
}
