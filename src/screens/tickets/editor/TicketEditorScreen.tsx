import type {ReactElement} from 'react';

import {useIsTwoPane} from '../../../components/layout/panes';
import {useSnackbar} from '../../../components/states/useSnackbar';
import {useRecord} from '../../../hooks/useRecords';
import type {WorkspaceScreenProps} from '../../../navigation/routes';
import {useEditorExit} from '../../records/useEditorExit';
import {TicketLoader} from '../TicketLoader';
import {TicketEditor} from './TicketEditor';

export function TicketEditorScreen({
  navigation,
  route,
}: WorkspaceScreenProps<'TicketEditor'>): ReactElement {
  const {ticketId, assetId} = route.params ?? {};
  const asset = useRecord('assets', assetId);
  const isTwoPane = useIsTwoPane();
  const showSnackbar = useSnackbar();
  const returnToTicket = useEditorExit('Ticket saved');

  function openNewTicket(newTicketId: string): void {
    const params = {ticketId: newTicketId};
    showSnackbar('Ticket created');
    if (isTwoPane && !asset) {
      navigation.popTo('Home', {screen: 'Tickets', params});
    } else {
      navigation.replace('TicketDetail', params);
    }
  }

  if (ticketId === undefined) {
    return (
      <TicketEditor
        presetValues={asset && {assetId: asset.id, siteId: asset.siteId}}
        onSaved={openNewTicket}
      />
    );
  }
  return (
    <TicketLoader ticketId={ticketId} onClose={navigation.goBack}>
      {ticket => (
        <TicketEditor
          key={ticket.id}
          ticket={ticket}
          onSaved={returnToTicket}
        />
      )}
    </TicketLoader>
  );
}
