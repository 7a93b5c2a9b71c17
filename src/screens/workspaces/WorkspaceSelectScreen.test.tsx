import {screen} from '@testing-library/react-native';

import {
  adminUser,
  buildInvitation,
  buildTicket,
  newUser,
} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {createFakeServices} from '../../../test/fakeServices/createFakeServices';
import {fillField, pressButton} from '../../../test/interactions';
import {launchApp} from '../../../test/renderApp';
import {startRuntime} from '../../../test/startRuntime';
import {deleteMember} from '../../api/members';

const ticket = buildTicket({title: 'Printer jam'});

async function signInAsNewUser(server, linkPath?) {
  await launchApp(createFakeServices(server, newUser), linkPath);
  await pressButton('Sign in');
}

function createInvitingServer() {
  const server = new FakeServer({tickets: [ticket]});
  const invitation = buildInvitation({email: newUser.email});
  server.database.invitations.set(invitation.id, invitation);
  return server;
}

async function createDeviceWithDraft(server) {
  const services = createFakeServices(server, adminUser);
  const {runtime, workspace} = await startRuntime(server, services);
  workspace.writes.storeTextDraft('comment', ticket.id, 'Cable swapped');
  runtime.stop();
  return services;
}

async function submitWorkspaceName(name) {
  await pressButton('Create workspace');
  await fillField('Name', name);
  await pressButton('Create');
}

test('explains how to get a workspace to a user who has none', async () => {
  await signInAsNewUser(new FakeServer());

  expect(
    await screen.findByText(/ask an owner to invite new.user@example.test/),
  ).toBeOnTheScreen();
});

test('refuses a workspace name of one character', async () => {
  await signInAsNewUser(new FakeServer());

  await submitWorkspaceName(' A ');

  expect(
    await screen.findByText('Enter at least 2 characters.'),
  ).toBeOnTheScreen();
});

test('creates one workspace when the first response is lost', async () => {
  const server = new FakeServer();
  server.faults.dropResponse('POST /workspaces');
  await signInAsNewUser(server);
  await submitWorkspaceName('Test Lab');
  await screen.findByText(/No connection to the server/);

  await pressButton('Create');

  await screen.findByText('No tickets yet');
  expect(
    [...server.database.workspaces.values()].map(({name}) => name),
  ).toEqual(['Ops', 'Test Lab']);
});

test('opens the workspace of an accepted invitation', async () => {
  await signInAsNewUser(createInvitingServer());

  await pressButton('Join Ops');

  expect(await screen.findByText('Printer jam')).toBeOnTheScreen();
});

test('removes a declined invitation', async () => {
  await signInAsNewUser(createInvitingServer());

  await pressButton('Decline Ops');

  expect(await screen.findByText('No workspace yet')).toBeOnTheScreen();
});

test('marks a workspace that has unsent work', async () => {
  await launchApp(
    await createDeviceWithDraft(new FakeServer({tickets: [ticket]})),
  );

  await pressButton('Ops, switch workspace');

  expect(await screen.findByText('Unsent work')).toBeOnTheScreen();
});

test('shows the unsent work of a removed member', async () => {
  const server = new FakeServer({tickets: [ticket]});
  const services = await createDeviceWithDraft(server);
  await deleteMember(server.createClient(adminUser), adminUser.id);

  await launchApp(services);

  expect(await screen.findByText('Not sent: 1 draft.')).toBeOnTheScreen();
});

test('explains a link into a workspace of which the user is not a member', async () => {
  await signInAsNewUser(new FakeServer(), `tickets/${ticket.id}`);

  expect(
    await screen.findByText(/workspace that you are not a member of/),
  ).toBeOnTheScreen();
});
