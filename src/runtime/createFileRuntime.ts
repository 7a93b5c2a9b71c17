import {deleteFile} from '../api/files';
import {DOWNLOAD_CACHE_SIZE_BYTES} from '../config/limits';
import {getParentResource} from '../domain/files';
import type {FileDescriptor} from '../domain/files';
import type {
  ExportedFile,
  PlatformServices,
} from '../platform/PlatformServices';
import {hasNewRecordDraft} from '../stores/draftStore';
import type {Sync} from '../sync/createSync';
import {createUploads} from '../uploads/createUploads';
import type {Uploads} from '../uploads/createUploads';
import {DownloadCache} from '../uploads/DownloadCache';
import {createExportCopy} from '../uploads/fileExport';
import type {FileParents} from '../uploads/FileParents';
import {createThumbnailPrefetcher} from '../uploads/thumbnailPrefetch';
import type {UploadStore} from '../uploads/uploadStore';
import type {WorkspaceStorage} from './accountStorage';

/** A `file` argument is an unfinished upload or a ready file, whichever it is at the time of the call. */
export interface FileRuntime {
  uploads: Uploads;
  downloads: DownloadCache;
  prefetchThumbnails: () => Promise<void>;
  exportFile: (file: FileDescriptor) => Promise<ExportedFile>;
  deleteFile: (file: FileDescriptor) => Promise<void>;
}

interface FileRuntimeOptions {
  services: PlatformServices;
  storage: WorkspaceStorage;
  uploadStore: UploadStore;
  sync: Sync;
}

function createFileParents({
  cache,
  records,
  drafts,
  canStartUpload,
  storeFile,
}: Sync): FileParents {
  return {
    canStartUpload,
    storeFile,
    isDraft: parentId => hasNewRecordDraft(drafts, parentId),
    listReadyFiles: parent =>
      cache.getRecord(getParentResource(parent), parent.parentId)?.files ?? [],
    subscribe(listener) {
      const unsubscribers = [records, drafts].map(source =>
        source.subscribe(listener),
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}

/** Lists the images that ticket rows show before the others. */
function listUnclosedTicketImageIds({cache}: Sync): string[] {
  const tickets = cache
    .listRecords('tickets')
    .filter(({status, firstImageId}) => status !== 'closed' && firstImageId);
  const imageIds = tickets
    .flatMap(({id}) => cache.getRecord('tickets', id)?.files ?? [])
    .filter(({kind}) => kind === 'image')
    .map(({id}) => id);
  return [
    ...new Set([
      ...tickets.flatMap(({firstImageId}) => firstImageId ?? []),
      ...imageIds,
    ]),
  ];
}

export function createFileRuntime({
  services,
  storage,
  uploadStore,
  sync,
}: FileRuntimeOptions): FileRuntime {
  const {fileSystem} = services;
  const {client, connectionStore} = sync;
  const downloads = new DownloadCache({
    client,
    fileSystem,
    directory: storage.downloadDirectory,
    maxSizeBytes: DOWNLOAD_CACHE_SIZE_BYTES,
    stopSignal: sync.stopSignal,
  });
  const uploads = createUploads({
    services,
    client,
    connectionStore,
    downloads,
    store: uploadStore,
    uploadDirectory: storage.uploadDirectory,
    parents: createFileParents(sync),
    stopSignal: sync.stopSignal,
  });

  return {
    uploads,
    downloads,
    prefetchThumbnails: createThumbnailPrefetcher(downloads, () =>
      listUnclosedTicketImageIds(sync),
    ),
    async exportFile(file) {
      const upload = uploads.findUpload(file.id);
      const path = upload
        ? uploads.getLocalPath(upload)
        : await downloads.fetchContent(file);
      return createExportCopy(
        fileSystem,
        downloads.temporaryDirectory,
        upload ?? file,
        path,
      );
    },
    async deleteFile(file) {
      if (uploads.findUpload(file.id)) {
        await uploads.discardUpload(file.id);
        return;
      }
      await sync.removeFile(file, () => deleteFile(client, file.id));
      await downloads.removeFile(file);
    },
  };
}
