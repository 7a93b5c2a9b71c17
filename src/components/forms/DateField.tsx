import type {ReactElement} from 'react';
import {View} from 'react-native';
import {DatePickerModal} from 'react-native-paper-dates';

import {toDateOnly} from '../../domain/dateOnly';
import {formatDateOnly} from '../../utils/dates';
import type {FieldProps} from './FieldFrame';
import {PickerField} from './PickerField';
import {useCalendarDate, useCalendarModal} from './useCalendarModal';

export interface DateFieldProps extends FieldProps {
  /** A date as YYYY-MM-DD. */
  value: string | null;
  onChange: (value: string | null) => void;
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
  const calendar = useCalendarModal();
  const selectedDate = useCalendarDate(value);
  return (
    <View>
      <PickerField
        {...fieldProps}
        valueText={value === null ? undefined : formatDateOnly(value)}
        placeholder={placeholder}
        icon="calendar-outline"
        onPress={calendar.open}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      <DatePickerModal
        {...calendar.props}
        mode="single"
        label={fieldProps.label}
        date={selectedDate}
        onConfirm={({date}) => {
          calendar.close();
          onChange(date ? toDateOnly(date) : value);
        }}
      />
    </View>
  );
}
