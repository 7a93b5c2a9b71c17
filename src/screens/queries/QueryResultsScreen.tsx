import type {ReactElement} from 'react';

import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {useRecord} from '../../hooks/useRecords';
import type {WorkspaceScreenProps} from '../../navigation/routes';
import {MissingRecordScreen} from '../records/MissingRecordScreen';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {ResultList} from './ResultList';

export function QueryResultsScreen({
  navigation,
  route,
}: WorkspaceScreenProps<'QueryResults'>): ReactElement {
  const query = useRecord('queries', route.params.queryId);
  const filter = query ?? route.params.filter;

  function editFilters(): void {
    if (navigation.getState().routes.at(-2)?.name === 'QueryEditor') {
      navigation.goBack();
    } else {
      navigation.navigate('QueryEditor', route.params);
    }
  }

  if (!filter) {
    return <MissingRecordScreen noun="Query" onClose={navigation.goBack} />;
  }
  return (
    <ScreenScaffold
      layout="fill"
      title={query?.name ?? 'Results'}
      actions={[
        {icon: 'tune-variant', label: 'Edit filters', onPress: editFilters},
      ]}
      banner={<SyncBanner />}>
      <ResultList filter={filter} onEditFilters={editFilters} />
    </ScreenScaffold>
  );
}
