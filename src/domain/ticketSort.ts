import {getTicketKeys} from './ticketKeys';
import type {ListedTicket} from './ticketKeys';
import {PRIORITIES} from './ticketPriority';

export const TICKET_SORT_ORDERS = [
  'updated',
  'priority',
  'newest',
  'oldest',
] as const;

export type TicketSortOrder = (typeof TICKET_SORT_ORDERS)[number];

export const TICKET_SORT_LABELS: Record<TicketSortOrder, string> = {
  updated: 'Last updated',
  priority: 'Highest priority',
  newest: 'Newest first',
  oldest: 'Oldest first',
};

type Comparator = (left: ListedTicket, right: ListedTicket) => number;

const compareUpdateTimes: Comparator = (left, right) =>
  getTicketKeys(right).updatedAtMs - getTicketKeys(left).updatedAtMs;

const compareCreationTimes: Comparator = (left, right) =>
  getTicketKeys(right).createdAtMs - getTicketKeys(left).createdAtMs;

const COMPARATORS: Record<TicketSortOrder, Comparator> = {
  updated: compareUpdateTimes,
  priority: (left, right) =>
    PRIORITIES.indexOf(right.priority) - PRIORITIES.indexOf(left.priority) ||
    compareUpdateTimes(left, right),
  newest: compareCreationTimes,
  oldest: (left, right) => compareCreationTimes(right, left),
};

/**
 * Returns the unclosed tickets in `order`, then the closed ones by newest update,
 * which is the order of the server's pages.
 */
export function sortTickets<Item extends ListedTicket>(
  tickets: readonly Item[],
  order: TicketSortOrder = 'updated',
): Item[] {
  const unclosedTickets = tickets.filter(({status}) => status !== 'closed');
  const closedTickets = tickets.filter(({status}) => status === 'closed');
  return unclosedTickets
    .sort(COMPARATORS[order])
    .concat(closedTickets.sort(compareUpdateTimes));
}
