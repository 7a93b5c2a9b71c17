import type {ReactElement} from 'react';

import {TextField, type TextFieldProps} from './TextField';
import {type BoundFieldProps, useFormField} from './useFormField';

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
