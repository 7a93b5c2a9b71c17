import type {ReactElement} from 'react';

import {DetailColumns} from '../../../components/layout/DetailColumns';
import {ScreenScaffold} from '../../../components/layout/ScreenScaffold';
import {useSheet} from '../../../components/sheets/useSheet';
import {useFileSelection} from '../../../hooks/useFileSelection';
import {useRecord} from '../../../hooks/useRecords';
import {useRefresh} from '../../../hooks/useSyncStatus';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {AddFileSheet} from '../../files/AddFileSheet';
import {FileListCard} from '../../files/FileListCard';
import {MissingRecordScreen} from '../../records/MissingRecordScreen';
import {SyncBanner} from '../../syncStatus/SyncBanner';
import {AssetLinksCard} from './AssetLinksCard';
import {AssetMenu} from './AssetMenu';
import {AssetNotesCard} from './AssetNotesCard';
import {AssetSummaryCard} from './AssetSummaryCard';
import {AssetTicketsCard} from './AssetTicketsCard';

interface Props {
  assetId: string;
  onClose: () => void;
}

/** The detail of an asset, as a screen or as the second pane of the Assets tab. */
export function AssetDetail({assetId, onClose}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const asset = useRecord('assets', assetId);
  const selection = useFileSelection({parentType: 'asset', parentId: assetId});
  const refresh = useRefresh();
  const menu = useSheet();

  if (!asset) {
    return <MissingRecordScreen noun="Asset" onClose={onClose} />;
  }
  return (
    <ScreenScaffold
      title={asset.inventoryNo}
      layout="wide"
      actions={[
        {
          icon: 'pencil-outline',
          label: 'Edit',
          onPress: () => navigation.navigate('AssetEditor', {assetId}),
        },
        {icon: 'dots-vertical', label: 'More actions', onPress: menu.open},
      ]}
      banner={<SyncBanner recordId={assetId} />}
      refresh={refresh}>
      <DetailColumns
        primary={
          <>
            <AssetSummaryCard asset={asset} />
            <AssetLinksCard asset={asset} />
          </>
        }
        secondary={
          <>
            <AssetTicketsCard assetId={assetId} />
            <FileListCard selection={selection} />
            {asset.notes !== null && <AssetNotesCard notes={asset.notes} />}
          </>
        }
      />
      <AddFileSheet selection={selection} />
      <AssetMenu {...menu.props} asset={asset} onDeleted={onClose} />
    </ScreenScaffold>
  );
}
