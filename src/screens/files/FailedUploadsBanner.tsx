import type {ReactElement} from 'react';

import {Banner} from '../../components/states/Banner';
import {hasFailed, isRefused} from '../../domain/files';
import {useUploadRetry} from '../../hooks/useUploadRetry';
import {useUploads} from '../../hooks/useUploads';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {describeFailedUploads} from '../../utils/fileText';

interface Props {
  /** Without it, the banner covers the whole workspace. */
  parentId?: string;
}

export function FailedUploadsBanner({parentId}: Props): ReactElement | null {
  const navigation = useWorkspaceNavigation();
  const {retryUploads} = useUploadRetry();
  const failedUploads = useUploads(
    upload => hasFailed(upload) && (!parentId || upload.parentId === parentId),
  );
  if (failedUploads.length === 0) {
    return null;
  }
  const remedy = failedUploads.every(isRefused)
    ? {
        actionLabel: 'Review',
        onPress: () => navigation.navigate('PendingChanges'),
      }
    : {actionLabel: 'Retry all', onPress: () => retryUploads(failedUploads)};
  return (
    <Banner
      tone="error"
      icon="image-off-outline"
      title={describeFailedUploads(failedUploads)}
      {...remedy}
    />
  );
}
