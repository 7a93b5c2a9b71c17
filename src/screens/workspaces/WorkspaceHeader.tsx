import type {ReactElement} from 'react';

import {TabHeader} from '../../components/layout/TabHeader';
import type {TabHeaderProps} from '../../components/layout/TabHeader';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useCurrentWorkspace} from '../../hooks/useCurrentWorkspace';
import {useAccountNavigation} from '../../navigation/sessionRoutes';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';

/** The header of a Home tab, connected to the current workspace and user. */
export function WorkspaceHeader(
  props: Pick<TabHeaderProps, 'title' | 'search' | 'filter'>,
): ReactElement {
  const workspace = useCurrentWorkspace();
  const user = useCurrentUser();
  const accountNavigation = useAccountNavigation();
  const workspaceNavigation = useWorkspaceNavigation();
  return (
    <TabHeader
      {...props}
      workspaceName={workspace.name}
      userName={user.displayName}
      onWorkspacePress={() => accountNavigation.navigate('WorkspaceSelect')}
      onAvatarPress={() => workspaceNavigation.navigate('Settings')}
    />
  );
}
