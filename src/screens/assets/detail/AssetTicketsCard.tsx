import type {ReactElement} from 'react';

import {Card} from '../../../components/content/Card';
import {Typography} from '../../../components/content/Typography';
import {useUnclosedAssetTickets} from '../../../hooks/useAssets';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {CompactTicketRow} from '../../tickets/CompactTicketRow';

export function AssetTicketsCard({assetId}: {assetId: string}): ReactElement {
  const navigation = useWorkspaceNavigation();
  const tickets = useUnclosedAssetTickets(assetId);
  return (
    <Card
      title="Open tickets"
      action={{
        label: 'New ticket',
        accessibleLabel: 'New ticket for this asset',
        onPress: () => navigation.navigate('TicketEditor', {assetId}),
      }}>
      {tickets.map(ticket => (
        <CompactTicketRow
          key={ticket.id}
          ticket={ticket}
          onPress={() =>
            navigation.navigate('TicketDetail', {ticketId: ticket.id})
          }
        />
      ))}
      {tickets.length === 0 && (
        <Typography variant="secondary" color="onSurfaceVariant">
          Nothing is open for this asset.
        </Typography>
      )}
    </Card>
  );
}
