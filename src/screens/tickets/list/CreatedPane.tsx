import {subDays} from 'date-fns/subDays';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';

import {OptionItem} from '../../../components/controls/OptionItem';
import {DateRangeField} from '../../../components/forms/DateRangeField';
import {spacing} from '../../../config/metrics';
import {toDateOnly} from '../../../domain/dateOnly';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import type {TicketListViewState} from '../../../hooks/useTicketListView';

const RECENT_PERIODS = [
  {label: 'Today', dayCount: 1},
  {label: 'Last 7 days', dayCount: 7},
  {label: 'Last 30 days', dayCount: 30},
];

export function CreatedPane({
  view: {from, to},
  updateView,
}: TicketListViewState): ReactElement {
  const currentTime = useCurrentTime();
  const options = [
    {label: 'Any time', startDate: null},
    ...RECENT_PERIODS.map(({label, dayCount}) => ({
      label,
      startDate: toDateOnly(subDays(currentTime, dayCount - 1)),
    })),
  ];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View>
        {options.map(({label, startDate}) => (
          <OptionItem
            key={label}
            role="radio"
            label={label}
            isSelected={from === startDate && to === null}
            onPress={() => updateView({from: startDate, to: null})}
          />
        ))}
      </View>
      <DateRangeField
        label="Dates"
        placeholder="Choose"
        value={{from, to}}
        onChange={updateView}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.field}});
