import {useMemo, useState} from 'react';

import type {Asset} from '../api/types';
import {filterAssets} from '../domain/assetFilter';
import type {AssetFilter} from '../domain/assetFilter';
import {createNameSort} from '../domain/nameSort';
import type {ListedTicket} from '../domain/ticketKeys';
import {sortTickets} from '../domain/ticketSort';
import {useRecords} from './useRecords';
import {useWorkspaceRuntime} from './useRuntime';

interface AssetMatches {
  /** Sorted by name. */
  matches: Asset[];
  /** The number of assets in the workspace, whether or not they match. */
  totalCount: number;
}

export function useAssetMatches(filter: AssetFilter): AssetMatches {
  const assets = useRecords('assets');
  const [sortAssets] = useState(createNameSort<Asset>);
  const sortedAssets = useMemo(() => sortAssets(assets), [sortAssets, assets]);
  const matches = useMemo(
    () => filterAssets(sortedAssets, filter),
    [sortedAssets, filter],
  );
  return {matches, totalCount: assets.length};
}

/** Returns a getter for event handlers. It reads one asset without parsing the collection. */
export function useAssetLookup(): (assetId: string) => Asset | undefined {
  const {records} = useWorkspaceRuntime();
  return assetId => records.getListedRecord('assets', assetId);
}

/** Returns the asset's open and in-progress tickets, newest update first. */
export function useUnclosedAssetTickets(assetId: string): ListedTicket[] {
  const tickets = useRecords('tickets');
  return useMemo(
    () =>
      sortTickets(
        tickets.filter(
          ticket => ticket.assetId === assetId && ticket.status !== 'closed',
        ),
      ),
    [tickets, assetId],
  );
}
