import {screen} from '@testing-library/react-native';

import {buildTicket, ownerUser} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {fillField, pressButton, pressControl} from '../../../test/interactions';
import {renderApp, restartApp} from '../../../test/renderApp';

const openSettings = () => pressButton('Account of Workspace Owner');

test('keeps the chosen appearance after a restart', async () => {
  const services = await renderApp(new FakeServer());
  await openSettings();

  await pressControl('radio', 'Dark');
  await restartApp(services);

  await openSettings();
  expect(await screen.findByRole('radio', {name: 'Dark'})).toBeChecked();
});

test('applies the chosen appearance to the surfaces of the system', async () => {
  const services = await renderApp(new FakeServer());
  await openSettings();

  await pressControl('radio', 'Dark');
  expect(services.setColorScheme).toHaveBeenLastCalledWith('dark');

  await pressControl('radio', 'System');
  expect(services.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('downloads the workspace again after clearing the cache', async () => {
  const server = new FakeServer();
  await renderApp(server);
  await openSettings();

  await pressButton(/Clear offline cache/);
  await pressButton('Clear cache');

  await screen.findByText('Offline cache cleared');
  expect(server.listRequests('GET /changes').at(-1).query.has('cursor')).toBe(
    false,
  );
});

test('warns of unsent work before signing out', async () => {
  const ticket = buildTicket();
  await renderApp(new FakeServer({tickets: [ticket]}), {
    linkPath: `tickets/${ticket.id}`,
  });
  await fillField('Add comment', 'Cable swapped');
  await pressButton('Back');
  await openSettings();

  await pressButton('Sign out');

  expect(await screen.findByText('Not sent yet: 1 draft.')).toBeOnTheScreen();
});

test('signs out on all devices', async () => {
  const server = new FakeServer();
  server.database.issueTokens(ownerUser);
  await renderApp(server);
  await openSettings();

  await pressButton(/Sign out on all devices/);
  await pressButton('Sign out');

  await screen.findByRole('button', {name: 'Sign in'});
  expect(server.database.refreshTokens.size).toBe(0);
});

test('stays signed in when the other devices cannot be signed out', async () => {
  const server = new FakeServer();
  server.faults.dropRequest('DELETE /me/sessions');
  await renderApp(server);
  await openSettings();

  await pressButton(/Sign out on all devices/);
  await pressButton('Sign out');

  await screen.findByText(/No connection to the server/);
  expect(screen.getByText(ownerUser.email)).toBeOnTheScreen();
});
