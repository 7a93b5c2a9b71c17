import {useMemo} from 'react';

import {MAX_QUERY_RESULT_COUNT} from '../config/limits';
import {countAllMatches} from '../domain/matchCount';
import type {TicketFilter} from '../domain/ticketFilter';
import type {ListedTicket} from '../domain/ticketKeys';
import type {Paging} from './queries/useClosedTickets';
import {useTicketList} from './useTicketList';

export interface QueryResults {
  /** At most `MAX_QUERY_RESULT_COUNT`. */
  tickets: ListedTicket[];
  totalCount: number;
  paging: Paging;
}

/** One server page is as large as the cap, so the results never need a second. Memoize `filter`. */
export function useQueryResults(filter: TicketFilter): QueryResults {
  const {tickets, closedMatches, paging} = useTicketList(filter, 'updated', {
    limit: MAX_QUERY_RESULT_COUNT,
    includeTotal: true,
  });
  return {
    tickets: useMemo(() => tickets.slice(0, MAX_QUERY_RESULT_COUNT), [tickets]),
    totalCount: countAllMatches(tickets, closedMatches),
    paging,
  };
}
