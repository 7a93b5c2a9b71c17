import type {operations} from '../api/schema';
import type {SavedQuery, TicketStatus} from '../api/types';
import {getLocalDayRange} from './dateOnly';
import {foldText} from './text';
import {getTicketKeys} from './ticketKeys';
import type {ListedTicket} from './ticketKeys';

/** The criteria of a saved query. A ticket must meet all that are set. */
export type TicketFilter = Omit<
  SavedQuery,
  'id' | 'workspaceId' | 'ownerId' | 'name' | 'version'
>;

export type TicketListParams = NonNullable<
  operations['listTickets']['parameters']['query']
>;

type TicketPredicate = (ticket: ListedTicket) => boolean;

export const EMPTY_TICKET_FILTER: TicketFilter = {
  text: null,
  statuses: [],
  priorities: [],
  assigneeId: null,
  unassigned: false,
  categoryId: null,
  siteId: null,
  assetId: null,
  from: null,
  to: null,
};

function createTextPredicate({text}: TicketFilter): TicketPredicate {
  const titleQuery = foldText(text?.trim() ?? '');
  const numberQuery = titleQuery.replace(/^#/, '');
  if (!titleQuery) {
    return () => true;
  }
  return ticket => {
    const {foldedTitle, numberText} = getTicketKeys(ticket);
    return foldedTitle.includes(titleQuery) || numberText.includes(numberQuery);
  };
}

function createDatePredicate({from, to}: TicketFilter): TicketPredicate {
  if (!from && !to) {
    return () => true;
  }
  const {start, end} = getLocalDayRange(from, to);
  const startMs = start?.getTime() ?? -Infinity;
  const endMs = end?.getTime() ?? Infinity;
  return ticket => {
    const {createdAtMs} = getTicketKeys(ticket);
    return createdAtMs >= startMs && createdAtMs < endMs;
  };
}

/** Returns the matching tickets in their given order. */
export function filterTickets<Item extends ListedTicket>(
  tickets: readonly Item[],
  filter: TicketFilter,
): Item[] {
  const {statuses, priorities, assigneeId, categoryId, siteId, assetId} =
    filter;
  const matchesText = createTextPredicate(filter);
  const matchesDates = createDatePredicate(filter);
  return tickets.filter(
    ticket =>
      (statuses.length === 0 || statuses.includes(ticket.status)) &&
      (priorities.length === 0 || priorities.includes(ticket.priority)) &&
      (!assigneeId || ticket.assigneeId === assigneeId) &&
      (!filter.unassigned || ticket.assigneeId === null) &&
      (!categoryId || ticket.categoryId === categoryId) &&
      (!siteId || ticket.siteId === siteId) &&
      (!assetId || ticket.assetId === assetId) &&
      matchesText(ticket) &&
      matchesDates(ticket),
  );
}

/** Converts `filter` to the query parameters of `GET /tickets`. Unset criteria are undefined. */
export function toTicketListParams(filter: TicketFilter): TicketListParams {
  const {start, end} = getLocalDayRange(filter.from, filter.to);
  return {
    text: filter.text?.trim() || undefined,
    status: filter.statuses.length > 0 ? filter.statuses : undefined,
    priority: filter.priorities.length > 0 ? filter.priorities : undefined,
    assigneeId: filter.assigneeId ?? undefined,
    unassigned: filter.unassigned || undefined,
    categoryId: filter.categoryId ?? undefined,
    siteId: filter.siteId ?? undefined,
    assetId: filter.assetId ?? undefined,
    createdFrom: start?.toISOString(),
    createdBefore: end?.toISOString(),
  };
}

export function isFilterEmpty(filter: TicketFilter): boolean {
  return Object.values(toTicketListParams(filter)).every(
    value => value === undefined,
  );
}

export function countTicketsByStatus(
  tickets: readonly ListedTicket[],
): Record<TicketStatus, number> {
  const counts = {open: 0, in_progress: 0, closed: 0};
  for (const ticket of tickets) {
    counts[ticket.status] += 1;
  }
  return counts;
}
