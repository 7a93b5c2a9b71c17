import {deleteSessions} from '../api/account';
import {useAccountRuntime, useRuntime} from './useRuntime';

export type SignOutScope = 'thisDevice' | 'allDevices';

/** With `allDevices`, the returned function rejects and keeps the session when the server is unreachable. */
export function useSignOut(): (scope: SignOutScope) => Promise<void> {
  const {session} = useRuntime();
  const account = useAccountRuntime();
  return async scope => {
    if (scope === 'allDevices') {
      await deleteSessions(account.client);
    }
    await session.signOut(account);
  };
}
