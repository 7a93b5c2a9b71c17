import type {ReactElement} from 'react';

import type {IconName} from '../../components/content/Icon';
import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import {IconAction} from '../../components/controls/IconAction';
import {useChangeTitle} from './useChangeTitle';
import type {Change} from './useChangeTitle';

const CHANGE_ICONS: Record<Change['kind'], IconName> = {
  create: 'plus',
  edit: 'pencil-outline',
  start: 'play',
  close: 'check',
  reopen: 'restore',
  comment: 'comment-text-outline',
  cost: 'cash-multiple',
};

interface Props {
  change: Change;
  subtitle?: string;
  onPress?: () => void;
  onDiscard?: () => void;
}

export function ChangeRow({
  change,
  subtitle,
  onPress,
  onDiscard,
}: Props): ReactElement {
  const title = useChangeTitle(change);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconCircle icon={CHANGE_ICONS[change.kind]} tone="neutral" />}
      onPress={onPress}
      action={
        onDiscard && (
          <IconAction
            isCompact
            icon="trash-can-outline"
            label={`Discard: ${title}`}
            onPress={onDiscard}
          />
        )
      }
    />
  );
}
