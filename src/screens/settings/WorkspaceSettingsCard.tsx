import type {ReactElement} from 'react';

import {Avatar} from '../../components/content/Avatar';
import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import {RowGroup} from '../../components/content/RowGroup';
import {TextLink} from '../../components/controls/TextLink';
import {useSheet} from '../../components/sheets/useSheet';
import {formatServerUrl} from '../../domain/serverAddress';
import {useCurrentWorkspace} from '../../hooks/useCurrentWorkspace';
import {useAccountRuntime} from '../../hooks/useRuntime';
import {useAccountNavigation} from '../../navigation/sessionRoutes';
import {WorkspaceSettingsSheet} from './WorkspaceSettingsSheet';

export function WorkspaceSettingsCard(): ReactElement {
  const navigation = useAccountNavigation();
  const {serverUrl} = useAccountRuntime();
  const workspace = useCurrentWorkspace();
  const settingsSheet = useSheet();
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={workspace.name} />}
          title={workspace.name}
          subtitle={formatServerUrl(serverUrl)}
          action={
            <TextLink
              label="Switch"
              accessibleLabel="Switch workspace"
              onPress={() => navigation.navigate('WorkspaceSelect')}
            />
          }
        />
        {workspace.role === 'owner' && (
          <ListRow
            leading={<IconCircle icon="pencil-outline" tone="neutral" />}
            title="Name and currency"
            subtitle={`Prices are in ${workspace.currency}`}
            hasChevron
            onPress={settingsSheet.open}
          />
        )}
      </RowGroup>
      <WorkspaceSettingsSheet sheet={settingsSheet} workspace={workspace} />
    </>
  );
}
