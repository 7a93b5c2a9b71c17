import {useCallback, useState} from 'react';
import type {ReactElement} from 'react';

import {useIsTwoPane} from '../../components/layout/panes';
import {TwoPaneLayout} from '../../components/layout/TwoPaneLayout';
import {EmptyState} from '../../components/states/EmptyState';
import {EMPTY_ASSET_FILTER} from '../../domain/assetFilter';
import type {AssetFilter} from '../../domain/assetFilter';
import {useHasNoRecords} from '../../hooks/useHasNoRecords';
import type {HomeTabProps} from '../../navigation/routes';
import {useSinglePaneDetail} from '../../navigation/useSinglePaneDetail';
import {AssetDetail} from './detail/AssetDetail';
import {AssetList} from './list/AssetList';

export function AssetListScreen({
  navigation,
  route: {params},
}: HomeTabProps<'Assets'>): ReactElement {
  const isTwoPane = useIsTwoPane();
  const isListEmpty = useHasNoRecords('assets');
  const [selectedId, setSelectedId] = useState<string>();
  const [filter, setFilter] = useState<AssetFilter>(EMPTY_ASSET_FILTER);
  const [appliedParams, setAppliedParams] = useState<typeof params>();

  // A site, a contract or a new asset opens this mounted tab with new params, which replace the filter.
  if (params && params !== appliedParams) {
    const {assetId, ...filterParams} = params;
    setAppliedParams(params);
    setFilter({...EMPTY_ASSET_FILTER, ...filterParams});
    setSelectedId(assetId);
  }

  const pushDetail = useCallback(
    (assetId: string) => navigation.navigate('AssetDetail', {assetId}),
    [navigation],
  );
  useSinglePaneDetail(selectedId, pushDetail);

  return (
    <TwoPaneLayout
      list={
        <AssetList
          filter={filter}
          onFilterChange={setFilter}
          selectedId={isTwoPane ? selectedId : undefined}
          onOpen={isTwoPane ? setSelectedId : pushDetail}
        />
      }
      isListEmpty={isListEmpty}
      detail={
        selectedId && (
          <AssetDetail
            key={selectedId}
            assetId={selectedId}
            onClose={() => setSelectedId(undefined)}
          />
        )
      }
      placeholder={
        <EmptyState
          icon="laptop"
          tone="neutral"
          title="No asset selected"
          message="Choose an asset to see its details here."
        />
      }
    />
  );
}
