import {act, screen, waitFor} from '@testing-library/react-native';
import {subDays} from 'date-fns/subDays';

import {buildTicket} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {renderApp, restartApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/interactions';

function createServer(): FakeServer {
  const closedAt = subDays(Date.now(), 90).toISOString();
  return new FakeServer({
    tickets: [
      buildTicket({
        number: 1,
        title: 'Old backup',
        status: 'closed',
        resolution: 'Pruned',
        closedAt,
        updatedAt: closedAt,
      }),
      buildTicket({number: 2, title: 'VPN down'}),
    ],
  });
}

test('older closed tickets appear when the connection returns', async () => {
  const services = await renderApp(createServer());
  await act(async () => services.connectivity.setConnected(false));
  await restartApp(services);
  await screen.findByText('Older closed tickets need a connection.');
  expect(screen.queryByText('Old backup')).toBeNull();

  await act(async () => services.connectivity.setConnected(true));

  expect(await screen.findByText('Old backup')).toBeOnTheScreen();
});

test('a failed page keeps the cached rows and offers Retry', async () => {
  const server = createServer();
  server.faults.refuseRequest('GET /tickets', 'internal_error');
  await renderApp(server);
  await screen.findByText('Older closed tickets could not be loaded.');
  expect(screen.getByText('VPN down')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(await screen.findByText('Old backup')).toBeOnTheScreen();
});

test('a reopened older ticket is listed once, as open', async () => {
  await renderApp(createServer());
  await pressButton(/Old backup/);

  await pressButton('Reopen');
  await pressButton('Back');

  await waitFor(() =>
    expect(screen.getByRole('button', {name: /Old backup/})).toHaveTextContent(
      /Open/,
    ),
  );
});
