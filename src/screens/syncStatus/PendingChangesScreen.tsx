import type {ReactElement} from 'react';

import {RowGroup} from '../../components/content/RowGroup';
import {SectionLabel} from '../../components/content/SectionLabel';
import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {EmptyState} from '../../components/states/EmptyState';
import {useDrafts} from '../../hooks/useDrafts';
import {usePendingChanges} from '../../hooks/usePendingChanges';
import {useRefresh} from '../../hooks/useSyncStatus';
import {usePendingUploads} from '../../hooks/useUploads';
import {UploadSections} from '../files/UploadSections';
import {DraftRow} from './DraftRow';
import {RejectedChangeCard} from './RejectedChangeCard';
import {WaitingChangeRow} from './WaitingChangeRow';

export function PendingChangesScreen(): ReactElement {
  const entries = usePendingChanges();
  const {pendingCount: uploadCount} = usePendingUploads();
  const drafts = useDrafts();
  const refresh = useRefresh();
  const waitingEntries = entries.filter(({mutation}) => !mutation.rejection);
  return (
    <ScreenScaffold title="Pending changes" refresh={refresh}>
      {entries.length > waitingEntries.length && (
        <SectionLabel title="Needs your attention" />
      )}
      {entries.map(
        ({mutation}) =>
          mutation.rejection && (
            <RejectedChangeCard
              key={mutation.id}
              mutation={mutation}
              rejection={mutation.rejection}
            />
          ),
      )}
      <UploadSections />
      {waitingEntries.length > 0 && (
        <>
          <SectionLabel title="Waiting to sync" />
          <RowGroup>
            {waitingEntries.map(entry => (
              <WaitingChangeRow key={entry.mutation.id} entry={entry} />
            ))}
          </RowGroup>
        </>
      )}
      {drafts.length > 0 && (
        <>
          <SectionLabel title="Drafts" />
          <RowGroup>
            {drafts.map(draft => (
              <DraftRow key={draft.id} draft={draft} />
            ))}
          </RowGroup>
        </>
      )}
      {entries.length + uploadCount + drafts.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title="Everything is synced"
          message="What you change without a connection waits here until it is sent."
        />
      )}
    </ScreenScaffold>
  );
}
