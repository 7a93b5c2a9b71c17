import {isToday} from 'date-fns/isToday';
import type {ReactElement} from 'react';

import {Banner} from '../../components/states/Banner';
import {useConnectivity} from '../../hooks/useConnectivity';
import {useDelayedFlag} from '../../hooks/useDelayedFlag';
import {
  useLastPullTime,
  usePendingCounts,
  useRefresh,
  useSyncStatus,
} from '../../hooks/useSyncStatus';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {formatRelativeTime, formatTime} from '../../utils/dates';
import {formatCount} from '../../utils/plural';

/** Online, a write or a retry normally ends sooner, and the banner would only flicker. */
const ONLINE_DELAY_MS = 3_000;

function describeLastPull(pulledAtMs: number | undefined): string | undefined {
  if (pulledAtMs === undefined) {
    return undefined;
  }
  const formatInstant = isToday(pulledAtMs) ? formatTime : formatRelativeTime;
  return `updated ${formatInstant(pulledAtMs)}`;
}

export function ConnectionBanner(): ReactElement | null {
  const navigation = useWorkspaceNavigation();
  const {isOnline} = useConnectivity();
  const {hasLoaded, pullError} = useSyncStatus();
  const {waitingCount, rejectedCount} = usePendingCounts();
  const {onRefresh} = useRefresh();
  const lastPullText = describeLastPull(useLastPullTime());
  const isOutdated = useDelayedFlag(
    isOnline && hasLoaded && pullError !== null,
    ONLINE_DELAY_MS,
  );
  const isDelayed = useDelayedFlag(
    isOnline && waitingCount > 0 && rejectedCount === 0,
    ONLINE_DELAY_MS,
  );
  const waitingText = `${formatCount(waitingCount, 'change')} waiting`;
  const pendingChangesLink = {
    hasChevron: true,
    onPress: () => navigation.navigate('PendingChanges'),
  };

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title="Offline"
        detail={lastPullText}
        {...(waitingCount > 0 && {
          ...pendingChangesLink,
          actionLabel: waitingText,
        })}
      />
    );
  }
  if (isOutdated) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        title="Can’t refresh"
        detail={lastPullText}
        actionLabel="Retry"
        onPress={onRefresh}
      />
    );
  }
  return isDelayed ? (
    <Banner
      tone="primary"
      icon="cloud-upload-outline"
      title={waitingText}
      {...pendingChangesLink}
    />
  ) : null;
}
