import type {ReactElement} from 'react';

import type {Priority} from '../../api/types';
import {IconLabel} from '../../components/content/IconLabel';
import type {IconLabelProps} from '../../components/content/IconLabel';
import {PRIORITY_LABELS} from '../../domain/ticketPriority';

const PRIORITY_STYLES: Record<Priority, Omit<IconLabelProps, 'label'>> = {
  low: {icon: 'chevron-down', color: 'onSurfaceVariant'},
  normal: {icon: 'equal', color: 'onSurfaceVariant'},
  high: {icon: 'chevron-double-up', color: 'warning'},
  critical: {icon: 'chevron-triple-up', color: 'error'},
};

export function PriorityMark({priority}: {priority: Priority}): ReactElement {
  return (
    <IconLabel
      {...PRIORITY_STYLES[priority]}
      label={PRIORITY_LABELS[priority]}
    />
  );
}
