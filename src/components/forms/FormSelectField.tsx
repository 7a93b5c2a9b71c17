import type {ReactElement} from 'react';

import {SelectField, type SelectFieldProps} from './SelectField';
import {type BoundFieldProps, useFormField} from './useFormField';

export function FormSelectField<Value extends string>({
  name,
  ...fieldProps
}: BoundFieldProps<SelectFieldProps<Value>>): ReactElement {
  const binding = useFormField<Value | null>(name);
  return <SelectField {...fieldProps} {...binding} />;
}
