import type {ReactElement} from 'react';

import type {Contract} from '../../../api/types';
import type {MenuItem} from '../../../components/sheets/ActionMenu';
import {
  getEarliestEndDate,
  hasContractEnded,
} from '../../../domain/contractTerm';
import {toDateOnly} from '../../../domain/dateOnly';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {formatDateOnly} from '../../../utils/dates';
import {useQuickEdit} from '../../records/useQuickEdit';
import type {RecordMenuProps} from '../MasterDataList';
import {MasterDataMenu} from '../MasterDataMenu';

export function ContractMenu(props: RecordMenuProps<Contract>): ReactElement {
  const contract = props.record;
  const navigation = useWorkspaceNavigation();
  const editContract = useQuickEdit('contracts', contract);
  const endDate = getEarliestEndDate(contract, toDateOnly(new Date()));

  const endItem: MenuItem = {
    icon: 'calendar-remove-outline',
    label: 'End contract',
    description: `Sets the end date to ${formatDateOnly(endDate)}`,
    onPress: () => editContract({endDate}, `${contract.title} ended`),
  };

  return (
    <MasterDataMenu
      {...props}
      resource="contracts"
      onEdit={() =>
        navigation.navigate('ContractEditor', {contractId: contract.id})
      }
      archiveItem={hasContractEnded(contract, endDate) ? undefined : endItem}
    />
  );
}
