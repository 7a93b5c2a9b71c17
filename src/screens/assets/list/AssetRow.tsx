import {memo} from 'react';
import type {ReactElement} from 'react';

import type {Asset} from '../../../api/types';
import {IconCircle} from '../../../components/content/IconCircle';
import {RowCard} from '../../../components/content/RowCard';
import {useRecord} from '../../../hooks/useRecords';
import {joinDetails} from '../../../utils/joinDetails';
import {SyncMark} from '../../syncStatus/SyncMark';
import {getAssetIcon} from '../assetIcon';
import {AssetStatusPill} from '../AssetStatusPill';

interface Props {
  asset: Asset;
  isSelected: boolean;
  onOpen: (assetId: string) => void;
}

export const AssetRow = memo(function AssetRow({
  asset,
  isSelected,
  onOpen,
}: Props): ReactElement {
  const typeName = useRecord('categories', asset.typeCategoryId)?.name;
  const siteName = useRecord('sites', asset.siteId)?.name;
  return (
    <RowCard
      leading={<IconCircle icon={getAssetIcon(typeName)} size={44} />}
      title={asset.name}
      maxLineCount={2}
      subtitle={joinDetails([asset.inventoryNo, typeName, siteName])}
      trailing={<AssetStatusPill status={asset.status} />}
      isSelected={isSelected}
      onPress={() => onOpen(asset.id)}>
      <SyncMark recordId={asset.id} />
    </RowCard>
  );
});
