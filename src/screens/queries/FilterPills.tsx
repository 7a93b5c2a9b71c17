import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Pill} from '../../components/content/Pill';
import type {TicketFilter} from '../../domain/ticketFilter';
import {TICKET_STATUS_LABELS, TICKET_STATUSES} from '../../domain/ticketStatus';
import {useFilterCriteria} from '../tickets/useFilterCriteria';

export function FilterPills({filter}: {filter: TicketFilter}): ReactElement {
  const criteria = useFilterCriteria(filter);
  const statuses = TICKET_STATUSES.filter(status =>
    filter.statuses.includes(status),
  );
  return (
    <View style={styles.pills}>
      {filter.text !== null && <Pill label={`“${filter.text}”`} />}
      {statuses.length === 0 && <Pill label="Any status" />}
      {statuses.map(status => (
        <Pill key={status} label={TICKET_STATUS_LABELS[status]} />
      ))}
      {filter.unassigned && <Pill label="Unassigned" />}
      {criteria.map(({name, label, isMissing}) => (
        <Pill
          key={name}
          label={label}
          tone={isMissing ? 'warning' : 'neutral'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
