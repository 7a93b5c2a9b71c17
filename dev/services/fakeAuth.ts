import type {AuthService} from '../../src/platform/PlatformServices';
import type {Login} from '../Login';
import {previewSettings} from '../previewSettings';
import {requireConnection} from './network';

/** Uses a login's fixed token as both access and refresh token. Only server/dev accepts it. */
export const fakeAuth: AuthService = {
  async signIn() {
    const {login: key, isConnected} = previewSettings.getState();
    if (!isConnected) {
      return {status: 'failed', message: 'The server could not be reached.'};
    }
    const logins: Login[] = await (await fetch('/logins.json')).json();
    const token = logins.find(login => login.key === key)?.token;
    return token
      ? {status: 'signedIn', tokens: {accessToken: token, refreshToken: token}}
      : {status: 'failed', message: `dev/logins.json has no login "${key}".`};
  },
  async refreshTokens(_serverUrl, refreshToken) {
    requireConnection();
    return {
      status: 'refreshed',
      tokens: {accessToken: refreshToken, refreshToken},
    };
  },
  revokeToken: async () => requireConnection(),
};
