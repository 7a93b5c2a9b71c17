import type {ReactElement} from 'react';

import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import {IconAction} from '../../components/controls/IconAction';
import {useSheet} from '../../components/sheets/useSheet';
import {useConnectivity} from '../../hooks/useConnectivity';
import {usePendingChangeActions} from '../../hooks/usePendingChanges';
import type {QueueEntry} from '../../sync/outbox/dependencies';
import {DiscardChangePrompt} from './DiscardChangePrompt';
import {describeWait, MUTATION_ICONS} from './mutationText';
import {useMutationTitle} from './useMutationTitle';

export function WaitingChangeRow({entry}: {entry: QueueEntry}): ReactElement {
  const {mutation} = entry;
  const title = useMutationTitle(mutation);
  const {isOnline} = useConnectivity();
  const {canDiscard} = usePendingChangeActions();
  const discardPrompt = useSheet();
  return (
    <>
      <ListRow
        title={title}
        subtitle={describeWait(entry, isOnline)}
        leading={
          <IconCircle icon={MUTATION_ICONS[mutation.kind]} tone="neutral" />
        }
        action={
          canDiscard(mutation) && (
            <IconAction
              isCompact
              icon="trash-can-outline"
              label={`Discard: ${title}`}
              onPress={discardPrompt.open}
            />
          )
        }
      />
      <DiscardChangePrompt {...discardPrompt.props} mutation={mutation} />
    </>
  );
}
