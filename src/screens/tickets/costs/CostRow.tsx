import type {ReactElement} from 'react';

import type {CostLine} from '../../../api/types';
import {ListRow} from '../../../components/content/ListRow';
import {Typography} from '../../../components/content/Typography';
import {formatAmount, formatMoney, formatQuantity} from '../../../utils/money';
import {SyncMark} from '../../syncStatus/SyncMark';

interface Props {
  cost: CostLine;
  ticketCurrency: string | null;
  onPress?: () => void;
}

export function CostRow({cost, ticketCurrency, onPress}: Props): ReactElement {
  // An unsent line can have another currency than a line that someone else added first.
  const amountText =
    cost.currency === ticketCurrency
      ? formatAmount(cost.amount)
      : formatMoney(cost.amount, cost.currency);
  return (
    <ListRow
      title={cost.description}
      subtitle={`${formatQuantity(cost.quantity)} × ${formatAmount(cost.unitPrice)}`}
      trailing={<Typography variant="bodyBold">{amountText}</Typography>}
      onPress={onPress}>
      <SyncMark recordId={cost.id} />
    </ListRow>
  );
}
