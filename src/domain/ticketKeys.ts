import type {TicketSummary} from '../api/types';
import {memoizeByIdentity} from './memoizeByIdentity';
import {foldText} from './text';

/** `number` is null until the server has accepted the ticket. */
export type ListedTicket = Omit<TicketSummary, 'number'> & {
  number: number | null;
};

interface TicketKeys {
  foldedTitle: string;
  numberText: string;
  createdAtMs: number;
  updatedAtMs: number;
}

/** Returns the values by which a ticket is searched and sorted, computed once per record. */
export const getTicketKeys = memoizeByIdentity(
  (ticket: ListedTicket): TicketKeys => ({
    foldedTitle: foldText(ticket.title),
    numberText: String(ticket.number ?? ''),
    createdAtMs: Date.parse(ticket.createdAt),
    updatedAtMs: Date.parse(ticket.updatedAt),
  }),
);
