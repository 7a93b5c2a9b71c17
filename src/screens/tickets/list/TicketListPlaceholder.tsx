import type {ReactElement} from 'react';

import {AsyncContent} from '../../../components/states/AsyncContent';
import {EmptyState} from '../../../components/states/EmptyState';
import {ListSkeleton} from '../../../components/states/ListSkeleton';
import {NoResultsState} from '../../../components/states/NoResultsState';
import {useRefresh, useSyncStatus} from '../../../hooks/useSyncStatus';
import {describeError} from '../../../utils/errorText';

interface Props {
  isWorkspaceEmpty: boolean;
  isSearchingServer: boolean;
  onCreate: () => void;
  onClearFilters: () => void;
}

/** What the ticket list shows while it has no rows. */
export function TicketListPlaceholder({
  isWorkspaceEmpty,
  isSearchingServer,
  onCreate,
  onClearFilters,
}: Props): ReactElement {
  const {hasLoaded, pullError} = useSyncStatus();
  const {isRefreshing, onRefresh} = useRefresh();
  const hasFailed = !hasLoaded && !isRefreshing && pullError !== null;
  return (
    <AsyncContent
      hasContent={false}
      isLoading={!hasLoaded || isSearchingServer}
      errorMessage={hasFailed ? describeError(pullError) : null}
      onRetry={onRefresh}
      skeleton={<ListSkeleton variant="ticket" />}
      empty={
        isWorkspaceEmpty ? (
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
        )
      }
    />
  );
}
