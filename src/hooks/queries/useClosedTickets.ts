import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {listTickets} from '../../api/tickets';
import type {ClosedMatches} from '../../domain/matchCount';
import {toTicketListParams} from '../../domain/ticketFilter';
import type {TicketFilter, TicketListParams} from '../../domain/ticketFilter';
import {useConnectivity} from '../useConnectivity';
import {useDebouncedValue} from '../useDebouncedValue';
import {useWorkspaceRuntime} from '../useRuntime';

const SEARCH_DEBOUNCE_MS = 250;

/** `partial` means that the server has a further page. */
export type PagingStatus =
  'complete' | 'partial' | 'loading' | 'offline' | 'failed';

export interface Paging {
  status: PagingStatus;
  /** Fetches the next page, or repeats the request that failed. */
  loadMore: () => void;
}

export type PageParams = Pick<TicketListParams, 'limit' | 'includeTotal'>;

export interface ClosedTickets {
  /** While `paging.status` is `loading`, these can be the matches of the previous filter. */
  closedMatches: ClosedMatches;
  paging: Paging;
}

/** Pages through the closed tickets that match `filter` on the server. */
export function useClosedTickets(
  filter: TicketFilter,
  pageParams?: PageParams,
): ClosedTickets {
  const {client, records, workspaceId} = useWorkspaceRuntime();
  const {isOnline} = useConnectivity();
  const text = useDebouncedValue(filter.text, SEARCH_DEBOUNCE_MS);
  const params = {
    ...toTicketListParams({...filter, text, statuses: ['closed']}),
    ...pageParams,
  };
  const includesClosed =
    filter.statuses.length === 0 || filter.statuses.includes('closed');

  const query = useInfiniteQuery({
    queryKey: ['closedTickets', workspaceId, params],
    queryFn: ({pageParam, signal}) =>
      listTickets(client, {...params, cursor: pageParam}, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: includesClosed && isOnline,
  });
  const tickets = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  const isCurrent =
    query.isSuccess && !query.isPlaceholderData && text === filter.text;
  const totalCount =
    includesClosed && isCurrent ? query.data.pages[0]?.totalCount : undefined;

  function getStatus(): PagingStatus {
    if (!includesClosed || (isCurrent && !query.hasNextPage)) {
      return 'complete';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (query.isFetching || text !== filter.text) {
      return 'loading';
    }
    return query.isError ? 'failed' : 'partial';
  }

  // The first pages repeat cached tickets, so one page may add no row to the list.
  async function fetchUncachedPage(): Promise<void> {
    const {data, hasNextPage, isSuccess} = await query.fetchNextPage({
      cancelRefetch: false,
    });
    const isPageCached = data?.pages
      .at(-1)
      ?.items.every(({id}) => records.getListedRecord('tickets', id));
    if (isSuccess && hasNextPage && isPageCached) {
      await fetchUncachedPage();
    }
  }

  function loadMore(): void {
    void (query.hasNextPage ? fetchUncachedPage() : query.refetch());
  }

  return {
    closedMatches: {tickets, totalCount},
    paging: {status: getStatus(), loadMore},
  };
}
