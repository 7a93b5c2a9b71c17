import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import {secrets} from './secrets';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'keystore'},
  getGenericPassword: jest.fn(async ({service}) => ({
    password: `value of ${service}`,
  })),
  setGenericPassword: jest.fn(async () => ({})),
  resetGenericPassword: jest.fn(),
}));

test('reads each secret from its own keychain service', async () => {
  expect(await secrets.getSecret('storageKey')).toBe(
    'value of app.deskrover.storageKey',
  );
});

test('resolves null for an absent secret', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await secrets.getSecret('storageKey')).toBeNull();
});

test('does not report a locked keychain as an absent secret', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('locked'));

  await expect(secrets.getSecret('storageKey')).rejects.toThrow('locked');
});

test('stores a secret for this device only', async () => {
  await secrets.setSecret('refreshToken', 'r1');

  expect(setGenericPassword).toHaveBeenCalledWith('refreshToken', 'r1', {
    service: 'app.deskrover.refreshToken',
    accessible: 'thisDeviceOnly',
    storage: 'keystore',
  });
});

test('rejects when the keychain does not store the secret', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(secrets.setSecret('storageKey', 'key')).rejects.toThrow(
    'did not store the secret storageKey',
  );
});

test('deletes only the named secret', async () => {
  await secrets.deleteSecret('refreshToken');

  expect(jest.mocked(resetGenericPassword).mock.calls).toEqual([
    [{service: 'app.deskrover.refreshToken'}],
  ]);
});
