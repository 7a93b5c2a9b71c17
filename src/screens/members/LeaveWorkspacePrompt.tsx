import type {ReactElement} from 'react';

import type {SheetProps} from '../../components/sheets/BottomSheet';
import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import {useWorkspaceExit} from '../../hooks/queries/useWorkspaces';
import {useCurrentWorkspace} from '../../hooks/useCurrentWorkspace';
import {useDirectAction} from '../../hooks/useDirectAction';
import {UnsentWorkWarning} from '../settings/UnsentWorkWarning';

export function LeaveWorkspacePrompt(sheetProps: SheetProps): ReactElement {
  const {id, name} = useCurrentWorkspace();
  const leaveWorkspace = useWorkspaceExit();
  const {runAction} = useDirectAction();
  return (
    <ConfirmPrompt
      {...sheetProps}
      icon="exit-to-app"
      title={`Leave ${name}?`}
      message="Your open tickets become unassigned. To come back, you will need a new invitation."
      confirmLabel="Leave"
      onConfirm={() => runAction(leaveWorkspace, `You left ${name}`)}>
      <UnsentWorkWarning workspaceId={id} />
    </ConfirmPrompt>
  );
}
