import type {ReactElement} from 'react';

import {ActionMenu} from '../../components/sheets/ActionMenu';
import type {MenuItem} from '../../components/sheets/ActionMenu';
import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import {useSheet} from '../../components/sheets/useSheet';
import type {MasterRecord, MasterResource} from '../../domain/masterDataSearch';
import {getRecordName} from '../../domain/records';
import {useIsReferenced} from '../../hooks/useReferenceCounts';
import {InUsePrompt} from '../records/InUsePrompt';
import {useDeleteFlow} from '../records/useDeleteFlow';
import type {RecordMenuProps} from './MasterDataList';

interface Props extends RecordMenuProps<MasterRecord> {
  resource: MasterResource;
  onEdit: () => void;
  /** Takes the record out of the pickers. It is the alternative to deleting a record in use. */
  archiveItem?: MenuItem;
  /** Returns an archived record to the pickers. */
  restoreItem?: MenuItem;
}

export function MasterDataMenu({
  resource,
  record,
  onEdit,
  archiveItem,
  restoreItem,
  ...sheetProps
}: Props): ReactElement {
  const isInUse = useIsReferenced(record.id);
  const inUsePrompt = useSheet();
  const deletion = useDeleteFlow({resource, record, onInUse: inUsePrompt.open});
  const name = getRecordName(record);
  const editItem: MenuItem = {
    icon: 'pencil-outline',
    label: 'Edit',
    onPress: onEdit,
  };
  const deleteItem = isInUse ? undefined : deletion.menuItem;

  return (
    <>
      <ActionMenu
        {...sheetProps}
        title={name}
        subtitle={isInUse ? 'In use, so it can’t be deleted.' : undefined}
        items={[editItem, archiveItem, restoreItem, deleteItem].filter(
          item => item !== undefined,
        )}
      />
      <ConfirmPrompt
        {...deletion.promptProps}
        message="It will be deleted for everyone. This can’t be undone."
      />
      <InUsePrompt
        sheet={inUsePrompt}
        title={`${name} can’t be deleted`}
        message="It is still in use, for example on an older closed ticket."
        alternative={archiveItem}
      />
    </>
  );
}
