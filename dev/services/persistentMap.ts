import {createStore, entries, promisifyRequest} from 'idb-keyval';

export interface PersistentMap<Value> {
  get: (key: string) => Value | undefined;
  set: (key: string, value: Value) => void;
  delete: (key: string) => void;
  listKeys: (prefix: string) => string[];
}

const pendingCommits = new Set<Promise<void>>();

export async function waitForCommits(): Promise<void> {
  while (pendingCommits.size > 0) {
    await Promise.all(pendingCommits);
  }
}

/** Loads an IndexedDB database into memory. The writes of one task commit in one transaction. */
export async function openPersistentMap<Value>(
  databaseName: string,
): Promise<PersistentMap<Value>> {
  const runTransaction = createStore(databaseName, 'entries');
  const values = new Map(await entries<string, Value>(runTransaction));
  const changedKeys = new Set<string>();

  function writeChanges(store: IDBObjectStore): Promise<void> {
    for (const key of changedKeys) {
      if (values.has(key)) {
        store.put(values.get(key), key);
      } else {
        store.delete(key);
      }
    }
    changedKeys.clear();
    return promisifyRequest(store.transaction);
  }

  function markChanged(key: string): void {
    if (changedKeys.size === 0) {
      const commit: Promise<void> = runTransaction(
        'readwrite',
        writeChanges,
      ).finally(() => pendingCommits.delete(commit));
      pendingCommits.add(commit);
    }
    changedKeys.add(key);
  }

  return {
    get: key => values.get(key),
    set(key, value) {
      values.set(key, value);
      markChanged(key);
    },
    delete(key) {
      values.delete(key);
      markChanged(key);
    },
    listKeys: prefix =>
      [...values.keys()].filter(key => key.startsWith(prefix)),
  };
}
