import type {ReactElement} from 'react';

import type {Member} from '../../api/types';
import {Avatar} from '../../components/content/Avatar';
import {ListRow} from '../../components/content/ListRow';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {MemberMenu} from './MemberMenu';
import {RolePill} from './RolePill';

interface Props {
  member: Member;
  canEdit: boolean;
}

export function MemberRow({member, canEdit}: Props): ReactElement {
  const isCurrentUser = useCurrentUser().id === member.userId;
  return (
    <ListRow
      leading={<Avatar name={member.displayName} size={40} />}
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      badge={member.role === 'owner' && <RolePill memberRole={member.role} />}
      subtitle={member.email}
      action={
        (canEdit || isCurrentUser) && (
          <MemberMenu
            member={member}
            canChangeRole={canEdit}
            isCurrentUser={isCurrentUser}
          />
        )
      }
    />
  );
}
