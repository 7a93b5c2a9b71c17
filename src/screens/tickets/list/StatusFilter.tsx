import type {ReactElement} from 'react';

import type {TicketStatus} from '../../../api/types';
import {SegmentedControl} from '../../../components/controls/SegmentedControl';
import {
  TICKET_STATUS_LABELS,
  TICKET_STATUSES,
} from '../../../domain/ticketStatus';
import type {TicketListViewState} from '../../../hooks/useTicketListView';

interface Props extends TicketListViewState {
  counts: Record<TicketStatus, number> | undefined;
}

export function StatusFilter({view, updateView, counts}: Props): ReactElement {
  const statusOptions = TICKET_STATUSES.map(status => {
    const label = TICKET_STATUS_LABELS[status];
    // The device holds only some of the closed tickets, so it cannot count them.
    const hasCount = counts && status !== 'closed';
    return {
      value: status,
      label: hasCount ? `${label} ${counts[status]}` : label,
    };
  });
  return (
    <SegmentedControl<TicketStatus | 'all'>
      label="Status"
      options={[{value: 'all', label: 'All'}, ...statusOptions]}
      value={view.statuses[0] ?? 'all'}
      onChange={value => updateView({statuses: value === 'all' ? [] : [value]})}
    />
  );
}
