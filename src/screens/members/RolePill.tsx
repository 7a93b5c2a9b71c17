import type {ReactElement} from 'react';

import type {Role} from '../../api/types';
import {Pill} from '../../components/content/Pill';
import {ROLE_LABELS} from '../../domain/workspaceForms';

export function RolePill({memberRole}: {memberRole: Role}): ReactElement {
  return (
    <Pill
      label={ROLE_LABELS[memberRole]}
      tone={memberRole === 'owner' ? 'primary' : 'neutral'}
    />
  );
}
