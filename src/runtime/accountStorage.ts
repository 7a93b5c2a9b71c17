import {v5 as deriveUuid} from 'uuid';

import type {FileSystem, KeyValueStore} from '../platform/PlatformServices';
import type {StoreOpener} from './encryptedStorage';

export interface WorkspaceStorage {
  /** Records that the server can send again. */
  cacheStore: KeyValueStore;
  /** The outbox, drafts and uploads, which exist only on this device. */
  durableStore: KeyValueStore;
  uploadDirectory: string;
  downloadDirectory: string;
}

/** The stores and directories of one user on one server. */
export interface AccountStorage {
  accountStore: KeyValueStore;
  openWorkspaceStorage: (workspaceId: string) => WorkspaceStorage;
  /** Deletes what the server sent, and keeps the unsent work. */
  deleteWorkspaceCache: (workspaceId: string) => Promise<void>;
  deleteWorkspaceData: (workspaceId: string) => Promise<void>;
}

interface AccountStorageOptions {
  openStore: StoreOpener;
  fileSystem: FileSystem;
  serverUrl: string;
  userId: string;
}

export function openAccountStorage({
  openStore,
  fileSystem,
  serverUrl,
  userId,
}: AccountStorageOptions): AccountStorage {
  const accountId = deriveUuid(`${serverUrl}/users/${userId}`, deriveUuid.URL);

  function openWorkspaceStorage(workspaceId: string): WorkspaceStorage {
    const scopeId = deriveUuid(workspaceId, accountId);
    return {
      cacheStore: openStore(`${scopeId}.cache`),
      durableStore: openStore(`${scopeId}.durable`),
      uploadDirectory: `${fileSystem.durableDirectory}/uploads/${scopeId}`,
      downloadDirectory: `${fileSystem.cacheDirectory}/downloads/${scopeId}`,
    };
  }

  async function deleteWorkspaceCache(workspaceId: string): Promise<void> {
    const {cacheStore, downloadDirectory} = openWorkspaceStorage(workspaceId);
    cacheStore.clearAll();
    await fileSystem.deletePath(downloadDirectory);
  }

  async function deleteWorkspaceData(workspaceId: string): Promise<void> {
    const {durableStore, uploadDirectory} = openWorkspaceStorage(workspaceId);
    durableStore.clearAll();
    await deleteWorkspaceCache(workspaceId);
    await fileSystem.deletePath(uploadDirectory);
  }

  return {
    accountStore: openStore(`${accountId}.account`),
    openWorkspaceStorage,
    deleteWorkspaceCache,
    deleteWorkspaceData,
  };
}
