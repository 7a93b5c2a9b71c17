import type {ReactElement} from 'react';

import type {FieldProps} from '../../components/forms/FieldFrame';
import {SelectField} from '../../components/forms/SelectField';
import {useFormField} from '../../components/forms/useFormField';
import {CURRENCY_CODES} from '../../domain/currencies';

const CURRENCY_OPTIONS = CURRENCY_CODES.map(code => ({
  value: code,
  label: code,
}));

interface Props extends Partial<FieldProps> {
  name: string;
}

export function CurrencyPicker({
  name,
  label = 'Currency',
  hint,
}: Props): ReactElement {
  const binding = useFormField<string | null>(name);
  return (
    <SelectField
      {...binding}
      label={label}
      hint={hint}
      options={CURRENCY_OPTIONS}
      unlistedValueLabel={binding.value ?? undefined}
    />
  );
}
