import type {ReactElement} from 'react';

import {CardList} from '../../../components/layout/CardList';
import {ScreenScaffold} from '../../../components/layout/ScreenScaffold';
import {EMPTY_TICKET_FILTER, isFilterEmpty} from '../../../domain/ticketFilter';
import {useRefresh, useSyncStatus} from '../../../hooks/useSyncStatus';
import {useTicketList} from '../../../hooks/useTicketList';
import {useTicketListView} from '../../../hooks/useTicketListView';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {SyncBanner} from '../../syncStatus/SyncBanner';
import {OlderTicketsStatus} from '../OlderTicketsStatus';
import {TicketRow} from '../TicketRow';
import {QuickFilters} from './QuickFilters';
import {StatusFilter} from './StatusFilter';
import {TicketListHeader} from './TicketListHeader';
import {TicketListPlaceholder} from './TicketListPlaceholder';

interface Props {
  selectedTicketId: string | undefined;
  onOpen: (ticketId: string) => void;
}

export function TicketListPane({
  selectedTicketId,
  onOpen,
}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const refresh = useRefresh();
  const {hasLoaded, pullError} = useSyncStatus();
  const {view, updateView} = useTicketListView();
  // Do not defer `view`: FlashList changes its state during a render, so an interrupted one crashes it.
  const {tickets, statusCounts, paging} = useTicketList(view, view.sortOrder);
  const isWorkspaceEmpty =
    hasLoaded && tickets.length === 0 && isFilterEmpty(view);
  const isLoading = !hasLoaded && pullError === null;
  const createTicket = (): void => navigation.navigate('TicketEditor');

  const filterControls = (
    <>
      <StatusFilter
        view={view}
        updateView={updateView}
        counts={hasLoaded ? statusCounts : undefined}
      />
      <QuickFilters view={view} updateView={updateView} />
    </>
  );

  return (
    <ScreenScaffold
      layout="fill"
      header={
        <TicketListHeader
          view={view}
          updateView={updateView}
          isSearchable={!isWorkspaceEmpty}
        />
      }
      banner={<SyncBanner />}
      fab={
        isWorkspaceEmpty || isLoading
          ? undefined
          : {label: 'New ticket', onPress: createTicket}
      }>
      <CardList
        data={tickets}
        keyExtractor={ticket => ticket.id}
        renderItem={({item}) => (
          <TicketRow
            ticket={item}
            isSelected={item.id === selectedTicketId}
            onOpen={onOpen}
          />
        )}
        refresh={refresh}
        scrollResetKey={view}
        onEndReached={paging.status === 'partial' ? paging.loadMore : undefined}
        ListHeaderComponent={isWorkspaceEmpty ? null : filterControls}
        ListEmptyComponent={
          <TicketListPlaceholder
            isWorkspaceEmpty={isWorkspaceEmpty}
            paging={paging}
            onCreate={createTicket}
            onClearFilters={() => updateView(EMPTY_TICKET_FILTER)}
          />
        }
        ListFooterComponent={
          tickets.length > 0 ? <OlderTicketsStatus {...paging} /> : null
        }
      />
    </ScreenScaffold>
  );
}
