import type {ReactElement} from 'react';

import type {TicketStatus} from '../../api/types';
import {Pill} from '../../components/content/Pill';
import type {Tone} from '../../config/colors';
import {TICKET_STATUS_LABELS} from '../../domain/ticketStatus';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'primary',
  in_progress: 'warning',
  closed: 'success',
};

export function TicketStatusPill({
  status,
}: {
  status: TicketStatus;
}): ReactElement {
  return (
    <Pill label={TICKET_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
  );
}
