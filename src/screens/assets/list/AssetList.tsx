import type {ReactElement} from 'react';

import {CardList} from '../../../components/layout/CardList';
import {ScreenScaffold} from '../../../components/layout/ScreenScaffold';
import {useSheet} from '../../../components/sheets/useSheet';
import {EmptyState} from '../../../components/states/EmptyState';
import {NoResultsState} from '../../../components/states/NoResultsState';
import {
  countAssetCriteria,
  EMPTY_ASSET_FILTER,
} from '../../../domain/assetFilter';
import type {AssetFilter} from '../../../domain/assetFilter';
import {useAssetMatches} from '../../../hooks/useAssets';
import {useHasNoRecords} from '../../../hooks/useHasNoRecords';
import {useRefresh} from '../../../hooks/useSyncStatus';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {CachedContent} from '../../records/CachedContent';
import {SyncBanner} from '../../syncStatus/SyncBanner';
import {WorkspaceHeader} from '../../workspaces/WorkspaceHeader';
import {AssetFilterSheet} from './AssetFilterSheet';
import {AssetFilterSummary} from './AssetFilterSummary';
import {AssetRow} from './AssetRow';

interface Props {
  filter: AssetFilter;
  onFilterChange: (filter: AssetFilter) => void;
  selectedId: string | undefined;
  onOpen: (assetId: string) => void;
}

export function AssetList({
  filter,
  onFilterChange,
  selectedId,
  onOpen,
}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const refresh = useRefresh();
  const filterSheet = useSheet();
  const {matches, totalCount} = useAssetMatches(filter);
  const hasAssets = totalCount > 0;
  const isSearchable = !useHasNoRecords('assets');
  const createAsset = (): void => navigation.navigate('AssetEditor');

  const search = {
    value: filter.text,
    onChangeText: (text: string) => onFilterChange({...filter, text}),
    placeholder: 'Name, inventory no. or serial',
  };
  const emptyState = hasAssets ? (
    <NoResultsState
      title="No matching assets"
      onClearFilters={() => onFilterChange(EMPTY_ASSET_FILTER)}
    />
  ) : (
    <EmptyState
      icon="laptop"
      title="No assets yet"
      message="Register your first device, or bring in the inventory you already have."
      action={{icon: 'plus', label: 'Create first asset', onPress: createAsset}}
      link={{
        label: 'Import a CSV file',
        onPress: () => navigation.navigate('ImportExport'),
      }}
    />
  );

  return (
    <ScreenScaffold
      layout="fill"
      header={
        <WorkspaceHeader
          title="Assets"
          search={isSearchable ? search : undefined}
          filter={{
            activeCount: countAssetCriteria(filter),
            onPress: filterSheet.open,
          }}
        />
      }
      banner={<SyncBanner />}
      fab={hasAssets ? {label: 'New asset', onPress: createAsset} : undefined}>
      <CardList
        data={matches}
        keyExtractor={asset => asset.id}
        renderItem={({item}) => (
          <AssetRow
            asset={item}
            isSelected={item.id === selectedId}
            onOpen={onOpen}
          />
        )}
        refresh={refresh}
        scrollResetKey={filter}
        ListHeaderComponent={
          hasAssets ? (
            <AssetFilterSummary
              filter={filter}
              matchCount={matches.length}
              onChange={onFilterChange}
            />
          ) : null
        }
        ListEmptyComponent={<CachedContent empty={emptyState} />}
      />
      <AssetFilterSheet
        {...filterSheet.props}
        value={filter}
        onApply={onFilterChange}
      />
    </ScreenScaffold>
  );
}
