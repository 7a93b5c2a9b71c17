import type {ReactElement} from 'react';

import type {Asset} from '../../api/types';
import {SheetField} from '../../components/forms/SheetField';
import {useFormField} from '../../components/forms/useFormField';
import {useSheet} from '../../components/sheets/useSheet';
import {useAssetLookup} from '../../hooks/useAssets';
import {useRecord} from '../../hooks/useRecords';
import {AssetChoiceList} from './AssetChoiceList';
import {DELETED_RECORD_LABEL} from './RecordPicker';
import type {PickerProps} from './RecordPicker';

interface Props extends PickerProps {
  /** Called after the field was set to an asset, but not after it was cleared. */
  onSelect?: (asset: Asset) => void;
}

export function AssetPicker({
  name,
  label = 'Linked asset',
  emptyLabel = 'None',
  onSelect,
}: Props): ReactElement {
  const {value, onChange, error} = useFormField<string | null>(name);
  const selectedAsset = useRecord('assets', value);
  const getAsset = useAssetLookup();
  const sheet = useSheet();

  function selectAsset(assetId: string | null): void {
    const asset = assetId === null ? undefined : getAsset(assetId);
    onChange(assetId);
    if (asset) {
      onSelect?.(asset);
    }
    sheet.close();
  }

  return (
    <SheetField
      sheet={sheet}
      label={label}
      error={error}
      placeholder={emptyLabel}
      valueText={
        value === null
          ? undefined
          : (selectedAsset?.name ?? DELETED_RECORD_LABEL)
      }>
      <AssetChoiceList
        value={value}
        emptyLabel={emptyLabel}
        onChange={selectAsset}
      />
    </SheetField>
  );
}
