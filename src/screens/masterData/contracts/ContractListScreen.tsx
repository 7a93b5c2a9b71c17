import type {ReactElement} from 'react';

import {Card} from '../../../components/content/Card';
import {useRecords} from '../../../hooks/useRecords';
import {useAssetCounter} from '../../../hooks/useReferenceCounts';
import type {WorkspaceScreenProps} from '../../../navigation/routes';
import {AssetCountFooter} from '../AssetCountFooter';
import {MasterDataList} from '../MasterDataList';
import {ContractMenu} from './ContractMenu';
import {ContractRow} from './ContractRow';

export function ContractListScreen({
  navigation,
}: WorkspaceScreenProps<'ContractList'>): ReactElement {
  const contracts = useRecords('contracts');
  const countAssets = useAssetCounter('contractId');
  return (
    <MasterDataList
      title="Contracts"
      records={contracts}
      create={{
        label: 'New contract',
        onPress: () => navigation.navigate('ContractEditor'),
      }}
      empty={{
        icon: 'file-sign',
        title: 'No contracts yet',
        message:
          'Add leases and service contracts to see what they cover and when they end.',
      }}
      renderCard={(contract, menuButton) => (
        <Card>
          <ContractRow contract={contract} action={menuButton} />
          <AssetCountFooter
            record={contract}
            field="contractId"
            assetCount={countAssets(contract.id)}
          />
        </Card>
      )}
      Menu={ContractMenu}
    />
  );
}
