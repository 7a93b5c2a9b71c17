import type {ReactElement} from 'react';

import type {Workspace} from '../../api/types';
import {Card} from '../../components/content/Card';
import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import {ActionButton} from '../../components/controls/ActionButton';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {TextLink} from '../../components/controls/TextLink';
import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import {useSheet} from '../../components/sheets/useSheet';
import {Notice} from '../../components/states/Notice';
import {useDirectAction} from '../../hooks/useDirectAction';
import {useUnsentWork} from '../../hooks/useUnsentWork';
import {useWorkspaceSelection} from '../../hooks/useWorkspaceSelection';
import {useAccountNavigation} from '../../navigation/sessionRoutes';

/** Tells a removed member what happened, and keeps their unsent work until they discard it. */
export function LostWorkspaceCard({
  workspace: {id, name},
}: {
  workspace: Workspace;
}): ReactElement {
  const navigation = useAccountNavigation();
  const unsentWork = useUnsentWork(id);
  const {discardWorkspace} = useWorkspaceSelection();
  const {runAction} = useDirectAction();
  const discardPrompt = useSheet();
  return (
    <Card>
      <ListRow
        leading={<IconCircle icon="lock-outline" tone="neutral" size={44} />}
        title={name}
        subtitle="You are no longer a member"
        action={
          unsentWork === null && (
            <TextLink
              label="Remove"
              accessibleLabel={`Remove ${name} from the list`}
              onPress={() => runAction(() => discardWorkspace(id))}
            />
          )
        }
      />
      {unsentWork !== null && (
        <>
          <Notice
            tone="warning"
            icon="cloud-alert-outline"
            title={`Not sent: ${unsentWork}.`}
            message="This work stays on your device, and continues if an owner invites you again."
          />
          <ButtonRow>
            <ActionButton
              variant="neutral"
              label="Discard"
              accessibleLabel={`Discard the unsent work of ${name}`}
              onPress={discardPrompt.open}
            />
            <ActionButton
              variant="tonal"
              label="Review"
              accessibleLabel={`Review the unsent work of ${name}`}
              onPress={() =>
                navigation.navigate('UnsentWork', {workspaceId: id})
              }
            />
          </ButtonRow>
        </>
      )}
      <ConfirmPrompt
        {...discardPrompt.props}
        icon="delete-outline"
        title="Discard the unsent work?"
        message={`This permanently deletes ${unsentWork} from this device.`}
        confirmLabel="Discard"
        onConfirm={() =>
          runAction(() => discardWorkspace(id), 'Unsent work discarded')
        }
      />
    </Card>
  );
}
