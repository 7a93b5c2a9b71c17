import type {ReactElement} from 'react';

import {EmptyState} from '../../../components/states/EmptyState';
import {ListSkeleton} from '../../../components/states/ListSkeleton';
import {NoResultsState} from '../../../components/states/NoResultsState';
import type {Paging} from '../../../hooks/queries/useClosedTickets';
import {CachedContent} from '../../records/CachedContent';
import {OlderTicketsStatus} from '../OlderTicketsStatus';

interface Props {
  isWorkspaceEmpty: boolean;
  paging: Paging;
  onCreate: () => void;
  onClearFilters: () => void;
}

/** What the ticket list shows while it has no rows. */
export function TicketListPlaceholder({
  isWorkspaceEmpty,
  paging,
  onCreate,
  onClearFilters,
}: Props): ReactElement {
  const skeleton = <ListSkeleton variant="ticket" />;
  const emptyState = isWorkspaceEmpty ? (
    <EmptyState
      icon="ticket-confirmation-outline"
      title="No tickets yet"
      message="Tickets that you or your team create will appear here."
      action={{label: 'Create', icon: 'plus', onPress: onCreate}}
    />
  ) : (
    <NoResultsState
      title="No matching tickets"
      onClearFilters={onClearFilters}
    />
  );
  return (
    <CachedContent
      skeleton={skeleton}
      empty={
        paging.status === 'loading' ? (
          skeleton
        ) : (
          <>
            <OlderTicketsStatus {...paging} />
            {emptyState}
          </>
        )
      }
    />
  );
}
