import type {ReactElement} from 'react';

import {ListRow} from '../../components/content/ListRow';
import type {ListedTicket} from '../../domain/ticketKeys';
import {TicketStatusPill} from './TicketStatusPill';
import {formatTicketNumber} from './ticketText';
import {useSiteAndAge} from './useSiteAndAge';

interface Props {
  ticket: ListedTicket;
  onPress: () => void;
}

/** A ticket as one row of a card or a sheet. */
export function CompactTicketRow({ticket, onPress}: Props): ReactElement {
  const siteAndAge = useSiteAndAge(ticket);
  return (
    <ListRow
      title={ticket.title}
      subtitle={`${formatTicketNumber(ticket)} · ${siteAndAge}`}
      trailing={<TicketStatusPill status={ticket.status} />}
      onPress={onPress}
    />
  );
}
