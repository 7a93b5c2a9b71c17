import type {ReactElement} from 'react';

import {EmptyState} from '../../components/states/EmptyState';
import {useCurrentUser} from '../../hooks/useCurrentUser';

export function NoWorkspaceState(): ReactElement {
  const {email} = useCurrentUser();
  return (
    <EmptyState
      icon="domain"
      title="No workspace yet"
      message={`Create a workspace for your team, or ask an owner to invite ${email}. Invitations appear here.`}
    />
  );
}
