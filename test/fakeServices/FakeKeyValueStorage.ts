import type {
  KeyValueStorage,
  KeyValueStore,
} from '../../src/platform/PlatformServices';

export function createFakeStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    setString: (key, value) => void values.set(key, value),
    removeKey: key => void values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
    getSizeBytes: () => Buffer.byteLength([...values].flat().join('')),
  };
}

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly stores = new Map<string, KeyValueStore>();

  openStore = (storeId: string): KeyValueStore => {
    const store = this.stores.get(storeId) ?? createFakeStore();
    this.stores.set(storeId, store);
    return store;
  };
}
