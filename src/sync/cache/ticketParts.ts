import type {LocalTicket} from '../../domain/records';
import type {ListedTicket} from '../../domain/ticketKeys';

/** The part of a ticket that no list needs. */
export type TicketDetails = Omit<LocalTicket, keyof ListedTicket>;

interface TicketParts {
  summary: ListedTicket;
  details: TicketDetails;
}

export function splitTicket(ticket: LocalTicket): TicketParts {
  const {description, resolution, comments, costs, files, events, ...summary} =
    ticket;
  return {
    summary,
    details: {description, resolution, comments, costs, files, events},
  };
}

const joinsByDetails = new WeakMap<
  TicketDetails,
  {summary: ListedTicket; ticket: LocalTicket}
>();

/** Returns the same object for the same parts. */
export function joinTicket({summary, details}: TicketParts): LocalTicket {
  let join = joinsByDetails.get(details);
  if (join?.summary !== summary) {
    join = {summary, ticket: {...summary, ...details}};
    joinsByDetails.set(details, join);
  }
  return join.ticket;
}
