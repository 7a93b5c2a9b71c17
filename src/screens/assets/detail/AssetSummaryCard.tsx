import type {ReactElement} from 'react';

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
import {getAssetIcon} from '../assetIcon';
import {AssetStatusPill} from '../AssetStatusPill';

const MISSING_VALUE = 'Not set';
const MAX_SHORT_NAME_LENGTH = 24;

export function AssetSummaryCard({asset}: {asset: Asset}): ReactElement {
  const {currency} = useCurrentWorkspace();
  const typeName = useRecord('categories', asset.typeCategoryId)?.name;
  const {manufacturer, model, serial, purchaseDate, purchasePrice} = asset;
  const hasLongName = asset.name.length > MAX_SHORT_NAME_LENGTH;
  const statusPill = <AssetStatusPill status={asset.status} />;
  return (
    <Card>
      <RowContent
        leading={<IconCircle icon={getAssetIcon(typeName)} size={52} />}
        title={asset.name}
        titleVariant={hasLongName ? 'cardTitle' : 'title'}
        badge={hasLongName && statusPill}
        subtitle={joinDetails([
          typeName,
          [manufacturer, model].join(' ').trim(),
        ])}
        trailing={!hasLongName && statusPill}
      />
      <DetailGrid>
        <DetailField
          icon="barcode"
          label="Serial"
          value={serial ?? MISSING_VALUE}
        />
        <DetailField
          icon="calendar-outline"
          label="Purchased"
          value={purchaseDate ? formatDateOnly(purchaseDate) : MISSING_VALUE}
        />
        <DetailField
          icon="cash"
          label="Price"
          value={
            purchasePrice ? formatMoney(purchasePrice, currency) : MISSING_VALUE
          }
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
