import type {ReactElement} from 'react';

import {FieldGroup} from '../../../components/forms/FieldGroup';
import {FieldRow} from '../../../components/forms/FieldRow';
import {FormDateField} from '../../../components/forms/FormDateField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useCurrentWorkspace} from '../../../hooks/useCurrentWorkspace';

export function PurchaseFields(): ReactElement {
  const {currency} = useCurrentWorkspace();
  return (
    <FieldGroup icon="cash" title="Purchase and notes">
      <FieldRow>
        <FormDateField
          name="purchaseDate"
          label="Purchase date"
          placeholder="Optional"
          isClearable
        />
        <FormTextField
          name="purchasePrice"
          label={`Purchase price (${currency})`}
          placeholder="Optional"
          inputMode="decimal"
        />
      </FieldRow>
      <FormTextField
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
    </FieldGroup>
  );
}
