import type {ReactElement} from 'react';

import {ActionMenu} from '../../../components/sheets/ActionMenu';
import type {MenuItem} from '../../../components/sheets/ActionMenu';
import type {SheetProps} from '../../../components/sheets/BottomSheet';
import type {LocalTicket} from '../../../domain/records';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {formatTicketHeading} from '../ticketText';
import {useTicketCommands} from './useTicketCommands';

interface Props extends SheetProps {
  ticket: LocalTicket;
  onAddAttachment: () => void;
  onAddCost: () => void;
  onCloseTicket: () => void;
}

export function TicketMenu({
  ticket,
  onAddAttachment,
  onAddCost,
  onCloseTicket,
  ...sheetProps
}: Props): ReactElement {
  const {editTicket, assignToMe} = useTicketCommands(ticket.id);
  const isMine = useCurrentUser().id === ticket.assigneeId;
  const assignItem: MenuItem = {
    icon: 'account-arrow-left-outline',
    label: 'Assign to me',
    onPress: assignToMe,
  };
  return (
    <ActionMenu
      {...sheetProps}
      title={formatTicketHeading('Ticket', ticket)}
      items={[
        {icon: 'pencil-outline', label: 'Edit', onPress: editTicket},
        ...(isMine ? [] : [assignItem]),
        {icon: 'paperclip', label: 'Add attachment', onPress: onAddAttachment},
        {icon: 'cash-multiple', label: 'Add cost', onPress: onAddCost},
        {icon: 'check', label: 'Close ticket', onPress: onCloseTicket},
      ]}
    />
  );
}
