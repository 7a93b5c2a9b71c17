import type {ReactElement} from 'react';

import {DetailField} from '../../../components/content/DetailField';
import {DetailGrid} from '../../../components/content/DetailGrid';
import type {LocalTicket} from '../../../domain/records';
import {useRecord} from '../../../hooks/useRecords';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {useTicketCommands} from './useTicketCommands';

export function ReferenceFields({ticket}: {ticket: LocalTicket}): ReactElement {
  const navigation = useWorkspaceNavigation();
  const {assignToMe} = useTicketCommands(ticket.id);
  const assignee = useRecord('members', ticket.assigneeId);
  const site = useRecord('sites', ticket.siteId);
  const asset = useRecord('assets', ticket.assetId);
  const category = useRecord('categories', ticket.categoryId);
  const canAssign = ticket.assigneeId === null && ticket.status !== 'closed';

  return (
    <DetailGrid>
      {canAssign ? (
        <DetailField
          icon="account-outline"
          label="Unassigned"
          value="Assign to me"
          onPress={assignToMe}
        />
      ) : (
        <DetailField
          icon="account-outline"
          label="Assignee"
          value={assignee?.displayName}
          placeholder="Unassigned"
        />
      )}
      <DetailField
        icon="office-building-outline"
        label="Site"
        value={site?.name}
      />
      <DetailField
        icon="laptop"
        label={!asset && ticket.deletedAssetLabel ? 'Deleted asset' : 'Asset'}
        value={asset?.name ?? ticket.deletedAssetLabel}
        caption={asset?.inventoryNo}
        onPress={
          asset &&
          (() => navigation.navigate('AssetDetail', {assetId: asset.id}))
        }
      />
      <DetailField icon="tag-outline" label="Category" value={category?.name} />
    </DetailGrid>
  );
}
