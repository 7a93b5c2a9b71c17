import {buildTicket} from '../../test/factories';
import {countAllMatches} from './matchCount';

function buildClosedTicket(day: number) {
  return buildTicket({
    status: 'closed',
    updatedAt: `2027-01-0${day}T08:00:00Z`,
  });
}

const sentTickets = [buildClosedTicket(6), buildClosedTicket(5)];
const closedMatches = {tickets: sentTickets, totalCount: 10};

test("adds the unclosed matches to the server's count", () => {
  expect(countAllMatches([buildTicket(), ...sentTickets], closedMatches)).toBe(
    11,
  );
});

test('counts a cached ticket of a later page once', () => {
  expect(
    countAllMatches([...sentTickets, buildClosedTicket(4)], closedMatches),
  ).toBe(10);
});

test("counts a ticket that was closed after the server's answer", () => {
  expect(
    countAllMatches([buildClosedTicket(7), ...sentTickets], closedMatches),
  ).toBe(11);
});

test("counts the loaded matches while the server's count is unknown", () => {
  expect(
    countAllMatches(sentTickets, {tickets: [], totalCount: undefined}),
  ).toBe(2);
});
