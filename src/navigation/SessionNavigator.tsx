import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import {AccountRuntimeContext, useRuntime} from '../hooks/useRuntime';
import {AccountNavigator} from './AccountNavigator';
import {SignInNavigator} from './SignInNavigator';

export function SessionNavigator(): ReactElement {
  const {account} = useStore(useRuntime().session.activeAccountStore);
  if (account === null) {
    return <SignInNavigator />;
  }
  return (
    <AccountRuntimeContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <AccountNavigator />
      </QueryClientProvider>
    </AccountRuntimeContext>
  );
}
