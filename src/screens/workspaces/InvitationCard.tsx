import type {ReactElement} from 'react';

import type {Invitation} from '../../api/types';
import {Card} from '../../components/content/Card';
import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import {ActionButton} from '../../components/controls/ActionButton';
import {ButtonRow} from '../../components/controls/ButtonRow';
import type {ReceivedInvitations} from '../../hooks/queries/useReceivedInvitations';
import {useDirectAction} from '../../hooks/useDirectAction';

interface Props {
  invitation: Invitation;
  actions: Pick<ReceivedInvitations, 'joinWorkspace' | 'declineInvitation'>;
}

export function InvitationCard({
  invitation: {id, workspaceName, invitedByName},
  actions,
}: Props): ReactElement {
  const joinAction = useDirectAction();
  const declineAction = useDirectAction();
  return (
    <Card>
      <ListRow
        leading={<IconCircle icon="email-outline" tone="warning" size={44} />}
        title={workspaceName}
        subtitle={`Invited by ${invitedByName}`}
      />
      <ButtonRow>
        <ActionButton
          variant="neutral"
          label="Decline"
          accessibleLabel={`Decline ${workspaceName}`}
          isLoading={declineAction.isRunning}
          onPress={() =>
            declineAction.runAction(
              () => actions.declineInvitation(id),
              'Invitation declined',
            )
          }
        />
        <ActionButton
          label="Join"
          accessibleLabel={`Join ${workspaceName}`}
          isLoading={joinAction.isRunning}
          onPress={() =>
            joinAction.runAction(
              () => actions.joinWorkspace(id),
              `You joined ${workspaceName}`,
            )
          }
        />
      </ButtonRow>
    </Card>
  );
}
