import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/content/Icon';
import {Typography} from '../../components/content/Typography';
import type {ListedTicket} from '../../domain/ticketKeys';
import {formatTicketNumber} from './ticketText';
import {useSiteAndAge} from './useSiteAndAge';

export function TicketCaption({ticket}: {ticket: ListedTicket}): ReactElement {
  const siteAndAge = useSiteAndAge(ticket);
  return (
    <View style={styles.row}>
      {ticket.number === null && <Icon name="cloud-upload-outline" size={16} />}
      <Typography
        variant="secondary"
        color="onSurfaceVariant"
        style={styles.text}>
        <Typography variant="secondaryBold" color="onSurfaceVariant">
          {formatTicketNumber(ticket)}
        </Typography>
        {` · ${siteAndAge}`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 4},
  text: {flex: 1},
});
