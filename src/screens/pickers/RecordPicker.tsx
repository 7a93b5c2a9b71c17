import type {ReactElement} from 'react';

import {SelectField} from '../../components/forms/SelectField';
import type {SelectFieldProps} from '../../components/forms/SelectField';
import {useFormField} from '../../components/forms/useFormField';
import type {RecordOption} from './recordOptions';

export const DELETED_RECORD_LABEL = 'No longer exists';

export interface PickerProps {
  /** The Formik field that holds the record's ID, or null. */
  name: string;
  label?: string;
  /** Adds a first option that clears the field. */
  emptyLabel?: string;
}

export interface CreatablePickerProps extends PickerProps {
  canCreate?: boolean;
}

interface Props extends PickerProps, Pick<SelectFieldProps<string>, 'create'> {
  label: string;
  options: readonly RecordOption[];
}

/** Offers the options that are not archived, and the current value even if it is. */
export function RecordPicker({
  name,
  options,
  ...fieldProps
}: Props): ReactElement {
  const binding = useFormField<string | null>(name);
  return (
    <SelectField
      {...fieldProps}
      {...binding}
      options={options.filter(
        option => !option.isArchived || option.value === binding.value,
      )}
      unlistedValueLabel={DELETED_RECORD_LABEL}
    />
  );
}
