import {useCallback} from 'react';
import type {ReactElement} from 'react';

import {useIsTwoPane} from '../../../components/layout/panes';
import {TwoPaneLayout} from '../../../components/layout/TwoPaneLayout';
import {EmptyState} from '../../../components/states/EmptyState';
import {useHasNoRecords} from '../../../hooks/useHasNoRecords';
import type {HomeTabProps} from '../../../navigation/routes';
import {useSinglePaneDetail} from '../../../navigation/useSinglePaneDetail';
import {TicketDetail} from '../detail/TicketDetail';
import {TicketLoader} from '../TicketLoader';
import {TicketListPane} from './TicketListPane';

export function TicketListScreen({
  navigation,
  route,
}: HomeTabProps<'Tickets'>): ReactElement {
  const isTwoPane = useIsTwoPane();
  const isListEmpty = useHasNoRecords('tickets');
  const selectedTicketId = isTwoPane ? route.params?.ticketId : undefined;

  const openTicket = useCallback(
    (ticketId: string) =>
      isTwoPane
        ? navigation.setParams({ticketId})
        : navigation.navigate('TicketDetail', {ticketId}),
    [isTwoPane, navigation],
  );
  useSinglePaneDetail(route.params?.ticketId, ticketId =>
    navigation.navigate('TicketDetail', {ticketId}),
  );

  return (
    <TwoPaneLayout
      list={
        <TicketListPane
          selectedTicketId={selectedTicketId}
          onOpen={openTicket}
        />
      }
      isListEmpty={isListEmpty}
      detail={
        selectedTicketId && (
          <TicketLoader
            key={selectedTicketId}
            ticketId={selectedTicketId}
            onClose={() => navigation.setParams({ticketId: undefined})}>
            {ticket => <TicketDetail ticket={ticket} />}
          </TicketLoader>
        )
      }
      placeholder={
        <EmptyState
          icon="ticket-confirmation-outline"
          tone="neutral"
          title="No ticket selected"
          message="Choose a ticket to see its details here."
        />
      }
    />
  );
}
