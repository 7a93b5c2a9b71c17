import type {ReactElement} from 'react';

import type {SheetProps} from '../../components/sheets/BottomSheet';
import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import {useDirectAction} from '../../hooks/useDirectAction';
import {useSignOut} from '../../hooks/useSignOut';
import type {SignOutScope} from '../../hooks/useSignOut';
import {UnsentWorkWarning} from './UnsentWorkWarning';

const PROMPT_TEXTS: Record<SignOutScope, {title: string; message: string}> = {
  thisDevice: {
    title: 'Sign out?',
    message: 'Your offline copy is removed from this device.',
  },
  allDevices: {
    title: 'Sign out on all devices?',
    message:
      'Every phone and tablet will have to sign in again. Your offline copy is removed from this device.',
  },
};

export function SignOutPrompt({
  scope,
  ...sheetProps
}: SheetProps & {scope: SignOutScope}): ReactElement {
  const signOut = useSignOut();
  const {runAction} = useDirectAction();
  return (
    <ConfirmPrompt
      {...sheetProps}
      {...PROMPT_TEXTS[scope]}
      icon="logout"
      confirmLabel="Sign out"
      onConfirm={() => runAction(() => signOut(scope))}>
      <UnsentWorkWarning />
    </ConfirmPrompt>
  );
}
