import type {ReactElement} from 'react';
import {Switch} from 'react-native-paper';

import {ListRow} from '../content/ListRow';

export interface SwitchFieldProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchField({
  label,
  description,
  value,
  onChange,
}: SwitchFieldProps): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={description}
      action={
        <Switch
          // React Native's Switch ignores `aria-label`.
          accessibilityLabel={label}
          hitSlop={12}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  );
}
