import {FakeServer} from '../../test/fakeServer/FakeServer';
import {createFakeServices} from '../../test/fakeServices/createFakeServices';
import {openEncryptedStorage} from './encryptedStorage';

async function createInstalledServices() {
  const services = createFakeServices(new FakeServer());
  const openStore = await openEncryptedStorage(services);
  openStore('device').setString('draft', 'Cable swapped');
  return services;
}

test('opens each store with the 32-character key of the keychain', async () => {
  const services = await createInstalledServices();
  const openSpy = jest.spyOn(services.keyValueStorage, 'openStore');

  (await openEncryptedStorage(services))('device');

  const storageKey = await services.secrets.getSecret('storageKey');
  expect(storageKey).toHaveLength(32);
  expect(openSpy).toHaveBeenLastCalledWith(expect.any(String), storageKey);
});

test('keeps the data when the keychain is unreadable at one start', async () => {
  const services = await createInstalledServices();
  jest
    .spyOn(services.secrets, 'getSecret')
    .mockRejectedValueOnce(new Error('the keychain is locked'));
  await expect(openEncryptedStorage(services)).rejects.toThrow(
    'the keychain is locked',
  );

  const openStore = await openEncryptedStorage(services);

  expect(openStore('device').getString('draft')).toBe('Cable swapped');
});

test('deletes the refresh token that outlived an uninstall', async () => {
  const services = await createInstalledServices();
  await services.secrets.setSecret('refreshToken', 'previous-token');
  services.keyValueStorage.stores.clear();

  await openEncryptedStorage(services);

  await expect(services.secrets.getSecret('refreshToken')).resolves.toBeNull();
});

test('does not open stores that were restored without their key', async () => {
  const services = await createInstalledServices();
  await services.secrets.deleteSecret('storageKey');

  const openStore = await openEncryptedStorage(services);

  expect(openStore('device').getAllKeys()).toEqual([]);
});
