import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';

import {getCurrentUser} from '../api/account';
import type {User} from '../api/types';
import type {
  AuthTokens,
  PlatformServices,
  SignInResult,
} from '../platform/PlatformServices';
import type {ConnectionStore} from '../stores/connectionStore';
import type {SessionStore} from '../stores/sessionStore';
import {createAccountRuntime} from './createAccountRuntime';
import type {AccountRuntime} from './createAccountRuntime';
import {createServerClient} from './createServerClient';
import type {StoreOpener} from './encryptedStorage';
import {createSessionTokens} from './sessionTokens';
import type {SessionTokens} from './sessionTokens';

export interface Session {
  store: SessionStore;
  activeAccountStore: StoreApi<{account: AccountRuntime | null}>;
  signIn: (serverUrl: string) => Promise<SignInResult>;
  /** Works offline, and deletes all local data of `account`, also when its session has already ended. */
  signOut: (account: AccountRuntime) => Promise<void>;
}

interface SessionOptions {
  services: PlatformServices;
  openStore: StoreOpener;
  connectionStore: ConnectionStore;
  store: SessionStore;
}

export function createSession({
  services,
  openStore,
  connectionStore,
  store,
}: SessionOptions): Session {
  const {auth, secrets} = services;
  const activeAccountStore: Session['activeAccountStore'] = createStore(() => ({
    account: null,
  }));

  function createTokens(
    serverUrl: string,
    initialTokens: AuthTokens | null,
  ): SessionTokens {
    return createSessionTokens({
      services,
      serverUrl,
      initialTokens,
      onRefreshRefused: () => stopAccount({hasExpired: true}),
    });
  }

  function startAccount(
    serverUrl: string,
    user: User,
    tokens: SessionTokens,
  ): void {
    store.setState({serverUrl, user, hasExpired: false});
    activeAccountStore.setState({
      account: createAccountRuntime({
        services,
        openStore,
        connectionStore,
        serverUrl,
        user,
        tokens,
      }),
    });
  }

  function stopAccount({hasExpired}: {hasExpired: boolean}): void {
    activeAccountStore.getState().account?.stop();
    store.setState({user: null, hasExpired});
    activeAccountStore.setState({account: null});
  }

  async function signIn(serverUrl: string): Promise<SignInResult> {
    const result = await auth.signIn(serverUrl);
    if (result.status === 'signedIn') {
      await secrets.setSecret('refreshToken', result.tokens.refreshToken);
      const tokens = createTokens(serverUrl, result.tokens);
      const client = createServerClient(serverUrl, {
        services,
        connectionStore,
        tokens,
      });
      startAccount(serverUrl, await getCurrentUser(client), tokens);
    }
    return result;
  }

  async function signOut(account: AccountRuntime): Promise<void> {
    stopAccount({hasExpired: false});
    await Promise.all([
      account.deleteLocalData(),
      revokeRefreshToken(account.serverUrl),
    ]);
  }

  async function revokeRefreshToken(serverUrl: string): Promise<void> {
    const refreshToken = await secrets.getSecret('refreshToken');
    await secrets.deleteSecret('refreshToken');
    if (refreshToken !== null) {
      // Offline the revocation fails, and the deleted token expires on the server.
      auth.revokeToken(serverUrl, refreshToken).catch(() => undefined);
    }
  }

  const {serverUrl, user} = store.getState();
  if (serverUrl !== null && user !== null) {
    startAccount(serverUrl, user, createTokens(serverUrl, null));
  }
  return {store, activeAccountStore, signIn, signOut};
}
