import type {ReactElement} from 'react';

import {
  contractFormSchema,
  getContractFormValues,
} from '../../domain/masterDataForms';
import {ContractFields} from '../masterData/contracts/ContractFields';
import {useContractDefaults} from '../masterData/contracts/useContractDefaults';
import {CreatableRecordPicker} from './CreatableRecordPicker';
import {useContractOptions} from './recordOptions';
import type {CreatablePickerProps} from './RecordPicker';

export function ContractPicker({
  label = 'Contract',
  ...props
}: CreatablePickerProps): ReactElement {
  const options = useContractOptions();
  const defaults = useContractDefaults();
  return (
    <CreatableRecordPicker
      {...props}
      label={label}
      options={options}
      form={{
        title: 'New contract',
        resource: 'contracts',
        schema: contractFormSchema,
        getValues: () => getContractFormValues(undefined, defaults),
        nameField: 'title',
        fields: <ContractFields />,
      }}
    />
  );
}
