import type {ReactElement} from 'react';

import {Avatar} from '../../components/content/Avatar';
import {Card} from '../../components/content/Card';
import {ListRow} from '../../components/content/ListRow';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useCurrentWorkspace} from '../../hooks/useCurrentWorkspace';
import {RolePill} from '../members/RolePill';

export function AccountSummary(): ReactElement {
  const {displayName, email} = useCurrentUser();
  const {role} = useCurrentWorkspace();
  return (
    <Card>
      <ListRow
        leading={<Avatar name={displayName} size={48} />}
        title={displayName}
        subtitle={email}
        trailing={<RolePill memberRole={role} />}
      />
    </Card>
  );
}
