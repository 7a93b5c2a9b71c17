import type {User} from '../../src/api/types';
import type {
  AuthService,
  SecretStorage,
} from '../../src/platform/PlatformServices';
import type {FakeDatabase} from '../fakeServer/FakeDatabase';
import type {FakeNetwork} from './FakeNetwork';

export function createFakeAuth(
  database: FakeDatabase,
  network: FakeNetwork,
  user: User,
) {
  function checkConnection(): void {
    if (!network.isConnected) {
      throw new Error('the device has no network');
    }
  }

  const auth: AuthService = {
    signIn: async () => ({
      status: 'signedIn',
      tokens: database.issueTokens(user),
    }),
    refreshTokens: async (_serverUrl, refreshToken) => {
      checkConnection();
      const tokenOwner = database.refreshTokens.get(refreshToken);
      return tokenOwner
        ? {status: 'refreshed', tokens: database.issueTokens(tokenOwner)}
        : {status: 'refused'};
    },
    revokeToken: async (_serverUrl, refreshToken) => {
      checkConnection();
      database.refreshTokens.delete(refreshToken);
    },
  };
  return {
    signIn: jest.fn(auth.signIn),
    refreshTokens: jest.fn(auth.refreshTokens),
    revokeToken: jest.fn(auth.revokeToken),
  };
}

export function createFakeSecrets(): SecretStorage {
  const secrets = new Map<string, string>();
  return {
    getSecret: async name => secrets.get(name) ?? null,
    setSecret: async (name, value) => void secrets.set(name, value),
    deleteSecret: async name => void secrets.delete(name),
  };
}
