import {startScenario, ticket} from '../../test/sync/startScenario';
import {flushPromises} from '../../test/sync/SyncDevice';

jest.useFakeTimers();

test('shows a change that the socket announces', async () => {
  const {editAsOtherUser, getShownTicket} = await startScenario();

  await editAsOtherUser('tickets', ticket.id, {priority: 'high'});

  expect(getShownTicket()?.priority).toBe('high');
});

test('polls at least every 60 s while the socket is down', async () => {
  const {device, editAsOtherUser, getShownTicket} = await startScenario();
  device.network.acceptsSockets = false;
  device.network.closeSockets();
  await jest.advanceTimersByTimeAsync(600_000);
  await editAsOtherUser('tickets', ticket.id, {priority: 'high'});
  expect(getShownTicket()?.priority).toBe('normal');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getShownTicket()?.priority).toBe('high');
});

test('opens the socket again after it was closed', async () => {
  const {device, editAsOtherUser, getShownTicket} = await startScenario();
  device.network.closeSockets();
  await jest.advanceTimersByTimeAsync(1_000);

  await editAsOtherUser('tickets', ticket.id, {priority: 'high'});

  expect(getShownTicket()?.priority).toBe('high');
});

test('replaces a socket that has missed its heartbeats', async () => {
  const {device} = await startScenario();
  const openSocket = jest.spyOn(device.network, 'openSocket');

  await jest.advanceTimersByTimeAsync(61_000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});

test('closes the socket in the background, and pulls on return', async () => {
  const {device, editAsOtherUser, getShownTicket} = await startScenario();
  device.sync.setForeground(false);
  await editAsOtherUser('tickets', ticket.id, {priority: 'high'});
  expect(getShownTicket()?.priority).toBe('normal');

  device.sync.setForeground(true);
  await flushPromises();

  expect(getShownTicket()?.priority).toBe('high');
});

test('leaves no timer running after stop', async () => {
  jest.clearAllTimers();
  const {server, device, editTicket} = await startScenario();
  server.faults.dropRequest(/./, Infinity);
  editTicket({priority: 'high'});
  await device.sync.pullChanges();
  await flushPromises();

  device.sync.stop();
  await flushPromises();

  expect(jest.getTimerCount()).toBe(0);
});

test('finds the server reachable again after one failed request that nothing repeats', async () => {
  const {server, device} = await startScenario();
  server.faults.dropRequest(/^GET \/tickets/);
  await expect(device.sync.fetchTicket(ticket.id)).rejects.toThrow();
  expect(device.connectionStore.getState().isServerReachable).toBe(false);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(device.connectionStore.getState().isServerReachable).toBe(true);
});
