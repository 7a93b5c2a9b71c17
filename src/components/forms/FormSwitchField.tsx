import type {ReactElement} from 'react';

import {SwitchField} from './SwitchField';
import type {SwitchFieldProps} from './SwitchField';
import {useFormField} from './useFormField';
import type {BoundFieldProps} from './useFormField';

export function FormSwitchField({
  name,
  ...fieldProps
}: BoundFieldProps<SwitchFieldProps>): ReactElement {
  const {value, onChange} = useFormField<boolean>(name);
  return <SwitchField {...fieldProps} value={value} onChange={onChange} />;
}
