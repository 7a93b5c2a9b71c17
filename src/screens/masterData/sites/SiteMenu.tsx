import type {ReactElement} from 'react';

import type {Site} from '../../../api/types';
import type {MenuItem} from '../../../components/sheets/ActionMenu';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {useQuickEdit} from '../../records/useQuickEdit';
import type {RecordMenuProps} from '../MasterDataList';
import {MasterDataMenu} from '../MasterDataMenu';

export function SiteMenu(props: RecordMenuProps<Site>): ReactElement {
  const site = props.record;
  const navigation = useWorkspaceNavigation();
  const editSite = useQuickEdit('sites', site);

  const deactivateItem: MenuItem = {
    icon: 'archive-outline',
    label: 'Deactivate',
    description: 'Stays on its records, but can’t be chosen',
    onPress: () => editSite({active: false}, `${site.name} deactivated`),
  };
  const activateItem: MenuItem = {
    icon: 'restore',
    label: 'Activate',
    description: 'Can be chosen for tickets and assets again',
    onPress: () => editSite({active: true}, `${site.name} activated`),
  };

  return (
    <MasterDataMenu
      {...props}
      resource="sites"
      onEdit={() => navigation.navigate('SiteEditor', {siteId: site.id})}
      archiveItem={site.active ? deactivateItem : undefined}
      restoreItem={site.active ? undefined : activateItem}
    />
  );
}
