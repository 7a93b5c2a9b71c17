import type {ListedTicket} from '../../domain/ticketKeys';

type NumberedTicket = Pick<ListedTicket, 'number'>;

export function formatTicketNumber({number}: NumberedTicket): string {
  return number === null ? 'Waiting to sync' : `#${number}`;
}

/** `Close ticket #1042`, or only `heading` while the ticket has no number. */
export function formatTicketHeading(
  heading: string,
  {number}: NumberedTicket,
): string {
  return number === null ? heading : `${heading} #${number}`;
}
