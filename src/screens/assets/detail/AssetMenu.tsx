import {useState} from 'react';
import type {ReactElement} from 'react';

import type {Asset} from '../../../api/types';
import {ActionMenu} from '../../../components/sheets/ActionMenu';
import type {MenuItem} from '../../../components/sheets/ActionMenu';
import type {SheetProps} from '../../../components/sheets/BottomSheet';
import {ConfirmPrompt} from '../../../components/sheets/ConfirmPrompt';
import {useSheet} from '../../../components/sheets/useSheet';
import type {ListedTicket} from '../../../domain/ticketKeys';
import {useUnclosedAssetTickets} from '../../../hooks/useAssets';
import {useFiles} from '../../../hooks/useFiles';
import {formatCount} from '../../../utils/plural';
import {useDeleteFlow} from '../../records/useDeleteFlow';
import {useQuickEdit} from '../../records/useQuickEdit';
import {DeleteBlockedPrompt} from './DeleteBlockedPrompt';

interface Props extends SheetProps {
  asset: Asset;
  onDeleted: () => void;
}

function describeDeletion(documentCount: number): string {
  const subject =
    documentCount === 0
      ? 'The asset'
      : `The asset and its ${formatCount(documentCount, 'document')}`;
  return `${subject} will be deleted for everyone. This can’t be undone.`;
}

export function AssetMenu({
  asset,
  onDeleted,
  ...sheetProps
}: Props): ReactElement {
  const unclosedTickets = useUnclosedAssetTickets(asset.id);
  const documents = useFiles({parentType: 'asset', parentId: asset.id});
  const editAsset = useQuickEdit('assets', asset);
  const blockedPrompt = useSheet();
  const [blockingTickets, setBlockingTickets] = useState<ListedTicket[]>([]);
  const deletion = useDeleteFlow({
    resource: 'assets',
    record: asset,
    onInUse: showBlockingTickets,
    onDeleted,
  });

  function showBlockingTickets(tickets: ListedTicket[]): void {
    setBlockingTickets(tickets);
    blockedPrompt.open();
  }

  const canRetire = asset.status !== 'retired';
  const retireItem: MenuItem = {
    icon: 'archive-outline',
    label: 'Retire',
    description: 'Keeps its history and documents',
    onPress: () => editAsset({status: 'retired'}, `${asset.name} retired`),
  };
  const deleteItem: MenuItem =
    unclosedTickets.length === 0
      ? deletion.menuItem
      : {
          ...deletion.menuItem,
          onPress: () => showBlockingTickets(unclosedTickets),
        };

  return (
    <>
      <ActionMenu
        {...sheetProps}
        title={asset.name}
        subtitle={asset.inventoryNo}
        items={canRetire ? [retireItem, deleteItem] : [deleteItem]}
      />
      <ConfirmPrompt
        {...deletion.promptProps}
        message={describeDeletion(documents.length)}
        secondaryAction={
          canRetire ? {...retireItem, label: 'Retire instead'} : undefined
        }
      />
      <DeleteBlockedPrompt
        sheet={blockedPrompt}
        tickets={blockingTickets}
        onRetire={canRetire ? retireItem.onPress : undefined}
      />
    </>
  );
}
