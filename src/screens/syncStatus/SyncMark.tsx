import type {ReactNode} from 'react';

import {IconLabel} from '../../components/content/IconLabel';
import {useRecordSyncState} from '../../hooks/useSyncStatus';

interface Props {
  recordId: string;
  isWaitingHidden?: boolean;
  /** Shown once the server has accepted every change of the record. */
  children?: ReactNode;
}

export function SyncMark({
  recordId,
  isWaitingHidden,
  children,
}: Props): ReactNode {
  const syncState = useRecordSyncState(recordId);
  if (syncState === 'rejected') {
    return (
      <IconLabel
        icon="alert-circle-outline"
        label="Needs attention"
        color="error"
      />
    );
  }
  if (syncState === 'waiting' && !isWaitingHidden) {
    return (
      <IconLabel
        icon="cloud-upload-outline"
        label="Waiting to sync"
        color="onSurfaceVariant"
      />
    );
  }
  return children;
}
