import {useState} from 'react';
import type {ReactElement} from 'react';

import type {SavedQuery} from '../../api/types';
import type {Action} from '../../components/controls/Action';
import {CardList} from '../../components/layout/CardList';
import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {useSheet} from '../../components/sheets/useSheet';
import {EmptyState} from '../../components/states/EmptyState';
import {sortByName} from '../../domain/nameSort';
import {useRecords} from '../../hooks/useRecords';
import {useRefresh} from '../../hooks/useSyncStatus';
import type {HomeTabProps} from '../../navigation/routes';
import {CachedContent} from '../records/CachedContent';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {WorkspaceHeader} from '../workspaces/WorkspaceHeader';
import {QueryCard} from './QueryCard';
import {QueryMenu} from './QueryMenu';

export function QueryListScreen({
  navigation,
}: HomeTabProps<'Queries'>): ReactElement {
  const queries = sortByName(useRecords('queries'));
  const refresh = useRefresh();
  const menu = useSheet();
  const [menuQuery, setMenuQuery] = useState<SavedQuery>();
  const createAction: Action = {
    icon: 'plus',
    label: 'New query',
    onPress: () => navigation.navigate('QueryEditor'),
  };

  function openMenu(query: SavedQuery): void {
    setMenuQuery(query);
    menu.open();
  }

  const emptyState = (
    <EmptyState
      icon="text-box-search-outline"
      title="No saved queries"
      message="A query is a set of ticket filters that you can run again with one tap. Only you see your queries."
      action={createAction}
    />
  );

  return (
    <ScreenScaffold
      layout="fill"
      header={<WorkspaceHeader title="Queries" />}
      banner={<SyncBanner />}
      fab={queries.length > 0 ? createAction : undefined}>
      <CardList
        data={queries}
        keyExtractor={query => query.id}
        renderItem={({item}) => (
          <QueryCard query={item} onOpenMenu={() => openMenu(item)} />
        )}
        refresh={refresh}
        ListEmptyComponent={<CachedContent empty={emptyState} />}
      />
      {menuQuery && <QueryMenu {...menu.props} query={menuQuery} />}
    </ScreenScaffold>
  );
}
