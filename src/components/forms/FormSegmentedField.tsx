import type {ReactElement} from 'react';

import type {Option} from '../controls/Option';
import {SegmentedControl} from '../controls/SegmentedControl';
import {FieldFrame} from './FieldFrame';
import {useFormField} from './useFormField';

interface Props<Value extends string> {
  name: string;
  label: string;
  options: readonly Option<Value>[];
}

export function FormSegmentedField<Value extends string>({
  name,
  label,
  options,
}: Props<Value>): ReactElement {
  const {value, onChange, error} = useFormField<Value>(name);
  return (
    <FieldFrame label={label} error={error}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
