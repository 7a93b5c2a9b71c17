import type {ReactElement} from 'react';
import {View} from 'react-native';
import {DatePickerModal} from 'react-native-paper-dates';

import {toDateOnly} from '../../domain/dateOnly';
import {formatDateRange} from '../../utils/dates';
import type {FieldProps} from './FieldFrame';
import {PickerField} from './PickerField';
import {useCalendarDate, useCalendarModal} from './useCalendarModal';

/** Inclusive dates as YYYY-MM-DD. Null leaves that end open. */
interface DateRange {
  from: string | null;
  to: string | null;
}

interface Props extends FieldProps {
  value: DateRange;
  onChange: (value: DateRange) => void;
  placeholder?: string;
}

export function DateRangeField({
  value,
  onChange,
  placeholder = 'Any time',
  ...fieldProps
}: Props): ReactElement {
  const calendar = useCalendarModal();
  const startDate = useCalendarDate(value.from);
  const endDate = useCalendarDate(value.to);
  return (
    <View>
      <PickerField
        {...fieldProps}
        valueText={
          startDate || endDate
            ? formatDateRange(value.from, value.to)
            : undefined
        }
        placeholder={placeholder}
        icon="calendar-outline"
        onPress={calendar.open}
        onClear={() => onChange({from: null, to: null})}
      />
      <DatePickerModal
        {...calendar.props}
        mode="range"
        label={fieldProps.label}
        startDate={startDate}
        endDate={endDate}
        onConfirm={range => {
          calendar.close();
          onChange({
            from: range.startDate ? toDateOnly(range.startDate) : null,
            to: range.endDate ? toDateOnly(range.endDate) : null,
          });
        }}
      />
    </View>
  );
}
