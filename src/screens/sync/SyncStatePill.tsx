import type {ReactElement} from 'react';

import {Pill} from '../../components/content/Pill';
import {useRecordSyncState} from '../../hooks/useSyncStatus';

export function SyncStatePill({
  recordId,
}: {
  recordId: string;
}): ReactElement | null {
  const syncState = useRecordSyncState(recordId);
  if (syncState === 'rejected') {
    return <Pill tone="error" label="Needs attention" />;
  }
  return syncState === 'waiting' ? <Pill label="Waiting to sync" /> : null;
}
