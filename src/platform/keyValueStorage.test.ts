import {createMMKV} from 'react-native-mmkv';

import {keyValueStorage} from './keyValueStorage';

jest.mock('react-native-nitro-modules', () => ({}));
// Under Jest, the library's createMMKV returns an in-memory store.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

test('uses AES-256, because the default cipher takes only 16 key bytes', () => {
  keyValueStorage.openStore('outbox', '0123456789abcdef0123456789abcdef');

  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'outbox',
    encryptionKey: '0123456789abcdef0123456789abcdef',
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

test('opens a store without a key unencrypted', () => {
  keyValueStorage.openStore('installation');

  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'installation',
    recoveryStrategy: 'recover-on-error',
  });
});

test('removes one key and keeps the others', () => {
  const store = keyValueStorage.openStore('cache');
  store.setString('first', '1');
  store.setString('second', '2');

  store.removeKey('first');

  expect(store.getAllKeys()).toEqual(['second']);
  expect(store.getString('second')).toBe('2');
});
