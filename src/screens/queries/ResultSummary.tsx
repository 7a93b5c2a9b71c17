import type {ReactElement} from 'react';

import {Card} from '../../components/content/Card';
import {Notice} from '../../components/states/Notice';
import {MAX_QUERY_RESULT_COUNT} from '../../config/limits';
import type {TicketFilter} from '../../domain/ticketFilter';
import {useConnectivity} from '../../hooks/useConnectivity';
import type {QueryResults} from '../../hooks/useQueryResults';
import {useSyncStatus} from '../../hooks/useSyncStatus';
import {formatCount} from '../../utils/plural';
import {FilterPills} from './FilterPills';

interface Props {
  filter: TicketFilter;
  results: QueryResults;
}

export function ResultSummary({
  filter,
  results: {totalCount, paging},
}: Props): ReactElement {
  const {hasLoaded} = useSyncStatus();
  const {isOnline} = useConnectivity();
  return (
    <>
      <Card
        title={hasLoaded ? formatCount(totalCount, 'ticket') : undefined}
        meta={
          paging.status === 'loading' ? 'Checking older tickets…' : undefined
        }>
        <FilterPills filter={filter} />
      </Card>
      {totalCount > MAX_QUERY_RESULT_COUNT && (
        <Notice
          tone="primary"
          icon="information-outline"
          title={`Showing the first ${MAX_QUERY_RESULT_COUNT}.`}
          message="Add a filter to see fewer."
        />
      )}
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          title="Results from this device."
          message={
            paging.status === 'offline'
              ? 'Older closed tickets need a connection.'
              : 'Recent changes may be missing.'
          }
        />
      )}
      {paging.status === 'failed' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message="Older closed tickets could not be searched, so there may be more."
          action={{label: 'Retry', onPress: paging.loadMore}}
        />
      )}
    </>
  );
}
