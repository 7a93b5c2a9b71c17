import type {ReactElement} from 'react';

import type {IconName} from '../content/Icon';
import {ChipFrame} from './ChipFrame';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  icon,
}: Props): ReactElement {
  return (
    <ChipFrame
      role="checkbox"
      aria-checked={isSelected}
      label={label}
      isTinted={isSelected}
      leadingIcon={isSelected ? 'check' : icon}
      onPress={onPress}
    />
  );
}
