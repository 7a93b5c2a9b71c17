import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import type {Asset} from '../../../api/types';
import {Card} from '../../../components/content/Card';
import {DetailField} from '../../../components/content/DetailField';
import {DetailGrid} from '../../../components/content/DetailGrid';
import {IconCircle} from '../../../components/content/IconCircle';
import {RowContent} from '../../../components/content/RowContent';
import {useCurrentWorkspace} from '../../../hooks/useCurrentWorkspace';
import {useRecord} from '../../../hooks/useRecords';
import {formatDateOnly, formatDateTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/joinDetails';
import {formatMoney} from '../../../utils/money';
import {SyncMark} from '../../syncStatus/SyncMark';
import {getAssetIcon} from '../assetIcon';
import {AssetStatusPill} from '../AssetStatusPill';

const MAX_SHORT_NAME_LENGTH = 24;
const MAX_NARROW_WINDOW_WIDTH = 340;

export function AssetSummaryCard({asset}: {asset: Asset}): ReactElement {
  const {currency} = useCurrentWorkspace();
  const typeName = useRecord('categories', asset.typeCategoryId)?.name;
  const {manufacturer, model, serial, purchaseDate, purchasePrice} = asset;
  const {width, fontScale} = useWindowDimensions();
  const isCompact =
    asset.name.length > MAX_SHORT_NAME_LENGTH ||
    width <= MAX_NARROW_WINDOW_WIDTH * fontScale;
  const statusPill = <AssetStatusPill status={asset.status} />;
  return (
    <Card>
      <RowContent
        leading={<IconCircle icon={getAssetIcon(typeName)} size={52} />}
        title={asset.name}
        titleVariant={isCompact ? 'cardTitle' : 'title'}
        badge={isCompact && statusPill}
        subtitle={joinDetails([
          typeName,
          [manufacturer, model].join(' ').trim(),
        ])}
        trailing={!isCompact && statusPill}>
        <SyncMark recordId={asset.id} />
      </RowContent>
      <DetailGrid>
        <DetailField icon="barcode" label="Serial" value={serial} />
        <DetailField
          icon="calendar-outline"
          label="Purchased"
          value={purchaseDate && formatDateOnly(purchaseDate)}
        />
        <DetailField
          icon="cash"
          label="Price"
          value={purchasePrice && formatMoney(purchasePrice, currency)}
        />
        <DetailField
          icon="update"
          label="Updated"
          value={formatDateTime(asset.updatedAt)}
        />
      </DetailGrid>
    </Card>
  );
}
