import type {ReactElement} from 'react';

import type {Member} from '../../api/types';
import type {SheetProps} from '../../components/sheets/BottomSheet';
import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import {useDirectAction} from '../../hooks/useDirectAction';
import {useMemberActions} from '../../hooks/useMembers';

export function RemoveMemberPrompt({
  member: {userId, displayName},
  ...sheetProps
}: SheetProps & {member: Member}): ReactElement {
  const {removeMember} = useMemberActions();
  const {runAction} = useDirectAction();
  return (
    <ConfirmPrompt
      {...sheetProps}
      icon="account-remove-outline"
      title={`Remove ${displayName}?`}
      message="They lose access at once, and their open tickets become unassigned. Their name stays in the history."
      confirmLabel="Remove"
      onConfirm={() =>
        runAction(() => removeMember(userId), `${displayName} was removed`)
      }
    />
  );
}
