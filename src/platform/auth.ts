import {authorize, refresh, revoke} from 'react-native-app-auth';
import type {AppAuthError, AuthConfiguration} from 'react-native-app-auth';

import {REQUEST_TIMEOUT_MS} from '../config/limits';
import type {AuthService, SignInResult} from './PlatformServices';

const REFUSED_REFRESH_CODES = [
  'invalid_grant',
  'invalid_client',
  'unauthorized_client',
];

/** A cancelled login shares its error code with real failures, so only the message tells them apart. */
const CANCELLATION_MESSAGES = [
  /User cancelled flow/,
  // Android, when the app is reopened from its icon during the login.
  /Data intent is null/,
  // iOS. The rest of the message is localized.
  /org\.openid\.appauth\.general\D*-3\b/,
];

const CONNECTION_FAILURE_MESSAGE = /Network error|Connection error/;
const CLOCK_FAILURE_MESSAGE = /Issued at time|ID Token expired/;

function createConfiguration(serverUrl: string): AuthConfiguration {
  return {
    issuer: serverUrl,
    clientId: 'deskrover-app',
    redirectUrl: 'app.deskrover.auth:/callback',
    scopes: ['openid'],
    connectionTimeoutSeconds: REQUEST_TIMEOUT_MS / 1000,
    iosPrefersEphemeralSession: true,
    // This also turns off certificate checks, so it must never apply to https.
    dangerouslyAllowInsecureHttpRequests:
      __DEV__ && serverUrl.startsWith('http://'),
  };
}

function describeSignInError({
  code,
  message,
  nativeError,
}: AppAuthError): string {
  if (code === 'browser_not_found') {
    return 'Signing in needs a web browser. Install or enable one, then try again.';
  }
  if (
    code === 'service_configuration_fetch_error' ||
    CONNECTION_FAILURE_MESSAGE.test(message)
  ) {
    return 'The server could not be reached. Check your connection.';
  }
  if (CLOCK_FAILURE_MESSAGE.test(`${message} ${nativeError}`)) {
    return 'The date or time on this device differs from the server’s. Correct it, then try again.';
  }
  return message;
}

function translateSignInError(error: AppAuthError): SignInResult {
  return CANCELLATION_MESSAGES.some(pattern => pattern.test(error.message))
    ? {status: 'cancelled'}
    : {status: 'failed', message: describeSignInError(error)};
}

// A token that is absent from a response is '' on iOS and null on Android.
export const auth: AuthService = {
  async signIn(serverUrl) {
    try {
      const {accessToken, refreshToken} = await authorize({
        ...createConfiguration(serverUrl),
        // A browser cookie must not sign the previous user in again.
        additionalParameters: {prompt: 'login'},
      });
      return accessToken && refreshToken
        ? {status: 'signedIn', tokens: {accessToken, refreshToken}}
        : {
            status: 'failed',
            message: 'The server did not complete the sign-in.',
          };
    } catch (error) {
      return translateSignInError(error as AppAuthError);
    }
  },

  async refreshTokens(serverUrl, refreshToken) {
    try {
      const result = await refresh(createConfiguration(serverUrl), {
        refreshToken,
      });
      if (!result.accessToken) {
        throw new Error('the refresh response has no access_token');
      }
      return {
        status: 'refreshed',
        tokens: {
          accessToken: result.accessToken,
          refreshToken: result.refreshToken || refreshToken,
        },
      };
    } catch (error) {
      if (REFUSED_REFRESH_CODES.includes((error as AppAuthError).code)) {
        return {status: 'refused'};
      }
      throw error;
    }
  },

  async revokeToken(serverUrl, refreshToken) {
    await revoke(createConfiguration(serverUrl), {
      tokenToRevoke: refreshToken,
      sendClientId: true,
    });
  },
};
