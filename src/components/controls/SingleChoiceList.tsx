import type {ReactElement} from 'react';

import {OptionItem} from './OptionItem';
import {OptionList} from './OptionList';
import type {OptionListProps} from './OptionList';

export interface SingleChoiceListProps<
  Value extends string,
> extends OptionListProps<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** Adds a first option that selects null. */
  emptyLabel?: string;
}

export function SingleChoiceList<Value extends string>({
  value,
  onChange,
  emptyLabel,
  ...listProps
}: SingleChoiceListProps<Value>): ReactElement {
  return (
    <OptionList
      {...listProps}
      header={
        emptyLabel === undefined ? undefined : (
          <OptionItem
            role="radio"
            label={emptyLabel}
            isSelected={value === null}
            onPress={() => onChange(null)}
          />
        )
      }
      renderOption={option => (
        <OptionItem
          role="radio"
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      )}
    />
  );
}
