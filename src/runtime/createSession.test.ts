import {waitFor} from '@testing-library/react-native';

import {
  adminUser,
  buildTicket,
  ownerUser,
  SERVER_URL,
  WORKSPACE_ID,
} from '../../test/factories';
import {FakeServer} from '../../test/fakeServer/FakeServer';
import {describeWorkspace} from '../../test/fakeServer/routes/accounts';
import {createFakeServices} from '../../test/fakeServices/createFakeServices';
import {launchRuntime, startRuntime} from '../../test/startRuntime';
import {deleteMember} from '../api/members';

const ticket = buildTicket({title: 'North ticket'});

async function startDevice(user = ownerUser) {
  const server = new FakeServer({tickets: [ticket]});
  const services = createFakeServices(server, user);
  return {server, services, ...(await startRuntime(server, services))};
}

function restartDevice({runtime, services}) {
  runtime.stop();
  return launchRuntime(services);
}

async function expireSession({server, workspace}) {
  server.database.revokeSessions(ownerUser);
  await workspace.pullChanges();
}

const getAccount = runtime =>
  runtime.session.activeAccountStore.getState().account;
const getWorkspace = runtime =>
  getAccount(runtime).activeWorkspaceStore.getState().runtime;
const listTitles = workspace =>
  workspace.records.listRecords('tickets').map(({title}) => title);

function readStoredText({keyValueStorage}) {
  return [...keyValueStorage.stores.values()]
    .flatMap(store => store.getAllKeys().map(store.getString))
    .join();
}

test('opens the cached tickets on a cold start in airplane mode', async () => {
  const device = await startDevice();
  device.services.connectivity.setConnected(false);

  const runtime = await restartDevice(device);
  await getWorkspace(runtime).pullChanges();

  expect(listTitles(getWorkspace(runtime))).toEqual(['North ticket']);
});

test('stays signed in when the refresh returns 503', async () => {
  const device = await startDevice();
  device.services.auth.refreshTokens.mockRejectedValue(new Error('status 503'));

  const runtime = await restartDevice(device);
  await getWorkspace(runtime).pullChanges();

  expect(runtime.session.store.getState()).toEqual({
    serverUrl: SERVER_URL,
    user: ownerUser,
    hasExpired: false,
  });
});

test('ends the session when the refresh token is refused', async () => {
  const device = await startDevice();

  await expireSession(device);

  expect(device.runtime.session.store.getState()).toEqual({
    serverUrl: SERVER_URL,
    user: null,
    hasExpired: true,
  });
});

test('restores a draft for the same user after an expired session', async () => {
  const device = await startDevice();
  device.workspace.writes.storeTextDraft('comment', ticket.id, 'Cable swapped');
  await expireSession(device);

  const {workspace} = await startRuntime(device.server, device.services);

  expect(workspace.countUnsentWork().draftCount).toBe(1);
});

test('does not give a draft to the next user of the device', async () => {
  const {server, services, workspace} = await startDevice();
  workspace.writes.storeTextDraft('comment', ticket.id, 'Cable swapped');
  await expireSession({server, workspace});
  services.auth.signIn.mockResolvedValue({
    status: 'signedIn',
    tokens: server.database.issueTokens(adminUser),
  });

  const nextSession = await startRuntime(server, services);

  expect(nextSession.workspace.countUnsentWork().draftCount).toBe(0);
});

test('sends the outbox once the user has signed in again', async () => {
  const {server, services, workspace} = await startDevice();
  workspace.writes.addComment(ticket.id, 'Cable swapped');
  await expireSession({server, workspace});

  await startRuntime(server, services);

  await waitFor(() =>
    expect(
      server.workspace.getRecord('tickets', ticket.id).comments,
    ).toMatchObject([{body: 'Cable swapped'}]),
  );
});

test('deletes all local data of the user on an offline sign-out', async () => {
  const {services, runtime, workspace} = await startDevice();
  services.connectivity.setConnected(false);
  workspace.writes.addComment(ticket.id, 'Cable swapped');

  await runtime.session.signOut(getAccount(runtime));

  expect(readStoredText(services)).not.toMatch(
    /North ticket|Cable swapped|owner@example|Ops/,
  );
  await expect(services.secrets.getSecret('refreshToken')).resolves.toBeNull();
});

test('revokes the refresh token on sign-out', async () => {
  const {server, runtime} = await startDevice();

  await runtime.session.signOut(getAccount(runtime));

  expect(server.database.refreshTokens.size).toBe(0);
});

test('shows only the selected workspace after a late response and a restart', async () => {
  const device = await startDevice();
  const south = device.server.database.addWorkspace('South', ownerUser);
  south.seedRecords({
    tickets: [buildTicket({workspaceId: south.id, title: 'South ticket'})],
  });
  const delay = device.server.faults.delayResponse('GET /changes');
  const northPull = device.workspace.pullChanges();
  await delay.arrival;

  getAccount(device.runtime).workspaces.selectWorkspace(
    describeWorkspace(south, ownerUser),
  );
  await getWorkspace(device.runtime).pullChanges();
  delay.release();
  await northPull;
  const runtime = await restartDevice(device);

  expect(listTitles(getWorkspace(runtime))).toEqual(['South ticket']);
});

test('deletes the cache of a removed member at the next contact', async () => {
  const {server, services, workspace} = await startDevice(adminUser);

  await deleteMember(server.createClient(ownerUser), adminUser.id);
  await workspace.pullChanges();

  expect(readStoredText(services)).not.toContain('North ticket');
});

test('keeps the unsent work of a removed member', async () => {
  const {server, runtime, workspace} = await startDevice(adminUser);
  workspace.writes.storeTextDraft('comment', ticket.id, 'Cable swapped');

  await deleteMember(server.createClient(ownerUser), adminUser.id);
  await workspace.pullChanges();

  expect(
    getAccount(runtime).openWorkspace(WORKSPACE_ID).countUnsentWork()
      .draftCount,
  ).toBe(1);
});
