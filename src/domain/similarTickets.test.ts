import {buildTicket} from '../../test/factories';
import {findSimilarTickets} from './similarTickets';

function findTitles(titles: string[], title: string): string[] {
  const tickets = titles.map(candidate =>
    buildTicket({title: candidate, updatedAt: '2027-01-09T08:00:00Z'}),
  );
  return findSimilarTickets(tickets, title).tickets.map(ticket => ticket.title);
}

test('ranks a shared keyword above a shared stop word', () => {
  expect(
    findTitles(
      ['Replace the toner', 'Mail slow', 'VPN down'],
      'VPN drops at the depot',
    ),
  ).toEqual(['VPN down', 'Replace the toner']);
});

test('ranks a rare word above a common one', () => {
  expect(
    findTitles(
      ['Printer jam', 'Printer offline', 'Duplex unit'],
      'Printer duplex',
    ),
  ).toEqual(['Duplex unit', 'Printer jam', 'Printer offline']);
});

test('ranks unclosed tickets first', () => {
  const closedTicket = buildTicket({title: 'VPN down', status: 'closed'});
  const openTicket = buildTicket({title: 'VPN slow'});

  expect(
    findSimilarTickets([closedTicket, openTicket], 'VPN down').tickets,
  ).toEqual([openTicket, closedTicket]);
});

test.each([
  ['ignores letter case and punctuation', '(BÜRO).', ['Büro door']],
  ['matches inside a word', 'vpn', ['OpenVPN update']],
  ['keeps a hyphenated word whole', 'Wi-Fi', ['Weak Wi-Fi']],
  ['matches a stop word only as a whole word', 'at', []],
  ['ignores a word of one character', 'a e', []],
])('%s', (_, title, expectedTitles) => {
  expect(
    findTitles(
      ['Büro door', 'OpenVPN update', 'Weak Wi-Fi', 'Switch fix'],
      title,
    ),
  ).toEqual(expectedTitles);
});

test.each([
  ['The depot VPN', 'vpn'],
  ['The depot', 'depot'],
  [' ', undefined],
])('the keyword of "%s" is %s', (title, expectedKeyword) => {
  expect(
    findSimilarTickets([buildTicket({title: 'The VPN'})], title).keyword,
  ).toBe(expectedKeyword);
});
