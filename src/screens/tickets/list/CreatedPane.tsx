import {subDays} from 'date-fns/subDays';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SingleChoiceList} from '../../../components/controls/SingleChoiceList';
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
  const options = RECENT_PERIODS.map(({label, dayCount}) => ({
    label,
    value: toDateOnly(subDays(currentTime, dayCount - 1)),
  }));
  return (
    <View style={styles.pane}>
      <SingleChoiceList
        emptyLabel="Any time"
        options={options}
        // No option has an end date, so a range with one selects none.
        value={to === null ? from : 'custom'}
        onChange={startDate => updateView({from: startDate, to: null})}
      />
      <DateRangeField
        label="Dates"
        placeholder="Choose"
        value={{from, to}}
        onChange={updateView}
      />
    </View>
  );
}

const styles = StyleSheet.create({pane: {flexShrink: 1, gap: spacing.field}});
