import {act, screen, waitFor} from '@testing-library/react-native';

import {adminUser} from '../../../test/factories';
import {fillField, pressButton} from '../../../test/interactions';
import {renderTicketDetail} from '../../../test/renderTicketDetail';

/** The user retitles the ticket, while another member saves `theirFields` first. */
async function saveStaleTitle(theirFields: object) {
  const {server, linkPath, getServerTicket} = await renderTicketDetail();
  await pressButton('Edit');
  await fillField('Title', 'Needs a new roller');
  await act(() =>
    server
      .createClient(adminUser)
      .patch(`/${linkPath}`, {...theirFields, version: 1}),
  );
  await pressButton('Save');
  await screen.findByText('Changed by someone else');
  return getServerTicket;
}

/** The user takes the ticket offline, while another member takes it on the server. */
async function queueStaleAssignment() {
  const {server, services, linkPath} = await renderTicketDetail();
  await act(async () => services.connectivity.setConnected(false));
  await pressButton('Unassigned: Assign to me');
  await server
    .createClient(adminUser)
    .patch(`/${linkPath}`, {version: 1, assigneeId: adminUser.id});
  return services;
}

test('shows who changed the title, and both values', async () => {
  await saveStaleTitle({title: 'Tray 2 jams'});

  expect(
    screen.getByText(
      'Network Admin changed the title while you were editing. Your other edits are kept.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('Tray 2 jams')).toBeOnTheScreen();
  expect(screen.getByText('Needs a new roller')).toBeOnTheScreen();
});

test('Keep mine saves the user’s title and leaves the editor', async () => {
  const getServerTicket = await saveStaleTitle({title: 'Tray 2 jams'});

  await pressButton('Keep mine');

  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  await waitFor(() =>
    expect(getServerTicket().title).toBe('Needs a new roller'),
  );
});

test('Reload shows their title, and Undo brings the typed one back', async () => {
  const getServerTicket = await saveStaleTitle({title: 'Tray 2 jams'});

  await pressButton('Reload');
  expect(
    await screen.findByRole('heading', {name: 'Tray 2 jams'}),
  ).toBeOnTheScreen();

  await pressButton('Undo');
  await waitFor(() =>
    expect(getServerTicket().title).toBe('Needs a new roller'),
  );
});

test('Reload keeps both changes when they concern different fields', async () => {
  const getServerTicket = await saveStaleTitle({priority: 'high'});

  await pressButton('Reload');

  await waitFor(() =>
    expect(getServerTicket()).toMatchObject({
      title: 'Needs a new roller',
      priority: 'high',
    }),
  );
});

test('opens on the detail after reconnecting, and names referenced records', async () => {
  const services = await queueStaleAssignment();

  await act(async () => services.connectivity.setConnected(true));

  expect(
    await screen.findByLabelText('Their assignee: Network Admin'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Your assignee: Workspace Owner'),
  ).toBeOnTheScreen();
});

test('does not open over another sheet', async () => {
  const services = await queueStaleAssignment();
  await pressButton('Add cost');

  await act(async () => services.connectivity.setConnected(true));
  await screen.findByText('Your edit is not saved yet');
  await act(() => new Promise(resolve => setTimeout(resolve, 1000)));

  expect(screen.queryByText('Changed by someone else')).toBeNull();
});
