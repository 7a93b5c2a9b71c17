import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-paper-dates';

import {parseDateOnly, toDateOnly} from '../../domain/dateOnly';
import type {DateOnly} from '../../domain/dateOnly';
import {calendarProps} from './calendarProps';

/** The height of the calendar's header and six weeks. */
const MONTH_HEIGHT = 436;

interface Props {
  value: DateOnly | null;
  onChange: (value: DateOnly) => void;
}

/** A month cannot scroll vertically, so it is scaled down where it does not fit, as on a phone in landscape. */
export function MonthCalendar({value, onChange}: Props): ReactElement {
  const [scale, setScale] = useState(1);
  return (
    <View
      onLayout={event =>
        setScale(event.nativeEvent.layout.height / MONTH_HEIGHT)
      }
      style={styles.frame}>
      <View style={[styles.month, {transform: [{scale}]}]}>
        <Calendar
          {...calendarProps}
          mode="single"
          date={value ? parseDateOnly(value) : undefined}
          onChange={({date}) => date && onChange(toDateOnly(date))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexShrink: 1, justifyContent: 'center', height: MONTH_HEIGHT},
  month: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    height: MONTH_HEIGHT,
  },
});
