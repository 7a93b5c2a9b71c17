import {act, screen, waitFor} from '@testing-library/react-native';

import {adminUser, buildTicket} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {pressButton} from '../../../test/interactions';
import {renderApp, restartApp} from '../../../test/renderApp';
import {renderTicketDetail} from '../../../test/renderTicketDetail';
import * as syncStatusHooks from '../../hooks/useSyncStatus';

test('offline, it counts the waiting changes, and it goes once they are sent', async () => {
  const {services, getServerTicket} = await renderTicketDetail();
  await act(async () => services.connectivity.setConnected(false));

  await pressButton('Start');
  expect(screen.getByText(/^Offline · updated \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();

  await act(async () => services.connectivity.setConnected(true));
  await waitFor(() => expect(getServerTicket().status).toBe('in_progress'));
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
});

test('an unreachable server counts as offline', async () => {
  const {server} = await renderTicketDetail();
  server.faults.failRequest(/./, 503, Infinity);

  await pressButton('Start');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('behind a captive portal, it says that the cached list cannot be refreshed', async () => {
  const server = new FakeServer({tickets: [buildTicket()]});
  const services = await renderApp(server);
  server.faults.failRequest('GET /changes', 200, Infinity);

  await restartApp(services);

  expect(await screen.findByText('Can’t refresh')).toBeOnTheScreen();
  expect(screen.getByText('Printer jam')).toBeOnTheScreen();
});

test('an incoming change renders only its own row', async () => {
  const changedTicket = buildTicket({number: 2, title: 'VPN down'});
  const server = new FakeServer({
    tickets: [buildTicket({updatedAt: '2026-01-01T00:00:00Z'}), changedTicket],
  });
  await renderApp(server);
  await screen.findByText('Printer jam');
  // Each row calls this hook with its ticket's ID when it renders.
  const rowHook = jest.spyOn(syncStatusHooks, 'useRecordSyncState');

  await act(() =>
    server
      .createClient(adminUser)
      .patch(`/tickets/${changedTicket.id}`, {version: 1, title: 'VPN slow'}),
  );
  await screen.findByText('VPN slow');

  expect(new Set(rowHook.mock.calls.flat())).toEqual(
    new Set([changedTicket.id]),
  );
});
