import type {ReactElement} from 'react';

import {RowGroup} from '../../../components/content/RowGroup';
import type {SheetController} from '../../../components/sheets/useSheet';
import type {ListedTicket} from '../../../domain/ticketKeys';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {InUsePrompt} from '../../records/InUsePrompt';
import {CompactTicketRow} from '../../tickets/CompactTicketRow';

interface Props {
  sheet: SheetController;
  tickets: readonly ListedTicket[];
  /** Undefined if the asset is already retired. */
  onRetire: (() => void) | undefined;
}

export function DeleteBlockedPrompt({
  sheet,
  tickets,
  onRetire,
}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const remedy = `Close the open ${tickets.length === 1 ? 'ticket' : 'tickets'} first`;
  return (
    <InUsePrompt
      sheet={sheet}
      title="This asset can’t be deleted yet"
      message={
        onRetire
          ? `${remedy}, or retire the asset and keep its history.`
          : `${remedy}.`
      }
      alternative={onRetire && {label: 'Retire instead', onPress: onRetire}}>
      <RowGroup>
        {tickets.map(ticket => (
          <CompactTicketRow
            key={ticket.id}
            ticket={ticket}
            onPress={() =>
              sheet.closeThen(() =>
                navigation.navigate('TicketDetail', {ticketId: ticket.id}),
              )
            }
          />
        ))}
      </RowGroup>
    </InUsePrompt>
  );
}
