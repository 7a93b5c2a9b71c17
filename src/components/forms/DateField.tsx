import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {DateOnly} from '../../domain/dateOnly';
import {formatDateOnly} from '../../utils/dates';
import {useSheet} from '../sheets/useSheet';
import {CalendarSheet} from './CalendarSheet';
import type {FieldProps} from './FieldFrame';
import {MonthCalendar} from './MonthCalendar';
import {PickerField} from './PickerField';

export interface DateFieldProps extends FieldProps {
  value: DateOnly | null;
  onChange: (value: DateOnly | null) => void;
  placeholder?: string;
  isClearable?: boolean;
}

export function DateField({
  value,
  onChange,
  placeholder = 'Choose',
  isClearable,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const sheet = useSheet();

  function selectDate(date: DateOnly): void {
    onChange(date);
    sheet.close();
  }

  return (
    <View>
      <PickerField
        {...fieldProps}
        valueText={value === null ? undefined : formatDateOnly(value)}
        placeholder={placeholder}
        icon="calendar-outline"
        onPress={sheet.open}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      <CalendarSheet {...sheet.props} title={fieldProps.label}>
        <MonthCalendar value={value} onChange={selectDate} />
      </CalendarSheet>
    </View>
  );
}
