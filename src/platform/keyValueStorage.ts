import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from './PlatformServices';

export const keyValueStorage: KeyValueStorage = {
  openStore(storeId, encryptionKey) {
    const store = createMMKV({
      id: storeId,
      // By default, MMKV discards a whole store after an interrupted write.
      recoveryStrategy: 'recover-on-error',
      ...(encryptionKey && {encryptionKey, encryptionType: 'AES-256'}),
    });
    return {
      getString: key => store.getString(key),
      setString: (key, value) => store.set(key, value),
      removeKey: key => store.remove(key),
      getAllKeys: () => store.getAllKeys(),
      clearAll: () => store.clearAll(),
      getSizeBytes: () => store.byteSize,
    };
  },
};
