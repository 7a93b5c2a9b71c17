import type {ReactElement} from 'react';

import type {IconName} from '../../components/content/Icon';
import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import type {Tone} from '../../config/colors';
import {usePendingCounts} from '../../hooks/useSyncStatus';
import {usePendingUploads} from '../../hooks/useUploads';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  text: string;
}

function summarizeSync(
  problemCount: number,
  waitingCount: number,
): SyncSummary {
  if (problemCount > 0) {
    const verb = problemCount === 1 ? 'needs' : 'need';
    return {
      icon: 'cloud-alert-outline',
      tone: 'error',
      text: `${problemCount} ${verb} your attention`,
    };
  }
  if (waitingCount > 0) {
    return {
      icon: 'cloud-upload-outline',
      tone: 'warning',
      text: `${waitingCount} waiting to sync`,
    };
  }
  return {
    icon: 'cloud-check-outline',
    tone: 'success',
    text: 'Everything is synced',
  };
}

export function PendingChangesRow(): ReactElement {
  const navigation = useWorkspaceNavigation();
  const mutations = usePendingCounts();
  const uploads = usePendingUploads();
  const {icon, tone, text} = summarizeSync(
    mutations.rejectedCount + uploads.failedCount,
    mutations.waitingCount + uploads.pendingCount,
  );
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} />}
      title="Pending changes"
      subtitle={text}
      hasChevron
      onPress={() => navigation.navigate('PendingChanges')}
    />
  );
}
