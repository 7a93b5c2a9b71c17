import type {TokenSource} from '../api/client';
import {SessionEndedError, UnreachableError} from '../api/errors';
import type {
  AuthTokens,
  PlatformServices,
  RefreshResult,
} from '../platform/PlatformServices';

export interface SessionTokens extends TokenSource {
  /** Makes every later request fail, so that none is sent under the next user's session. */
  close: () => void;
}

interface SessionTokensOptions {
  services: Pick<PlatformServices, 'auth' | 'secrets'>;
  serverUrl: string;
  /** Null after a restart, when only the keychain has a token. */
  initialTokens: AuthTokens | null;
  onRefreshRefused: () => void;
}

/** Holds one session's access token in memory and its refresh token in the keychain. */
export function createSessionTokens({
  services: {auth, secrets},
  serverUrl,
  initialTokens,
  onRefreshRefused,
}: SessionTokensOptions): SessionTokens {
  let tokens = initialTokens;
  let pendingRefresh: Promise<string> | null = null;
  let isClosed = false;

  function requireOpenSession(): void {
    if (isClosed) {
      throw new SessionEndedError();
    }
  }

  async function requestTokens(): Promise<RefreshResult> {
    const refreshToken =
      tokens?.refreshToken ?? (await secrets.getSecret('refreshToken'));
    if (refreshToken === null) {
      return {status: 'refused'};
    }
    const result = await auth.refreshTokens(serverUrl, refreshToken);
    if (result.status === 'refreshed' && !isClosed) {
      await secrets.setSecret('refreshToken', result.tokens.refreshToken);
    }
    return result;
  }

  async function replaceTokens(): Promise<string> {
    const result = await requestTokens().catch((error: unknown) => {
      throw new UnreachableError(`token refresh failed: ${String(error)}`);
    });
    requireOpenSession();
    if (result.status === 'refused') {
      onRefreshRefused();
      throw new SessionEndedError();
    }
    tokens = result.tokens;
    return tokens.accessToken;
  }

  async function getUsableToken(rejectedToken?: string): Promise<string> {
    requireOpenSession();
    if (tokens !== null && tokens.accessToken !== rejectedToken) {
      return tokens.accessToken;
    }
    pendingRefresh ??= replaceTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {
    getAccessToken: () => getUsableToken(),
    refreshAccessToken: getUsableToken,
    close: () => {
      isClosed = true;
    },
  };
}
