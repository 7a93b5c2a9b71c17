import type {
  KeyValueStorage,
  SecretStorage,
} from '../../src/platform/PlatformServices';
import type {PersistentMap} from './persistentMap';

/** Unlike the phone's storage, this one is not encrypted. */
export function createKeyValueStorage(
  values: PersistentMap<string>,
): KeyValueStorage {
  return {
    openStore(storeId) {
      const prefix = `${storeId}/`;
      return {
        getString: key => values.get(prefix + key),
        setString: (key, value) => values.set(prefix + key, value),
        removeKey: key => values.delete(prefix + key),
        getAllKeys: () =>
          values.listKeys(prefix).map(key => key.slice(prefix.length)),
        clearAll: () => values.listKeys(prefix).forEach(values.delete),
        getSizeBytes: () =>
          new Blob(values.listKeys(prefix).map(key => values.get(key) ?? ''))
            .size,
      };
    },
  };
}

export function createSecretStorage(
  secrets: PersistentMap<string>,
): SecretStorage {
  return {
    getSecret: async name => secrets.get(name) ?? null,
    setSecret: async (name, value) => secrets.set(name, value),
    deleteSecret: async name => secrets.delete(name),
  };
}
