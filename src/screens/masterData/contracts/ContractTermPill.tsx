import type {ReactElement} from 'react';

import type {Contract} from '../../../api/types';
import {Pill} from '../../../components/content/Pill';
import {
  getDaysUntilExpiry,
  hasContractEnded,
} from '../../../domain/contractTerm';
import {toDateOnly} from '../../../domain/dateOnly';
import {formatDateOnly} from '../../../utils/dates';
import {formatCount} from '../../../utils/plural';

export function ContractTermPill({
  contract,
}: {
  contract: Contract;
}): ReactElement {
  if (contract.endDate === null) {
    return <Pill tone="primary" label="No end date" />;
  }
  const today = toDateOnly(new Date());
  const endText = formatDateOnly(contract.endDate);
  if (hasContractEnded(contract, today)) {
    return <Pill tone="neutral" label={`Ended ${endText}`} />;
  }
  const dayCount = getDaysUntilExpiry(contract, today);
  return dayCount === null ? (
    <Pill tone="primary" label={`Ends ${endText}`} />
  ) : (
    <Pill tone="warning" label={`Ends in ${formatCount(dayCount, 'day')}`} />
  );
}
