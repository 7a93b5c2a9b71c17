import {useCallback} from 'react';
import type {ReactElement} from 'react';

import {CardList} from '../../components/layout/CardList';
import {EmptyState} from '../../components/states/EmptyState';
import {ListSkeleton} from '../../components/states/ListSkeleton';
import type {TicketFilter} from '../../domain/ticketFilter';
import {useQueryResults} from '../../hooks/useQueryResults';
import {useRefresh} from '../../hooks/useSyncStatus';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {CachedContent} from '../records/CachedContent';
import {TicketRow} from '../tickets/TicketRow';
import {ResultSummary} from './ResultSummary';

interface Props {
  filter: TicketFilter;
  onEditFilters: () => void;
}

export function ResultList({filter, onEditFilters}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const refresh = useRefresh();
  const results = useQueryResults(filter);
  const openTicket = useCallback(
    (ticketId: string) => navigation.navigate('TicketDetail', {ticketId}),
    [navigation],
  );

  const skeleton = <ListSkeleton variant="ticket" />;
  const emptyState = (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No matching tickets"
      message="No ticket meets all of these filters."
      action={{label: 'Change filters', onPress: onEditFilters}}
    />
  );

  return (
    <CardList
      data={results.tickets}
      keyExtractor={ticket => ticket.id}
      renderItem={({item}) => <TicketRow ticket={item} onOpen={openTicket} />}
      refresh={refresh}
      scrollResetKey={filter}
      ListHeaderComponent={<ResultSummary filter={filter} results={results} />}
      ListEmptyComponent={
        <CachedContent
          skeleton={skeleton}
          empty={results.paging.status === 'loading' ? skeleton : emptyState}
        />
      }
    />
  );
}
