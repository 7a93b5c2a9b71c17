import type {ReactElement} from 'react';

import {ActionButton} from '../controls/ActionButton';
import {SingleChoiceList} from '../controls/SingleChoiceList';
import type {SingleChoiceListProps} from '../controls/SingleChoiceList';
import {useSheet} from '../sheets/useSheet';
import type {FieldProps} from './FieldFrame';
import {SheetField} from './SheetField';

export interface SelectFieldProps<Value extends string>
  extends FieldProps, Omit<SingleChoiceListProps<Value>, 'renderFooter'> {
  placeholder?: string;
  /** The text for a `value` that is not among `options`. */
  unlistedValueLabel?: string;
  /** A button below the options. `onPress` is called after the sheet has closed. */
  create?: {label: string; onPress: (searchText: string) => void};
}

export function SelectField<Value extends string>({
  label,
  error,
  hint,
  placeholder,
  unlistedValueLabel,
  create,
  onChange,
  ...listProps
}: SelectFieldProps<Value>): ReactElement {
  const sheet = useSheet();
  const {options, value, emptyLabel} = listProps;
  const valueText =
    value === null
      ? undefined
      : (options.find(option => option.value === value)?.label ??
        unlistedValueLabel);

  function selectValue(selectedValue: Value | null): void {
    onChange(selectedValue);
    sheet.close();
  }

  return (
    <SheetField
      sheet={sheet}
      label={label}
      error={error}
      hint={hint}
      valueText={valueText}
      placeholder={placeholder ?? emptyLabel}>
      <SingleChoiceList
        {...listProps}
        onChange={selectValue}
        renderFooter={
          create &&
          (searchText => (
            <ActionButton
              variant="tonal"
              icon="plus"
              label={create.label}
              onPress={() => sheet.closeThen(() => create.onPress(searchText))}
            />
          ))
        }
      />
    </SheetField>
  );
}
