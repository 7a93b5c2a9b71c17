import {act, screen} from '@testing-library/react-native';
import {subDays} from 'date-fns/subDays';

import {buildSavedQuery, buildTicket} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {fillField, pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import type {Ticket} from '../../api/types';
import {CardList} from '../../components/layout/CardList';

function buildOlderTickets(count: number): Ticket[] {
  const closedAt = subDays(Date.now(), 90).toISOString();
  return Array.from({length: count}, (_, index) =>
    buildTicket({
      number: index + 10,
      status: 'closed',
      closedAt,
      updatedAt: closedAt,
    }),
  );
}

async function renderQueries(tickets: Ticket[]) {
  const server = new FakeServer({
    tickets,
    queries: [buildSavedQuery({name: 'Everything'})],
  });
  const services = await renderApp(server);
  await pressButton('Queries');
  return {server, services};
}

const runSavedQuery = () => pressButton(/Any status/);

test('a query runs without a name and without being saved', async () => {
  const {server} = await renderQueries([
    buildTicket({title: 'VPN down'}),
    buildTicket({title: 'Mail slow'}),
  ]);
  await pressButton('New query');
  await fillField('Title or number contains', 'vpn');

  await pressButton('Run');

  expect(await screen.findByText('1 ticket')).toBeOnTheScreen();
  expect(screen.getByText('VPN down')).toBeOnTheScreen();
  expect(server.listRequests('POST /queries')).toEqual([]);
});

test('201 matches show 200 rows, the count 201 and a note', async () => {
  await renderQueries(buildOlderTickets(201));

  await runSavedQuery();

  expect(await screen.findByText('201 tickets')).toBeOnTheScreen();
  expect(screen.getByText('Showing the first 200.')).toBeOnTheScreen();
  // The list is virtualized, so only its data has every row.
  expect(screen.UNSAFE_getAllByType(CardList).at(-1)?.props.data).toHaveLength(
    200,
  );
});

test('200 matches show no note', async () => {
  await renderQueries([buildTicket(), ...buildOlderTickets(199)]);

  await runSavedQuery();

  expect(await screen.findByText('200 tickets')).toBeOnTheScreen();
  expect(screen.queryByText('Showing the first 200.')).toBeNull();
});

test('offline results come from the cache and say so', async () => {
  const {services} = await renderQueries([
    buildTicket(),
    ...buildOlderTickets(1),
  ]);
  await act(async () => services.connectivity.setConnected(false));

  await runSavedQuery();

  expect(await screen.findByText('1 ticket')).toBeOnTheScreen();
  expect(screen.getByText('Results from this device.')).toBeOnTheScreen();
});

test('a failed search of older tickets says so and offers Retry', async () => {
  const {server} = await renderQueries([
    buildTicket(),
    ...buildOlderTickets(1),
  ]);
  server.faults.refuseRequest('GET /tickets', 'internal_error');
  await runSavedQuery();
  await screen.findByText(/so there may be more/);

  await pressButton('Retry');

  expect(await screen.findByText('2 tickets')).toBeOnTheScreen();
});
