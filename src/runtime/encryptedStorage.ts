import {v4 as generateUuid} from 'uuid';

import type {
  KeyValueStore,
  PlatformServices,
} from '../platform/PlatformServices';

export type StoreOpener = (storeName: string) => KeyValueStore;

interface Installation {
  installationId: string;
  storageKey: string;
}

/**
 * Rejects when the keychain is unreadable: replacing the key in that case
 * would make the unsent work on this device unreadable.
 */
export async function openEncryptedStorage(
  services: PlatformServices,
): Promise<StoreOpener> {
  const {installationId, storageKey} = await loadInstallation(services);
  return storeName =>
    services.keyValueStorage.openStore(
      `${installationId}.${storeName}`,
      storageKey,
    );
}

/**
 * The key and the stores can outlive each other: iOS keeps keychain items after
 * an uninstall, and restores the stores to a new phone without the key. Both
 * cases start a new installation, whose ID separates its stores from older ones.
 */
async function loadInstallation({
  keyValueStorage,
  secrets,
}: PlatformServices): Promise<Installation> {
  const plainStore = keyValueStorage.openStore('installation');
  const installationId = plainStore.getString('installationId');
  const storageKey = await secrets.getSecret('storageKey');
  if (installationId !== undefined && storageKey !== null) {
    return {installationId, storageKey};
  }

  const installation = {
    installationId: generateUuid(),
    storageKey: generateUuid().replaceAll('-', ''),
  };
  await secrets.deleteSecret('refreshToken');
  plainStore.setString('installationId', installation.installationId);
  await secrets.setSecret('storageKey', installation.storageKey);
  return installation;
}
