import type {ReactElement} from 'react';

import {ActionButton} from '../../../components/controls/ActionButton';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import type {LocalTicket} from '../../../domain/records';
import {useTicketCommands} from './useTicketCommands';

interface Props {
  ticket: LocalTicket;
  onCloseTicket: () => void;
}

export function StatusButtons({ticket, onCloseTicket}: Props): ReactElement {
  const {editTicket, startTicket} = useTicketCommands(ticket.id);
  if (ticket.status === 'open') {
    return (
      <ButtonRow>
        <ActionButton variant="tonal" label="Edit" onPress={editTicket} />
        <ActionButton
          variant="tonal"
          label="Close"
          accessibleLabel="Close ticket"
          onPress={onCloseTicket}
        />
        <ActionButton icon="play" label="Start" onPress={startTicket} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <ActionButton
        variant="tonal"
        icon="pencil-outline"
        label="Edit"
        onPress={editTicket}
      />
      <ActionButton icon="check" label="Close ticket" onPress={onCloseTicket} />
    </ButtonRow>
  );
}
