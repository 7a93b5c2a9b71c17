import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {adminUser, ownerUser} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {fillField, pressButton} from '../../../test/interactions';
import {renderApp, restartApp} from '../../../test/renderApp';
import {renderTicketDetail} from '../../../test/renderTicketDetail';

async function typeNewTicket() {
  const server = new FakeServer();
  const services = await renderApp(server);
  await pressButton('Create');
  await fillField('Title', 'VPN down');
  return {server, services};
}

test('three taps on Save create one ticket on a slow connection', async () => {
  const {server} = await typeNewTicket();
  const delay = server.faults.delayResponse('POST /tickets');
  const saveButton = screen.getByRole('button', {name: 'Save'});

  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(saveButton)));
  await screen.findByText('Timeline');
  await act(async () => delay.release());

  expect(await screen.findByText('Ticket #1')).toBeOnTheScreen();
  expect(server.listRequests(/^(POST|PATCH)/)).toHaveLength(1);
});

test('a server’s field error shows in the form, and the corrected Save creates one ticket', async () => {
  const {server} = await typeNewTicket();
  server.faults.refuseRequest('POST /tickets', {
    code: 'validation_failed',
    fieldErrors: {title: 'min=10'},
  });

  await pressButton('Save');
  expect(
    await screen.findByText('Enter at least 10 characters.'),
  ).toBeOnTheScreen();

  await fillField('Title', 'VPN down at the depot');
  await pressButton('Save');
  await screen.findByText('Ticket #1');
  expect(server.workspace.listRecords('tickets')).toMatchObject([
    {title: 'VPN down at the depot', version: 1},
  ]);
});

test('a Save that meets an expired session is sent after the next sign-in', async () => {
  const {server} = await typeNewTicket();
  const description = 'd'.repeat(600);
  await fillField('Description', description);
  server.database.revokeSessions(ownerUser);

  await pressButton('Save');
  await pressButton('Sign in');

  await waitFor(() =>
    expect(server.workspace.listRecords('tickets')).toMatchObject([
      {description},
    ]),
  );
});

test('a restored draft can be discarded after a confirmation', async () => {
  const {services} = await typeNewTicket();
  await restartApp(services);
  await pressButton('Create');

  await pressButton('Discard draft');
  await pressButton('Discard');

  await waitFor(() =>
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(''),
  );
  expect(screen.queryByText('Draft restored.')).toBeNull();
});

test('a live update leaves the text in the editor alone', async () => {
  const {server, linkPath} = await renderTicketDetail();
  await pressButton('Edit');
  await fillField('Description', 'Cable swapped');

  await act(() =>
    server
      .createClient(adminUser)
      .patch(`/${linkPath}`, {version: 1, description: 'Their text'}),
  );
  await screen.findAllByText('Their text', {includeHiddenElements: true});

  expect(screen.getByLabelText('Description')).toHaveDisplayValue(
    'Cable swapped',
  );
});
