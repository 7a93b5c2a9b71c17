import {enGB, registerTranslation} from 'react-native-paper-dates';

export const calendarProps = {
  locale: 'en-GB',
  startWeekOnMonday: true,
  startYear: 1970,
  endYear: 2100,
};

registerTranslation(calendarProps.locale, enGB);
