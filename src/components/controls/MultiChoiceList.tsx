import type {ReactElement} from 'react';

import {OptionItem} from './OptionItem';
import {OptionList} from './OptionList';
import type {OptionListProps} from './OptionList';
import {toggleValue} from './toggleValue';

interface Props<Value extends string> extends OptionListProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChoiceList<Value extends string>({
  values,
  onChange,
  ...listProps
}: Props<Value>): ReactElement {
  return (
    <OptionList
      {...listProps}
      renderOption={option => (
        <OptionItem
          role="checkbox"
          label={option.label}
          description={option.description}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleValue(values, option.value))}
        />
      )}
    />
  );
}
