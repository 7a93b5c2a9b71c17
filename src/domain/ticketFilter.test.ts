import rules from '../../server/testdata/rules/ticket_filter.json';
import {buildTicket} from '../../test/factories';
import {runInTimeZone} from '../../test/timeZone';
import {
  countTicketsByStatus,
  EMPTY_TICKET_FILTER,
  filterTickets,
  isFilterEmpty,
  toTicketListParams,
} from './ticketFilter';

const REFERENCE_KEYS = ['assignee', 'category', 'site', 'asset'];

/** Uses each reference key of the table as the record's ID. */
function mapReferenceKeys(fields: object): object {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      REFERENCE_KEYS.includes(name) ? `${name}Id` : name,
      value,
    ]),
  );
}

const tickets = rules.tickets.map(fields =>
  buildTicket(mapReferenceKeys({...rules.ticketDefaults, ...fields})),
);

test.each(rules.cases)('$name', ({filter, timeZone, expectedNumbers}) => {
  const matches = runInTimeZone(timeZone ?? 'UTC', () =>
    filterTickets(tickets, {
      ...EMPTY_TICKET_FILTER,
      ...mapReferenceKeys(filter),
    }),
  );

  expect(matches.map(ticket => ticket.number)).toEqual(expectedNumbers);
});

test.each(rules.cases.filter(({timeZone}) => timeZone))(
  'sends the instants that the server is tested with: $name',
  ({filter, timeZone, createdFrom, createdBefore}) => {
    const params = runInTimeZone(timeZone ?? 'UTC', () =>
      toTicketListParams({...EMPTY_TICKET_FILTER, ...mapReferenceKeys(filter)}),
    );

    expect(params).toMatchObject({createdFrom, createdBefore});
  },
);

test('sends only the criteria that are set', () => {
  const params = toTicketListParams({
    ...EMPTY_TICKET_FILTER,
    text: ' vpn ',
    priorities: ['high'],
    unassigned: true,
  });

  expect(params).toEqual({text: 'vpn', priority: ['high'], unassigned: true});
});

test('a filter with only blank text is empty', () => {
  expect(isFilterEmpty({...EMPTY_TICKET_FILTER, text: ' '})).toBe(true);
});

test('counts tickets by status', () => {
  expect(countTicketsByStatus(tickets)).toEqual({
    open: 22,
    in_progress: 1,
    closed: 1,
  });
});
