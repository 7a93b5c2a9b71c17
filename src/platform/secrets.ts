import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {SecretName, SecretStorage} from './PlatformServices';

function getServiceName(name: SecretName): string {
  return `app.deskrover.${name}`;
}

export const secrets: SecretStorage = {
  async getSecret(name) {
    const credentials = await getGenericPassword({
      service: getServiceName(name),
    });
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getServiceName(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`the keychain did not store the secret ${name}`);
    }
  },

  async deleteSecret(name) {
    await resetGenericPassword({service: getServiceName(name)});
  },
};
