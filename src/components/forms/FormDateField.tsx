import type {ReactElement} from 'react';

import {DateField} from './DateField';
import type {DateFieldProps} from './DateField';
import {useFormField} from './useFormField';
import type {BoundFieldProps} from './useFormField';

export function FormDateField({
  name,
  ...fieldProps
}: BoundFieldProps<DateFieldProps>): ReactElement {
  const binding = useFormField<string | null>(name);
  return <DateField {...fieldProps} {...binding} />;
}
