import type {ReactElement} from 'react';

import {Notice} from '../../components/states/Notice';
import {useUnsentWork} from '../../hooks/useUnsentWork';

/** Names the unsent work that the action would delete: one workspace's, or without `workspaceId` all of it. */
export function UnsentWorkWarning({
  workspaceId,
}: {
  workspaceId?: string;
}): ReactElement | null {
  const unsentWork = useUnsentWork(workspaceId);
  if (unsentWork === null) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="cloud-alert-outline"
      title={`Not sent yet: ${unsentWork}.`}
      message="This work exists only on this device and will be deleted."
    />
  );
}
