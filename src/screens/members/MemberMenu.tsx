import type {ReactElement} from 'react';

import type {Member} from '../../api/types';
import {IconAction} from '../../components/controls/IconAction';
import {ActionMenu} from '../../components/sheets/ActionMenu';
import type {MenuItem} from '../../components/sheets/ActionMenu';
import {useSheet} from '../../components/sheets/useSheet';
import {ROLE_DESCRIPTIONS, ROLE_LABELS} from '../../domain/workspaceForms';
import {useDirectAction} from '../../hooks/useDirectAction';
import {useMemberActions} from '../../hooks/useMembers';
import {LeaveWorkspacePrompt} from './LeaveWorkspacePrompt';
import {RemoveMemberPrompt} from './RemoveMemberPrompt';

interface Props {
  member: Member;
  canChangeRole: boolean;
  isCurrentUser: boolean;
}

export function MemberMenu({
  member,
  canChangeRole,
  isCurrentUser,
}: Props): ReactElement {
  const {changeRole} = useMemberActions();
  const {runAction} = useDirectAction();
  const menu = useSheet();
  const removalPrompt = useSheet();

  const otherRole = member.role === 'owner' ? 'admin' : 'owner';
  const otherRoleName = ROLE_LABELS[otherRole].toLowerCase();
  const roleItem: MenuItem = {
    icon: 'shield-account-outline',
    label: `Make ${otherRoleName}`,
    description: ROLE_DESCRIPTIONS[otherRole],
    onPress: () =>
      runAction(
        () => changeRole(member.userId, otherRole),
        `${member.displayName} is now an ${otherRoleName}`,
      ),
  };
  const removalItem: MenuItem = {
    icon: isCurrentUser ? 'exit-to-app' : 'account-remove-outline',
    label: isCurrentUser ? 'Leave workspace' : 'Remove from workspace',
    isDestructive: true,
    onPress: removalPrompt.open,
  };

  return (
    <>
      <IconAction
        isCompact
        icon="dots-vertical"
        label={`Actions for ${member.displayName}`}
        onPress={menu.open}
      />
      <ActionMenu
        {...menu.props}
        title={member.displayName}
        subtitle={`${ROLE_LABELS[member.role]} · ${member.email}`}
        items={canChangeRole ? [roleItem, removalItem] : [removalItem]}
      />
      {isCurrentUser ? (
        <LeaveWorkspacePrompt {...removalPrompt.props} />
      ) : (
        <RemoveMemberPrompt {...removalPrompt.props} member={member} />
      )}
    </>
  );
}
