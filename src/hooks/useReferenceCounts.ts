import {useMemo} from 'react';

import {countReferences} from '../domain/referenceCounts';
import {useRecords} from './useRecords';

type AssetReference = 'siteId' | 'contractId' | 'typeCategoryId';

/** Returns a function that gives the number of assets whose `field` is an ID. */
export function useAssetCounter(field: AssetReference): (id: string) => number {
  const assets = useRecords('assets');
  return useMemo(() => {
    const counts = countReferences(assets, field);
    return id => counts.get(id) ?? 0;
  }, [assets, field]);
}

/** Whether a cached asset, ticket or template refers to the site, contract or category. Saved queries do not count. */
export function useIsReferenced(id: string): boolean {
  const assets = useRecords('assets');
  const tickets = useRecords('tickets');
  const templates = useRecords('templates');
  return useMemo(
    () =>
      assets.some(asset =>
        [asset.siteId, asset.contractId, asset.typeCategoryId].includes(id),
      ) ||
      tickets.some(ticket => [ticket.siteId, ticket.categoryId].includes(id)) ||
      templates.some(template => template.categoryId === id),
    [assets, tickets, templates, id],
  );
}
