import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Calendar} from 'react-native-paper-dates';

import {parseDateOnly, toDateOnly} from '../../domain/dateOnly';
import type {DateOnly} from '../../domain/dateOnly';
import {formatDateRange} from '../../utils/dates';
import {ActionButton} from '../controls/ActionButton';
import {useSheet} from '../sheets/useSheet';
import {calendarProps} from './calendarProps';
import {CalendarSheet} from './CalendarSheet';
import type {FieldProps} from './FieldFrame';
import {PickerField} from './PickerField';

/** Both bounds are inclusive. Null leaves that end open. */
interface DateRange {
  from: DateOnly | null;
  to: DateOnly | null;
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
  const sheet = useSheet();
  // Calendar keeps its first width, so it is remounted after a rotation.
  const {width: windowWidth} = useWindowDimensions();
  const [{from, to}, setDraft] = useState(value);

  function openCalendar(): void {
    setDraft(value);
    sheet.open();
  }

  function applyDraft(): void {
    onChange({from, to});
    sheet.close();
  }

  return (
    <View>
      <PickerField
        {...fieldProps}
        valueText={formatDateRange(value.from, value.to) || undefined}
        placeholder={placeholder}
        icon="calendar-outline"
        onPress={openCalendar}
        onClear={() => onChange({from: null, to: null})}
      />
      <CalendarSheet
        {...sheet.props}
        title={fieldProps.label}
        subtitle={
          formatDateRange(from, to) || 'Choose the first day, then the last.'
        }
        footer={<ActionButton label="Done" onPress={applyDraft} />}>
        <View style={styles.calendar}>
          <Calendar
            key={windowWidth}
            {...calendarProps}
            mode="range"
            startDate={from ? parseDateOnly(from) : undefined}
            endDate={to ? parseDateOnly(to) : undefined}
            onChange={({startDate, endDate}) =>
              setDraft({
                from: startDate ? toDateOnly(startDate) : null,
                to: endDate ? toDateOnly(endDate) : null,
              })
            }
          />
        </View>
      </CalendarSheet>
    </View>
  );
}

const styles = StyleSheet.create({calendar: {flexShrink: 1, height: 520}});
