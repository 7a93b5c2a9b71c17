import type {ReactElement} from 'react';

import {SelectField} from './SelectField';
import type {SelectFieldProps} from './SelectField';
import {useFormField} from './useFormField';
import type {BoundFieldProps} from './useFormField';

export function FormSelectField<Value extends string>({
  name,
  ...fieldProps
}: BoundFieldProps<SelectFieldProps<Value>>): ReactElement {
  const binding = useFormField<Value | null>(name);
  return <SelectField {...fieldProps} {...binding} />;
}
