import * as oidc from 'openid-client';

import type {
  AuthService,
  AuthTokens,
} from '../../src/platform/PlatformServices';
import {requireConnection} from './network';

const POPUP_POLL_INTERVAL_MS = 250;

/** The server sends no CORS headers, so each request goes to `serverUrl`, the preview's proxy. */
function discoverProvider(serverUrl: string): Promise<oidc.Configuration> {
  const discoveryUrl = new URL('/.well-known/openid-configuration', serverUrl);
  return oidc.discovery(discoveryUrl, 'deskrover-app', undefined, oidc.None(), {
    execute: [oidc.allowInsecureRequests],
    [oidc.customFetch]: async (url, options) => {
      requireConnection();
      return fetch(serverUrl + new URL(url).pathname, options as RequestInit);
    },
  });
}

/** Resolves the URL that auth-callback.html reports, or null when the user closes `popup`. */
function waitForRedirect(popup: Window): Promise<URL | null> {
  return new Promise(resolve => {
    const channel = new BroadcastChannel('auth-callback');
    const timer = setInterval(
      () => popup.closed && finish(null),
      POPUP_POLL_INTERVAL_MS,
    );
    channel.onmessage = event => finish(new URL(event.data));

    function finish(redirectUrl: URL | null): void {
      clearInterval(timer);
      channel.close();
      resolve(redirectUrl);
    }
  });
}

function readTokens(response: oidc.TokenEndpointResponse): AuthTokens {
  if (!response.refresh_token) {
    throw new Error('the token response has no refresh_token');
  }
  return {
    accessToken: response.access_token,
    refreshToken: response.refresh_token,
  };
}

async function authorizeInPopup(
  serverUrl: string,
  popup: Window,
): Promise<AuthTokens | null> {
  const provider = await discoverProvider(serverUrl);
  const checks = {
    pkceCodeVerifier: oidc.randomPKCECodeVerifier(),
    expectedState: oidc.randomState(),
    expectedNonce: oidc.randomNonce(),
  };
  popup.location.href = oidc.buildAuthorizationUrl(provider, {
    redirect_uri: `${location.origin}/auth-callback.html`,
    scope: 'openid',
    state: checks.expectedState,
    nonce: checks.expectedNonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(
      checks.pkceCodeVerifier,
    ),
    code_challenge_method: 'S256',
  }).href;
  const redirectUrl = await waitForRedirect(popup);
  return (
    redirectUrl &&
    readTokens(await oidc.authorizationCodeGrant(provider, redirectUrl, checks))
  );
}

/** Signs in through the server's hosted login, in a popup in place of the phone's browser sheet. */
export const hostedAuth: AuthService = {
  async signIn(serverUrl) {
    const popup = window.open('', '_blank', 'popup,width=420,height=760');
    if (!popup) {
      return {status: 'failed', message: 'Allow pop-ups for this page.'};
    }
    try {
      const tokens = await authorizeInPopup(serverUrl, popup);
      return tokens ? {status: 'signedIn', tokens} : {status: 'cancelled'};
    } catch (error) {
      const description =
        error instanceof oidc.AuthorizationResponseError &&
        error.error_description;
      return {status: 'failed', message: description || String(error)};
    } finally {
      popup.close();
    }
  },
  async refreshTokens(serverUrl, refreshToken) {
    const provider = await discoverProvider(serverUrl);
    try {
      const response = await oidc.refreshTokenGrant(provider, refreshToken);
      return {status: 'refreshed', tokens: readTokens(response)};
    } catch (error) {
      if (
        error instanceof oidc.ResponseBodyError &&
        error.error === 'invalid_grant'
      ) {
        return {status: 'refused'};
      }
      throw error;
    }
  },
  revokeToken: async (serverUrl, refreshToken) =>
    oidc.tokenRevocation(await discoverProvider(serverUrl), refreshToken),
};
