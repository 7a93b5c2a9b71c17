import type {ReactElement} from 'react';

import {TextField} from './TextField';
import type {TextFieldProps} from './TextField';
import {useFormField} from './useFormField';
import type {BoundFieldProps} from './useFormField';

export function FormTextField({
  name,
  ...fieldProps
}: BoundFieldProps<TextFieldProps>): ReactElement {
  const {value, onChange, error} = useFormField<string>(name);
  return (
    <TextField
      value={value}
      onChangeText={onChange}
      error={error}
      {...fieldProps}
    />
  );
}
