import type {ReactElement} from 'react';

import type {TicketStatus} from '../../api/types';
import {ChipRow} from '../../components/controls/ChipRow';
import {ChoiceChip} from '../../components/controls/ChoiceChip';
import {toggleValue} from '../../components/controls/toggleValue';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {useFormField} from '../../components/forms/useFormField';
import {TICKET_STATUS_LABELS, TICKET_STATUSES} from '../../domain/ticketStatus';

export function StatusesField(): ReactElement {
  const {value, onChange} = useFormField<TicketStatus[]>('statuses');
  return (
    <FieldFrame label="Status">
      <ChipRow>
        {TICKET_STATUSES.map(status => (
          <ChoiceChip
            key={status}
            label={TICKET_STATUS_LABELS[status]}
            isSelected={value.includes(status)}
            onPress={() => onChange(toggleValue(value, status))}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
