import type {ReactElement} from 'react';

import type {CostLine} from '../../../api/types';
import {ActionMenu} from '../../../components/sheets/ActionMenu';
import type {SheetProps} from '../../../components/sheets/BottomSheet';
import {ConfirmPrompt} from '../../../components/sheets/ConfirmPrompt';
import {useSheet} from '../../../components/sheets/useSheet';
import {useConnectivity} from '../../../hooks/useConnectivity';
import {useDirectAction} from '../../../hooks/useDirectAction';
import {useMemberName} from '../../../hooks/useMemberName';
import {useRecordSyncState} from '../../../hooks/useSyncStatus';
import {useTicketActions} from '../../../hooks/useTicketActions';
import {formatDateTime} from '../../../utils/dates';
import {formatMoney} from '../../../utils/money';

interface Props extends SheetProps {
  cost: CostLine;
}

export function CostMenu({cost, ...sheetProps}: Props): ReactElement {
  const {deleteCost} = useTicketActions(cost.ticketId);
  const {isOnline} = useConnectivity();
  const isUnsent = useRecordSyncState(cost.id) !== 'synced';
  const authorName = useMemberName(cost.createdBy);
  const {runAction} = useDirectAction();
  const prompt = useSheet();
  const canDelete = isOnline || isUnsent;
  const amountText = formatMoney(cost.amount, cost.currency);

  return (
    <>
      <ActionMenu
        {...sheetProps}
        title={cost.description}
        subtitle={`${amountText} · ${authorName} · ${formatDateTime(cost.createdAt)}`}
        items={[
          {
            icon: 'trash-can-outline',
            label: 'Delete cost',
            description: canDelete ? undefined : 'Deleting needs a connection.',
            disabled: !canDelete,
            isDestructive: true,
            onPress: prompt.open,
          },
        ]}
      />
      <ConfirmPrompt
        {...prompt.props}
        icon="trash-can-outline"
        title="Delete this cost?"
        message={`“${cost.description}” (${amountText}) will be taken off the total.`}
        confirmLabel="Delete"
        onConfirm={() =>
          void runAction(() => deleteCost(cost.id), 'Cost deleted')
        }
      />
    </>
  );
}
