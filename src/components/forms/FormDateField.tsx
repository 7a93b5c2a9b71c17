import type {ReactElement} from 'react';

import {DateField, type DateFieldProps} from './DateField';
import {type BoundFieldProps, useFormField} from './useFormField';

export function FormDateField({
  name,
  ...fieldProps
}: BoundFieldProps<DateFieldProps>): ReactElement {
  const binding = useFormField<string | null>(name);
  return <DateField {...fieldProps} {...binding} />;
}
