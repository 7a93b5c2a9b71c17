import type {ReactElement} from 'react';

import {useSheet} from '../../components/sheets/useSheet';
import {useConnectivity} from '../../hooks/useConnectivity';
import {usePendingChangeActions} from '../../hooks/usePendingChanges';
import type {QueueEntry} from '../../sync/outbox/dependencies';
import {ChangeRow} from './ChangeRow';
import {DiscardChangePrompt} from './DiscardChangePrompt';
import {describeWait} from './mutationText';

export function WaitingChangeRow({entry}: {entry: QueueEntry}): ReactElement {
  const {mutation} = entry;
  const {isOnline} = useConnectivity();
  const {canDiscard} = usePendingChangeActions();
  const discardPrompt = useSheet();
  return (
    <>
      <ChangeRow
        change={mutation}
        subtitle={describeWait(entry, isOnline)}
        onDiscard={canDiscard(mutation) ? discardPrompt.open : undefined}
      />
      <DiscardChangePrompt {...discardPrompt.props} mutation={mutation} />
    </>
  );
}
