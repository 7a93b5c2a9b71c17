import type {TicketSummary} from '../api/types';
import {foldText} from './text';

/** A ticket that the server has not numbered yet has no positive `number`. */
export type ListedTicket = Omit<TicketSummary, 'number'> & {
  number: number | null;
};

interface TicketKeys {
  foldedTitle: string;
  numberText: string;
  createdAtMs: number;
  updatedAtMs: number;
}

// Records are immutable, so the keys are computed once per record, not once per keystroke.
const keysByTicket = new WeakMap<ListedTicket, TicketKeys>();

/** Returns the values by which a ticket is searched and sorted. */
export function getTicketKeys(ticket: ListedTicket): TicketKeys {
  let keys = keysByTicket.get(ticket);
  if (!keys) {
    keys = {
      foldedTitle: foldText(ticket.title),
      numberText: ticket.number ? String(ticket.number) : '',
      createdAtMs: Date.parse(ticket.createdAt),
      updatedAtMs: Date.parse(ticket.updatedAt),
    };
    keysByTicket.set(ticket, keys);
  }
  return keys;
}
