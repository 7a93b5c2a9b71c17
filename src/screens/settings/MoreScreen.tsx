import type {ReactElement} from 'react';

import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import {RowGroup} from '../../components/content/RowGroup';
import {SectionLabel} from '../../components/content/SectionLabel';
import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {WorkspaceHeader} from '../workspaces/WorkspaceHeader';
import {AccountSummary} from './AccountSummary';
import {MasterDataGrid} from './MasterDataGrid';
import {PendingChangesRow} from './PendingChangesRow';

export function MoreScreen(): ReactElement {
  const navigation = useWorkspaceNavigation();
  return (
    <ScreenScaffold header={<WorkspaceHeader title="More" />}>
      <AccountSummary />
      <SectionLabel title="Master data" />
      <MasterDataGrid />
      <SectionLabel title="This device" />
      <RowGroup>
        <PendingChangesRow />
        <ListRow
          leading={<IconCircle icon="cog-outline" tone="neutral" />}
          title="Settings"
          subtitle="Workspace, appearance, offline cache"
          hasChevron
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
    </ScreenScaffold>
  );
}
