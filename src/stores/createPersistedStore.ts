import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {KeyValueStore} from '../platform/PlatformServices';

/** Stored with every value. A release that changes a stored shape raises it and adds a migration. */
export const STORAGE_FORMAT_VERSION = 1;

/** The storage interface of both zustand's and TanStack Query's persistence. */
interface StateStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

export function createStateStorage(storage: KeyValueStore): StateStorage {
  return {
    getItem: key => storage.getString(key) ?? null,
    setItem: (key, value) => storage.setString(key, value),
    removeItem: key => storage.removeKey(key),
  };
}

/** Creates a store that loads from `key` at once and writes synchronously on each `setState`. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStore,
  key: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => createStateStorage(storage)),
    }),
  );
}
