import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useState} from 'react';
import type {ReactElement} from 'react';

import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {Notice} from '../../components/states/Notice';
import {
  useAccountRuntime,
  WorkspaceRuntimeContext,
} from '../../hooks/useRuntime';
import type {AccountStackParams} from '../../navigation/sessionRoutes';
import {UnsentWorkList} from '../syncStatus/UnsentWorkList';

/** Shows a removed member's unsent work. The workspace's runtime is never started, so nothing is sent. */
export function UnsentWorkScreen({
  route,
}: NativeStackScreenProps<AccountStackParams, 'UnsentWork'>): ReactElement {
  const {openWorkspace} = useAccountRuntime();
  const [runtime] = useState(() => openWorkspace(route.params.workspaceId));
  return (
    <ScreenScaffold title="Unsent work">
      <Notice
        tone="warning"
        icon="cloud-alert-outline"
        title="This exists only on your device."
        message="Save the files that you need, and press and hold a text to copy it."
      />
      <WorkspaceRuntimeContext value={runtime}>
        <UnsentWorkList />
      </WorkspaceRuntimeContext>
    </ScreenScaffold>
  );
}
