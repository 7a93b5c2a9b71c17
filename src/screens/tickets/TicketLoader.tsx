import type {ReactElement} from 'react';

import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {ListSkeleton} from '../../components/states/ListSkeleton';
import type {LocalTicket} from '../../domain/records';
import {useTicket} from '../../hooks/useTicket';
import {describeError} from '../../utils/errorText';
import {SyncBanner} from '../syncStatus/SyncBanner';

interface Props {
  ticketId: string;
  /** Leaves a ticket that does not exist. */
  onClose: () => void;
  children: (ticket: LocalTicket) => ReactElement;
}

/** Renders `children` with the ticket, or a whole screen that says why it is not available. */
export function TicketLoader({
  ticketId,
  onClose,
  children,
}: Props): ReactElement {
  const state = useTicket(ticketId);
  if (state.status === 'ready') {
    return children(state.ticket);
  }
  return (
    <ScreenScaffold title="Ticket" banner={<SyncBanner />}>
      {state.status === 'loading' && (
        <ListSkeleton variant="ticket" rowCount={3} />
      )}
      {state.status === 'failed' && (
        <ErrorState
          title="Can’t load this ticket"
          message={describeError(state.error)}
          onRetry={state.retry}
        />
      )}
      {state.status === 'deleted' && (
        <EmptyState
          icon="ticket-confirmation-outline"
          tone="neutral"
          title="Ticket not found"
          message="It was discarded, or it belongs to another workspace."
          action={{label: 'Go back', onPress: onClose}}
        />
      )}
    </ScreenScaffold>
  );
}
