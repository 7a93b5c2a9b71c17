import Big from 'big.js';

import type {CostLine} from '../api/types';

export function calculateAmount({
  quantity,
  unitPrice,
}: Pick<CostLine, 'quantity' | 'unitPrice'>): string {
  return new Big(quantity).times(unitPrice).toFixed(2, Big.roundHalfUp);
}

export function calculateTotal(
  costs: readonly Pick<CostLine, 'amount'>[],
): string {
  return costs
    .reduce((total, cost) => total.plus(cost.amount), new Big(0))
    .toFixed(2);
}
