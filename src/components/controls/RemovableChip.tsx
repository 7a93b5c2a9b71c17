import type {ReactElement} from 'react';

import {ChipFrame} from './ChipFrame';

interface Props {
  label: string;
  onRemove: () => void;
}

export function RemovableChip({label, onRemove}: Props): ReactElement {
  return (
    <ChipFrame
      aria-label={`Remove filter ${label}`}
      label={label}
      isTinted
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
