import type {ReactElement} from 'react';

import {FieldRow} from '../../../components/forms/FieldRow';
import {FormDateField} from '../../../components/forms/FormDateField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {CurrencyPicker} from '../../pickers/CurrencyPicker';

export function ContractFields(): ReactElement {
  return (
    <>
      <FormTextField
        name="title"
        label="Title"
        placeholder="Such as Laptop lease"
      />
      <FieldRow>
        <FormTextField
          name="vendor"
          label="Vendor"
          placeholder="Company name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          name="contractNo"
          label="Contract number"
          placeholder="Such as C-2207"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <FieldRow>
        <FormDateField name="startDate" label="Start date" />
        <FormDateField
          name="endDate"
          label="End date"
          placeholder="None"
          isClearable
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          name="monthlyCost"
          label="Monthly cost"
          placeholder="Optional"
          inputMode="decimal"
          returnKeyType="done"
        />
        <CurrencyPicker name="currency" />
      </FieldRow>
    </>
  );
}
