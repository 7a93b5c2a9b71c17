import type {ReactElement} from 'react';

import type {Workspace} from '../../api/types';
import {Avatar} from '../../components/content/Avatar';
import {ListRow} from '../../components/content/ListRow';
import {Pill} from '../../components/content/Pill';
import {ROLE_LABELS} from '../../domain/workspaceForms';
import {useUnsentWork} from '../../hooks/useUnsentWork';
import {formatCount} from '../../utils/plural';

const AVATAR_TONES = ['primary', 'success', 'warning'] as const;

interface Props {
  workspace: Workspace;
  /** The row's index, which selects the colour of its avatar. */
  index: number;
  isCurrent: boolean;
  onPress: () => void;
}

export function WorkspaceRow({
  workspace,
  index,
  isCurrent,
  onPress,
}: Props): ReactElement {
  const hasUnsentWork = useUnsentWork(workspace.id) !== null;
  return (
    <ListRow
      leading={
        <Avatar
          name={workspace.name}
          tone={AVATAR_TONES[index % AVATAR_TONES.length]}
          size={44}
        />
      }
      title={workspace.name}
      badge={hasUnsentWork && <Pill label="Unsent work" tone="warning" />}
      subtitle={`${ROLE_LABELS[workspace.role]} · ${formatCount(workspace.memberCount, 'member')}`}
      trailing={isCurrent && <Pill label="Current" tone="primary" />}
      hasChevron={!isCurrent}
      onPress={onPress}
    />
  );
}
