import {useMemo} from 'react';

import type {TicketStatus} from '../api/types';
import {
  countTicketsByStatus,
  EMPTY_TICKET_FILTER,
  filterTickets,
} from '../domain/ticketFilter';
import type {TicketFilter} from '../domain/ticketFilter';
import type {ListedTicket} from '../domain/ticketKeys';
import {sortTickets} from '../domain/ticketSort';
import type {TicketSortOrder} from '../domain/ticketSort';
import {useClosedTickets} from './queries/useClosedTickets';
import type {ClosedTickets, PageParams} from './queries/useClosedTickets';
import {useRecords} from './useRecords';
import {useWorkspaceRuntime} from './useRuntime';
import {useSyncStatus} from './useSyncStatus';

interface TicketList extends ClosedTickets {
  tickets: ListedTicket[];
  /** The loaded tickets that meet every criterion but the status. */
  statusCounts: Record<TicketStatus, number>;
}

/** Returns the cached matches merged with the server's closed ones. Memoize `filter`. */
export function useTicketList(
  filter: TicketFilter,
  sortOrder: TicketSortOrder,
  pageParams?: PageParams,
): TicketList {
  const {records} = useWorkspaceRuntime();
  const {hasLoaded} = useSyncStatus();
  const cachedTickets = useRecords('tickets');
  const {closedMatches, paging} = useClosedTickets(filter, pageParams);
  const closedTickets = closedMatches.tickets;

  // Sorting comes first, so that a search keystroke only filters.
  const sortedTickets = useMemo(() => {
    // Before the first pull, closed tickets alone would look like the whole list.
    const olderTickets = closedTickets.filter(
      ({id}) => hasLoaded && !records.getListedRecord('tickets', id),
    );
    return sortTickets(cachedTickets.concat(olderTickets), sortOrder);
  }, [cachedTickets, closedTickets, hasLoaded, records, sortOrder]);

  const matches = useMemo(() => {
    const {statuses} = filter;
    const tickets = filterTickets(sortedTickets, {...filter, statuses: []});
    return {
      tickets: filterTickets(tickets, {...EMPTY_TICKET_FILTER, statuses}),
      statusCounts: countTicketsByStatus(tickets),
    };
  }, [sortedTickets, filter]);

  return {...matches, closedMatches, paging};
}
