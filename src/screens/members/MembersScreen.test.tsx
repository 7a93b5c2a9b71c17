import {act, screen, waitFor} from '@testing-library/react-native';

import {
  adminUser,
  buildInvitation,
  newUser,
  ownerUser,
  SERVER_URL,
} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {createFakeServices} from '../../../test/fakeServices/createFakeServices';
import {fillField, pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';

async function openMembers(user = ownerUser) {
  const server = new FakeServer();
  const invitation = buildInvitation({email: 'invited@example.test'});
  server.database.invitations.set(invitation.id, invitation);
  await renderApp(server, {services: createFakeServices(server, user)});
  await pressButton('More');
  await pressButton('Members 2');
  return server;
}

async function submitInvitation(email) {
  await pressButton('Invite member');
  await fillField('Email address', email);
  await pressButton('Send invitation');
}

test.each([
  ' night.shift@example.test ',
  'Shift, Night <night.shift@example.test>; ',
])('lists the address that was invited as "%s"', async text => {
  await openMembers();

  await submitInvitation(text);

  expect(
    await screen.findByRole('button', {
      name: 'Actions for night.shift@example.test',
    }),
  ).toBeOnTheScreen();
});

test("refuses a member's address in another letter case", async () => {
  await openMembers();

  await submitInvitation('Admin@Example.test');

  expect(
    await screen.findByText('This person is already a member.'),
  ).toBeOnTheScreen();
});

test('keeps the typed address when the invitation cannot be sent', async () => {
  const server = await openMembers();
  server.faults.dropRequest('POST /invitations');

  await submitInvitation('night.shift@example.test');

  await screen.findByText(/No connection to the server/);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
    'night.shift@example.test',
  );
});

test('removes an invitation from the list when it is accepted', async () => {
  const server = await openMembers();
  await submitInvitation(newUser.email);
  await screen.findByLabelText(`Actions for ${newUser.email}`);
  const invitationId = [...server.database.invitations.keys()].at(-1);

  await act(() =>
    server
      .createClient(newUser)
      .post(`/invitations/${invitationId}/accept`, null, {baseURL: SERVER_URL}),
  );

  await screen.findByText('3 members');
  await waitFor(() =>
    expect(screen.getAllByText(newUser.email).length).toBe(1),
  );
});

test('resends an invitation', async () => {
  const server = await openMembers();

  await pressButton('Actions for invited@example.test');
  await pressButton('Resend invitation');

  await screen.findByText('Invitation sent again');
  expect(server.listRequests('POST /invitations')).toHaveLength(1);
});

test('revokes an invitation after confirmation', async () => {
  const server = await openMembers();

  await pressButton('Actions for invited@example.test');
  await pressButton('Revoke invitation');
  await pressButton('Revoke');

  await screen.findByText('Invitation revoked');
  expect(server.database.invitations.size).toBe(0);
});

test('makes a member an owner', async () => {
  const server = await openMembers();

  await pressButton('Actions for Network Admin');
  await pressButton('Make owner');

  await screen.findByText('Network Admin is now an owner');
  expect(server.workspace.findRole(adminUser.id)).toBe('owner');
});

test('drops a removed member from the list', async () => {
  await openMembers();

  await pressButton('Actions for Network Admin');
  await pressButton('Remove from workspace');
  await pressButton('Remove');

  await screen.findByText('Network Admin was removed');
  expect(screen.queryByText(adminUser.email)).toBeNull();
});

test('explains why the last owner cannot leave', async () => {
  await openMembers();

  await pressButton('Actions for Workspace Owner');
  await pressButton('Leave workspace');
  await pressButton('Leave');

  expect(
    await screen.findByText(/A workspace needs an owner/),
  ).toBeOnTheScreen();
});

test('returns to Workspace select after leaving', async () => {
  await openMembers(adminUser);

  await pressButton('Actions for Network Admin');
  await pressButton('Leave workspace');
  await pressButton('Leave');

  expect(await screen.findByText('No workspace yet')).toBeOnTheScreen();
});

test('shows an administrator the list without the controls of an owner', async () => {
  await openMembers(adminUser);

  expect(await screen.findByText(ownerUser.email)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {
      name: /Invite member|Actions for Workspace Owner/,
    }),
  ).toBeNull();
});
