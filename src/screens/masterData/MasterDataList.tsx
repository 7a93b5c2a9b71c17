import {useMemo, useState} from 'react';
import type {ComponentType, ReactElement} from 'react';

import type {IconName} from '../../components/content/Icon';
import {IconAction} from '../../components/controls/IconAction';
import {SearchField} from '../../components/controls/SearchField';
import {CardList} from '../../components/layout/CardList';
import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import type {SheetProps} from '../../components/sheets/BottomSheet';
import {useSheet} from '../../components/sheets/useSheet';
import {EmptyState} from '../../components/states/EmptyState';
import {NoResultsState} from '../../components/states/NoResultsState';
import {searchMasterData} from '../../domain/masterDataSearch';
import type {MasterRecord} from '../../domain/masterDataSearch';
import {getRecordName} from '../../domain/records';
import {useRefresh} from '../../hooks/useSyncStatus';
import {CachedContent} from '../records/CachedContent';
import {SyncBanner} from '../syncStatus/SyncBanner';

const MIN_SEARCHABLE_RECORD_COUNT = 10;

export interface RecordMenuProps<Item> extends SheetProps {
  record: Item;
}

interface Props<Item> {
  title: string;
  records: readonly Item[];
  create: {label: string; onPress: () => void};
  empty: {icon: IconName; title: string; message: string};
  listHeader?: ReactElement;
  renderCard: (record: Item, menuButton: ReactElement) => ReactElement;
  Menu: ComponentType<RecordMenuProps<Item>>;
}

export function MasterDataList<Item extends MasterRecord>({
  title,
  records,
  create,
  empty,
  listHeader,
  renderCard,
  Menu,
}: Props<Item>): ReactElement {
  const refresh = useRefresh();
  const menu = useSheet();
  // The menu lives outside the recycled rows, and outlasts a record that it deletes.
  const [menuRecord, setMenuRecord] = useState<Item>();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(
    () => searchMasterData(records, searchText),
    [records, searchText],
  );
  const isSearchable =
    records.length >= MIN_SEARCHABLE_RECORD_COUNT || searchText !== '';

  function renderMenuButton(record: Item): ReactElement {
    function openMenu(): void {
      setMenuRecord(record);
      menu.open();
    }
    return (
      <IconAction
        isCompact
        icon="dots-vertical"
        label={`Actions for ${getRecordName(record)}`}
        onPress={openMenu}
      />
    );
  }

  const emptyState =
    records.length > 0 ? (
      <NoResultsState
        title={`No matching ${title.toLowerCase()}`}
        onClearFilters={() => setSearchText('')}
      />
    ) : (
      <EmptyState {...empty} action={{...create, icon: 'plus'}} />
    );

  return (
    <ScreenScaffold
      title={title}
      layout="fill"
      headerContent={
        isSearchable && (
          <SearchField
            tone="header"
            value={searchText}
            onChangeText={setSearchText}
            placeholder={`Search ${title.toLowerCase()}`}
          />
        )
      }
      banner={<SyncBanner />}
      fab={records.length > 0 ? create : undefined}>
      <CardList
        data={matches}
        keyExtractor={record => record.id}
        renderItem={({item}) => renderCard(item, renderMenuButton(item))}
        refresh={refresh}
        scrollResetKey={searchText}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<CachedContent empty={emptyState} />}
      />
      {menuRecord && <Menu {...menu.props} record={menuRecord} />}
    </ScreenScaffold>
  );
}
