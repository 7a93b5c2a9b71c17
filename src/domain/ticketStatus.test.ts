import rules from '../../server/testdata/rules/ticket_status.json';
import type {TicketStatus} from '../api/types';
import {getNextStatus} from './ticketStatus';
import type {TicketAction} from './ticketStatus';

test.each(rules.cases)(
  '$action changes $status to $expectedStatus',
  ({status, action, expectedStatus}) => {
    expect(getNextStatus(status as TicketStatus, action as TicketAction)).toBe(
      expectedStatus,
    );
  },
);
