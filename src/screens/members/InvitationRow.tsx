import type {ReactElement} from 'react';

import type {Invitation} from '../../api/types';
import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import {IconAction} from '../../components/controls/IconAction';
import {ActionMenu} from '../../components/sheets/ActionMenu';
import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import {useSheet} from '../../components/sheets/useSheet';
import {ROLE_LABELS} from '../../domain/workspaceForms';
import type {SentInvitations} from '../../hooks/queries/useSentInvitations';
import {useDirectAction} from '../../hooks/useDirectAction';
import {formatDay} from '../../utils/dates';

interface Props {
  invitation: Invitation;
  actions: Pick<SentInvitations, 'sendInvitation' | 'revokeInvitation'>;
}

export function InvitationRow({
  invitation: {id, email, role, expiresAt},
  actions,
}: Props): ReactElement {
  const {runAction} = useDirectAction();
  const menu = useSheet();
  const revokePrompt = useSheet();
  return (
    <>
      <ListRow
        leading={<IconCircle icon="email-outline" tone="warning" size={40} />}
        title={email}
        subtitle={`${ROLE_LABELS[role]} · Expires ${formatDay(expiresAt)}`}
        action={
          <IconAction
            isCompact
            icon="dots-vertical"
            label={`Actions for ${email}`}
            onPress={menu.open}
          />
        }
      />
      <ActionMenu
        {...menu.props}
        title="Invitation"
        subtitle={email}
        items={[
          {
            icon: 'email-sync-outline',
            label: 'Resend invitation',
            onPress: () =>
              runAction(
                () => actions.sendInvitation({email, role}),
                'Invitation sent again',
              ),
          },
          {
            icon: 'email-remove-outline',
            label: 'Revoke invitation',
            isDestructive: true,
            onPress: revokePrompt.open,
          },
        ]}
      />
      <ConfirmPrompt
        {...revokePrompt.props}
        icon="email-remove-outline"
        title="Revoke the invitation?"
        message={`${email} will no longer be able to join.`}
        confirmLabel="Revoke"
        onConfirm={() =>
          runAction(() => actions.revokeInvitation(id), 'Invitation revoked')
        }
      />
    </>
  );
}
