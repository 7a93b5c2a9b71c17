import type {ReactElement} from 'react';

import {Card} from '../../../components/content/Card';
import {useRecords} from '../../../hooks/useRecords';
import {useAssetCounter} from '../../../hooks/useReferenceCounts';
import type {WorkspaceScreenProps} from '../../../navigation/routes';
import {AssetCountFooter} from '../AssetCountFooter';
import {MasterDataList} from '../MasterDataList';
import {SiteMenu} from './SiteMenu';
import {SiteRow} from './SiteRow';

export function SiteListScreen({
  navigation,
}: WorkspaceScreenProps<'SiteList'>): ReactElement {
  const sites = useRecords('sites');
  const countAssets = useAssetCounter('siteId');
  return (
    <MasterDataList
      title="Sites"
      records={sites}
      create={{
        label: 'New site',
        onPress: () => navigation.navigate('SiteEditor'),
      }}
      empty={{
        icon: 'office-building-outline',
        title: 'No sites yet',
        message:
          'Add the offices and buildings that you look after. Every asset belongs to one.',
      }}
      renderCard={(site, menuButton) => (
        <Card>
          <SiteRow site={site} action={menuButton} />
          <AssetCountFooter
            record={site}
            field="siteId"
            assetCount={countAssets(site.id)}
          />
        </Card>
      )}
      Menu={SiteMenu}
    />
  );
}
