import type {Asset, AssetStatus} from '../api/types';
import {memoizeByIdentity} from './memoizeByIdentity';
import {foldText} from './text';

/** An asset must meet every criterion that is set. */
export interface AssetFilter {
  text: string;
  siteId: string | null;
  contractId: string | null;
  typeCategoryId: string | null;
  statuses: AssetStatus[];
}

export const EMPTY_ASSET_FILTER: AssetFilter = {
  text: '',
  siteId: null,
  contractId: null,
  typeCategoryId: null,
  statuses: [],
};

const getSearchKey = memoizeByIdentity(({name, inventoryNo, serial}: Asset) =>
  foldText([name, inventoryNo, serial].join('\n')),
);

export function filterAssets(
  assets: readonly Asset[],
  {text, siteId, contractId, typeCategoryId, statuses}: AssetFilter,
): Asset[] {
  const term = foldText(text.trim());
  return assets.filter(
    asset =>
      (siteId === null || asset.siteId === siteId) &&
      (contractId === null || asset.contractId === contractId) &&
      (typeCategoryId === null || asset.typeCategoryId === typeCategoryId) &&
      (statuses.length === 0 || statuses.includes(asset.status)) &&
      (term === '' || getSearchKey(asset).includes(term)),
  );
}

/** Counts the criteria of the filter sheet, so the search text is excluded. */
export function countAssetCriteria({
  siteId,
  contractId,
  typeCategoryId,
  statuses,
}: AssetFilter): number {
  return [siteId, contractId, typeCategoryId, statuses.length].filter(Boolean)
    .length;
}
