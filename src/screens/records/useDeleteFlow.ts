import type {MenuItem} from '../../components/sheets/ActionMenu';
import type {ConfirmPromptProps} from '../../components/sheets/ConfirmPrompt';
import {useSheet} from '../../components/sheets/useSheet';
import {useSnackbar} from '../../components/states/useSnackbar';
import {getRecordLabel} from '../../domain/records';
import type {ListedRecord} from '../../domain/records';
import type {ListedTicket} from '../../domain/ticketKeys';
import {useRecordDeletion} from '../../hooks/useRecordDeletion';
import type {DeletableResource} from '../../hooks/useRecordDeletion';

interface Options {
  resource: DeletableResource;
  record: ListedRecord<DeletableResource>;
  onInUse?: (blockingTickets: ListedTicket[]) => void;
  onDeleted?: () => void;
}

interface DeleteFlow {
  /** Opens the prompt. It is disabled, with the reason, while the record cannot be deleted. */
  menuItem: MenuItem;
  promptProps: Omit<ConfirmPromptProps, 'message'>;
}

export function useDeleteFlow({
  resource,
  record,
  onInUse,
  onDeleted,
}: Options): DeleteFlow {
  const {blockedReason, attemptDeletion} = useRecordDeletion(
    resource,
    record.id,
  );
  const showSnackbar = useSnackbar();
  const prompt = useSheet();
  const name = getRecordLabel(record);

  async function deleteAndReport(): Promise<void> {
    const outcome = await attemptDeletion();
    switch (outcome.status) {
      case 'deleted':
        showSnackbar(`${name} deleted`);
        return onDeleted?.();
      case 'inUse':
        return onInUse?.(outcome.blockingTickets);
      case 'failed':
        return showSnackbar(outcome.message);
    }
  }

  return {
    menuItem: {
      icon: 'trash-can-outline',
      label: 'Delete',
      description: blockedReason ?? undefined,
      isDestructive: true,
      disabled: blockedReason !== null,
      onPress: prompt.open,
    },
    promptProps: {
      ...prompt.props,
      icon: 'trash-can-outline',
      title: `Delete ${name}?`,
      confirmLabel: 'Delete',
      onConfirm: () => void deleteAndReport(),
    },
  };
}
