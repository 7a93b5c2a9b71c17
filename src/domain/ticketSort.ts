import {getTicketKeys} from './ticketKeys';
import type {ListedTicket} from './ticketKeys';
import {PRIORITIES} from './ticketPriority';

export type TicketSortOrder = 'updated' | 'priority' | 'newest' | 'oldest';

export const TICKET_SORT_LABELS: Record<TicketSortOrder, string> = {
  updated: 'Last updated',
  priority: 'Highest priority',
  newest: 'Newest first',
  oldest: 'Oldest first',
};

// Larger than any timestamp, so that the update time only orders equal priorities.
const PRIORITY_WEIGHT = 1e14;

/** The ticket with the highest value comes first. */
function getSortValue(ticket: ListedTicket, order: TicketSortOrder): number {
  const {createdAtMs, updatedAtMs} = getTicketKeys(ticket);
  switch (order) {
    case 'updated':
      return updatedAtMs;
    case 'priority':
      return (
        PRIORITIES.indexOf(ticket.priority) * PRIORITY_WEIGHT + updatedAtMs
      );
    case 'newest':
      return createdAtMs;
    case 'oldest':
      return -createdAtMs;
  }
}

function sortByOrder<Item extends ListedTicket>(
  tickets: Item[],
  order: TicketSortOrder,
): Item[] {
  return tickets
    .map(ticket => ({ticket, sortValue: getSortValue(ticket, order)}))
    .sort((left, right) => right.sortValue - left.sortValue)
    .map(({ticket}) => ticket);
}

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
  return sortByOrder(unclosedTickets, order).concat(
    sortByOrder(closedTickets, 'updated'),
  );
}
