import type {KeyValueStore} from '../platform/PlatformServices';

/**
 * Returns a view of `store` that ignores writes once `stopSignal` is aborted, so
 * that a late response cannot refill the store of a user who has signed out.
 */
export function guardWrites(
  store: KeyValueStore,
  stopSignal: AbortSignal,
): KeyValueStore {
  function writeUnlessStopped(write: () => void): void {
    if (!stopSignal.aborted) {
      write();
    }
  }

  return {
    getString: key => store.getString(key),
    getAllKeys: () => store.getAllKeys(),
    getSizeBytes: () => store.getSizeBytes(),
    setString: (key, value) =>
      writeUnlessStopped(() => store.setString(key, value)),
    removeKey: key => writeUnlessStopped(() => store.removeKey(key)),
    clearAll: () => writeUnlessStopped(() => store.clearAll()),
  };
}
