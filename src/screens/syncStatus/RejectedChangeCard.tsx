import type {ReactElement} from 'react';

import {Card} from '../../components/content/Card';
import {IconCircle} from '../../components/content/IconCircle';
import {RowContent} from '../../components/content/RowContent';
import {ActionButton} from '../../components/controls/ActionButton';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {useSheet} from '../../components/sheets/useSheet';
import {useConflict} from '../../hooks/useConflict';
import type {Mutation, Rejection} from '../../sync/outbox/Mutation';
import {ConflictSheet} from './ConflictSheet';
import {DiscardChangePrompt} from './DiscardChangePrompt';
import {describeRejection} from './mutationText';
import {useChangeTitle} from './useChangeTitle';
import {useRemedyAction} from './useRemedyAction';

interface Props {
  mutation: Mutation;
  rejection: Rejection;
}

export function RejectedChangeCard({mutation, rejection}: Props): ReactElement {
  const title = useChangeTitle(mutation);
  const conflict = useConflict(mutation.recordId);
  const conflictSheet = useSheet();
  const discardPrompt = useSheet();
  const remedyAction = useRemedyAction(mutation, conflictSheet.open);
  return (
    <Card>
      <RowContent
        title={title}
        subtitle={describeRejection(rejection)}
        leading={
          conflict ? (
            <IconCircle icon="source-merge" tone="warning" />
          ) : (
            <IconCircle icon="alert-circle-outline" tone="error" />
          )
        }
      />
      <ButtonRow>
        <ActionButton
          variant="neutral"
          label="Discard"
          accessibleLabel={`Discard: ${title}`}
          onPress={discardPrompt.open}
        />
        <ActionButton
          {...remedyAction}
          variant="tonal"
          accessibleLabel={`${remedyAction.label}: ${title}`}
        />
      </ButtonRow>
      <DiscardChangePrompt {...discardPrompt.props} mutation={mutation} />
      {conflict && <ConflictSheet sheet={conflictSheet} conflict={conflict} />}
    </Card>
  );
}
