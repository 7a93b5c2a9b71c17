import {getTicketKeys} from './ticketKeys';
import type {ListedTicket} from './ticketKeys';

/** The closed matches that the server has sent, newest update first. */
export interface ClosedMatches {
  tickets: readonly ListedTicket[];
  /** The server's count of all closed matches, if it is known. */
  totalCount: number | undefined;
}

/** Adds the closed matches that the server has not sent to `loadedMatches`, counting no ticket twice. */
export function countAllMatches(
  loadedMatches: readonly ListedTicket[],
  {tickets, totalCount}: ClosedMatches,
): number {
  const lastTicket = tickets.at(-1);
  if (!lastTicket || totalCount === undefined || totalCount <= tickets.length) {
    return loadedMatches.length;
  }
  const sentIds = new Set(tickets.map(({id}) => id));
  // A cached ticket that belongs on a later page is already part of `totalCount`.
  const cachedRemainder = loadedMatches.filter(
    ticket =>
      ticket.status === 'closed' &&
      !sentIds.has(ticket.id) &&
      getTicketKeys(ticket).updatedAtMs <=
        getTicketKeys(lastTicket).updatedAtMs,
  );
  const remainingCount = totalCount - tickets.length;
  return loadedMatches.length - cachedRemainder.length + remainingCount;
}
