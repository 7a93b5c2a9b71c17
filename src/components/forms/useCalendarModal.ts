import {useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {enGB, registerTranslation} from 'react-native-paper-dates';
import {useReducedMotion} from 'react-native-reanimated';

import {type DateOnly, parseDateOnly} from '../../domain/dateOnly';

// The app writes dates with the day first, so typed dates use that order too.
const CALENDAR_LOCALE = 'en-GB';

registerTranslation(CALENDAR_LOCALE, enGB);

const constantProps = {
  locale: CALENDAR_LOCALE,
  startWeekOnMonday: true,
  startYear: 1970,
  endYear: 2100,
  saveLabel: 'Done',
  presentationStyle: 'pageSheet',
} as const;

interface CalendarModal {
  open: () => void;
  close: () => void;
  props: typeof constantProps & {
    visible: boolean;
    animationType: 'none' | undefined;
    onDismiss: () => void;
  };
}

/** The state and the common props of a DatePickerModal. */
export function useCalendarModal(): CalendarModal {
  const [visible, setVisible] = useState(false);
  const animationType = useReducedMotion() ? 'none' : undefined;
  const close = (): void => setVisible(false);

  function open(): void {
    Keyboard.dismiss();
    setVisible(true);
  }

  return {
    open,
    close,
    props: {...constantProps, visible, animationType, onDismiss: close},
  };
}

/** Memoized, because the calendar resets its selection whenever it receives a new Date object. */
export function useCalendarDate(value: DateOnly | null): Date | undefined {
  return useMemo(() => (value ? parseDateOnly(value) : undefined), [value]);
}
