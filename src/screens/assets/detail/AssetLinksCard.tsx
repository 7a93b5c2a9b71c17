import type {ReactElement} from 'react';

import type {Asset} from '../../../api/types';
import {RowGroup} from '../../../components/content/RowGroup';
import {useRecord} from '../../../hooks/useRecords';
import {ContractRow} from '../../masterData/contracts/ContractRow';
import {SiteRow} from '../../masterData/sites/SiteRow';

export function AssetLinksCard({asset}: {asset: Asset}): ReactElement | null {
  const site = useRecord('sites', asset.siteId);
  const contract = useRecord('contracts', asset.contractId);
  if (!site && !contract) {
    return null;
  }
  return (
    <RowGroup>
      {site && <SiteRow site={site} />}
      {contract && <ContractRow contract={contract} />}
    </RowGroup>
  );
}
