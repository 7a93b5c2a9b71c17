import {useContext} from 'react';
import type {ReactElement} from 'react';

import {PaneContext} from '../../components/layout/panes';
import {Banner} from '../../components/states/Banner';
import {useConflict} from '../../hooks/useConflict';
import {usePendingCounts} from '../../hooks/useSyncStatus';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {formatCount} from '../../utils/plural';
import {FailedUploadsBanner} from '../files/FailedUploadsBanner';
import {ConflictBanner} from './ConflictBanner';
import {ConnectionBanner} from './ConnectionBanner';

interface Props {
  /** On a detail screen: the record whose conflict and uploads are shown. */
  recordId?: string;
}

/** For the `banner` slot of every list and detail. It renders nothing while all is well. */
export function SyncBanner({recordId}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const conflict = useConflict(recordId);
  const {rejectedCount} = usePendingCounts();
  const isInDetailPane = useContext(PaneContext) === 'detail';
  const conflictBanner = conflict && (
    <ConflictBanner key={recordId} conflict={conflict} />
  );

  // The list pane already shows the other banners.
  if (isInDetailPane) {
    return <>{conflictBanner}</>;
  }
  return (
    <>
      <ConnectionBanner />
      {conflictBanner}
      {!conflict && rejectedCount > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={`${formatCount(rejectedCount, 'change needs', 'changes need')} your attention`}
          hasChevron
          onPress={() => navigation.navigate('PendingChanges')}
        />
      )}
      <FailedUploadsBanner parentId={recordId} />
    </>
  );
}
