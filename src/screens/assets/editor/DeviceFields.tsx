import type {ReactElement, Ref} from 'react';
import type {TextInput} from 'react-native';

import {createOptions} from '../../../components/controls/Option';
import {FieldGroup} from '../../../components/forms/FieldGroup';
import {FieldRow} from '../../../components/forms/FieldRow';
import {FormSelectField} from '../../../components/forms/FormSelectField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {ASSET_STATUS_LABELS} from '../../../domain/assetStatus';
import {CategoryPicker} from '../../pickers/CategoryPicker';

const STATUS_OPTIONS = createOptions(ASSET_STATUS_LABELS);

export function DeviceFields({
  inventoryNoRef,
}: {
  inventoryNoRef: Ref<TextInput>;
}): ReactElement {
  return (
    <FieldGroup icon="laptop" title="Device">
      <FormTextField name="name" label="Name" placeholder="Such as Laptop 5" />
      <FormTextField
        ref={inventoryNoRef}
        name="inventoryNo"
        label="Inventory number"
        placeholder="As on the label"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FieldRow>
        <CategoryPicker
          name="typeCategoryId"
          kind="asset"
          emptyLabel="None"
          canCreate
        />
        <FormSelectField
          name="status"
          label="Status"
          options={STATUS_OPTIONS}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          name="manufacturer"
          label="Manufacturer"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          name="model"
          label="Model"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FieldRow>
      <FormTextField
        name="serial"
        label="Serial"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FieldGroup>
  );
}
