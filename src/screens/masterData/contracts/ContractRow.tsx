import type {ReactElement, ReactNode} from 'react';

import type {Contract} from '../../../api/types';
import {IconCircle} from '../../../components/content/IconCircle';
import {ListRow} from '../../../components/content/ListRow';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {joinDetails} from '../../../utils/joinDetails';
import {formatMoney} from '../../../utils/money';
import {ContractTermPill} from './ContractTermPill';

interface Props {
  contract: Contract;
  /** Replaces the chevron. */
  action?: ReactNode;
}

export function ContractRow({contract, action}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const {id, title, vendor, contractNo, monthlyCost, currency} = contract;
  return (
    <ListRow
      leading={<IconCircle icon="file-sign" />}
      title={title}
      maxLineCount={2}
      badge={<ContractTermPill contract={contract} />}
      subtitle={joinDetails([
        vendor,
        contractNo,
        monthlyCost && `${formatMoney(monthlyCost, currency)} a month`,
      ])}
      hasChevron={!action}
      action={action}
      onPress={() => navigation.navigate('ContractEditor', {contractId: id})}
    />
  );
}
