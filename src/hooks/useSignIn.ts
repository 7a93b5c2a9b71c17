import {useState} from 'react';
import {useStore} from 'zustand';

import {describeError} from '../utils/errorText';
import {useRuntime} from './useRuntime';

interface SignInAction {
  signIn: () => Promise<void>;
  isSigningIn: boolean;
  failureMessage: string | null;
  hasSessionExpired: boolean;
}

export function useSignIn(serverUrl: string): SignInAction {
  const {session} = useRuntime();
  const hasSessionExpired = useStore(session.store, state => state.hasExpired);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function signIn(): Promise<void> {
    setIsSigningIn(true);
    try {
      const result = await session.signIn(serverUrl);
      setFailureMessage(result.status === 'failed' ? result.message : null);
    } catch (error) {
      setFailureMessage(describeError(error));
    }
    setIsSigningIn(false);
  }

  return {signIn, isSigningIn, failureMessage, hasSessionExpired};
}
