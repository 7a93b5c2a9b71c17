import type {TicketStatus} from '../api/types';

/** `assign` is a create or an edit that sets a new assignee. `edit` is any other edit. */
export type TicketAction = 'edit' | 'assign' | 'start' | 'close' | 'reopen';

export const TICKET_STATUSES = ['open', 'in_progress', 'closed'] as const;

export const TICKET_STATUS_LABELS: Record<TicketStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  closed: 'Closed',
};

const TRANSITIONS: Record<
  TicketStatus,
  Partial<Record<TicketAction, TicketStatus>>
> = {
  open: {
    edit: 'open',
    assign: 'in_progress',
    start: 'in_progress',
    close: 'closed',
  },
  in_progress: {edit: 'in_progress', assign: 'in_progress', close: 'closed'},
  closed: {reopen: 'open'},
};

/** Returns the status after `action`, or null if `status` does not allow it. */
export function getNextStatus(
  status: TicketStatus,
  action: TicketAction,
): TicketStatus | null {
  return TRANSITIONS[status][action] ?? null;
}
