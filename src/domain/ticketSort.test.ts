import {buildTicket} from '../../test/factories';
import {sortTickets} from './ticketSort';
import type {TicketSortOrder} from './ticketSort';

const tickets = [
  buildTicket({
    number: 1,
    status: 'closed',
    priority: 'critical',
    updatedAt: '2027-01-08T10:00:00Z',
  }),
  buildTicket({number: 2, status: 'closed', updatedAt: '2027-01-09T10:00:00Z'}),
  buildTicket({
    number: 3,
    createdAt: '2027-01-03T10:00:00Z',
    // As text, this timestamp sorts before that of ticket 4.
    updatedAt: '2027-01-07T10:00:00.5Z',
  }),
  buildTicket({
    number: 4,
    createdAt: '2027-01-05T10:00:00Z',
    updatedAt: '2027-01-07T10:00:00Z',
  }),
  buildTicket({
    number: 5,
    status: 'in_progress',
    priority: 'high',
    createdAt: '2027-01-04T10:00:00Z',
    updatedAt: '2027-01-06T10:00:00Z',
  }),
];

test.each<[TicketSortOrder, number[]]>([
  ['updated', [3, 4, 5, 2, 1]],
  ['priority', [5, 3, 4, 2, 1]],
  ['newest', [4, 5, 3, 2, 1]],
  ['oldest', [3, 5, 4, 2, 1]],
])(
  'the order "%s" applies to unclosed tickets, which come first',
  (order, expectedNumbers) => {
    expect(sortTickets(tickets, order).map(ticket => ticket.number)).toEqual(
      expectedNumbers,
    );
  },
);
