import type {ReactElement} from 'react';

import type {WorkspaceScreenProps} from '../../../navigation/routes';
import {TicketLoader} from '../TicketLoader';
import {TicketDetail} from './TicketDetail';

export function TicketDetailScreen({
  navigation,
  route,
}: WorkspaceScreenProps<'TicketDetail'>): ReactElement {
  return (
    <TicketLoader ticketId={route.params.ticketId} onClose={navigation.goBack}>
      {ticket => <TicketDetail key={ticket.id} ticket={ticket} />}
    </TicketLoader>
  );
}
