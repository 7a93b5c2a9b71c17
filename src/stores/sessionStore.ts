import type {StoreApi} from 'zustand';

import type {User} from '../api/types';
import type {KeyValueStore} from '../platform/PlatformServices';
import {createPersistedStore} from './createPersistedStore';

export interface SessionState {
  serverUrl: string | null;
  /** Stored, so that the app starts signed in without a connection. */
  user: User | null;
  /** Whether the server ended the previous session. That user's local data is kept. */
  hasExpired: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  storage: KeyValueStore,
  defaultServerUrl: string | null,
): SessionStore {
  return createPersistedStore<SessionState>(storage, 'session', {
    serverUrl: defaultServerUrl,
    user: null,
    hasExpired: false,
  });
}
