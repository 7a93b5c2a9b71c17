import type {ReactElement} from 'react';

import {SwitchField, type SwitchFieldProps} from './SwitchField';
import {type BoundFieldProps, useFormField} from './useFormField';

export function FormSwitchField({
  name,
  ...fieldProps
}: BoundFieldProps<SwitchFieldProps>): ReactElement {
  const {value, onChange} = useFormField<boolean>(name);
  return <SwitchField {...fieldProps} value={value} onChange={onChange} />;
}
