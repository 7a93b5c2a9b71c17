import {buildSite} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {
  asset,
  site,
  startScenario,
  ticket,
} from '../../../test/sync/startScenario';
import {flushPromises, startDevice} from '../../../test/sync/SyncDevice';
import {UnexpectedResponseError} from '../../api/errors';

jest.useFakeTimers();

test('serves every record after a restart without a network', async () => {
  const {device, getShownTicket} = await startScenario();
  await device.setConnected(false);

  await device.restart();

  expect(getShownTicket()).toEqual(ticket);
  expect(device.sync.records.listRecords('assets')).toEqual([asset]);
});

test('receives a comment and a deletion that happened while disconnected', async () => {
  const {device, otherClient, getShownTicket} = await startScenario();
  await device.setConnected(false);
  await otherClient.post('/comments', {ticketId: ticket.id, body: 'On my way'});
  await otherClient.delete(`/assets/${asset.id}`);
  await jest.advanceTimersByTimeAsync(600_000);

  await device.setConnected(true);

  expect(getShownTicket()?.comments).toMatchObject([{body: 'On my way'}]);
  expect(device.sync.records.listRecords('assets')).toEqual([]);
});

test('counts as loaded only after the last page, and resumes an interrupted first pull', async () => {
  const server = new FakeServer({
    sites: [buildSite(), buildSite(), buildSite()],
  });
  server.workspace.feedPageSize = 3;
  server.faults.dropRequest(({query}) => query.has('cursor'), Infinity);
  const device = await startDevice(server);
  expect(device.sync.cache.getPosition()?.hasLoaded).toBe(false);

  server.faults.clearFaults();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(device.sync.cache.getPosition()?.hasLoaded).toBe(true);
  expect(device.sync.records.listRecords('sites')).toHaveLength(3);
});

test('reloads the cache from the start when the cursor has expired', async () => {
  const {server, device} = await startScenario();
  device.sync.cache.putRecord('sites', buildSite({name: 'Lost in a restore'}));
  server.workspace.expireCursors();

  await device.sync.pullChanges();

  expect(device.sync.records.listRecords('sites')).toEqual([site]);
});

test('keeps the cache when a captive portal answers', async () => {
  const {server, device, getShownTicket} = await startScenario();
  server.faults.failRequest('GET /changes', 200);

  await device.sync.pullChanges();

  expect(device.sync.pullStore.getState().pullError).toBeInstanceOf(
    UnexpectedResponseError,
  );
  expect(getShownTicket()).toEqual(ticket);
});

test('merges the calls made during a pull into one further pull', async () => {
  const {server, device} = await startScenario();
  const delay = server.faults.delayResponse('GET /changes');
  void device.sync.pullChanges();
  await delay.arrival;
  const requestCount = server.listRequests('GET /changes').length;

  const pulls = [1, 2, 3].map(() => device.sync.pullChanges());
  delay.release();
  await Promise.all(pulls);

  expect(server.listRequests('GET /changes')).toHaveLength(requestCount + 1);
});

test('stores no response that arrives after the workspace was left', async () => {
  const {server, device} = await startScenario();
  const delay = server.faults.delayResponse('GET /changes');
  await device.sync.clearCache();
  await delay.arrival;

  device.sync.stop();
  delay.release();
  await flushPromises();

  expect(device.storage.cacheStore.getAllKeys()).toEqual([]);
});

test('reports lost access', async () => {
  const {server, device} = await startScenario();
  server.faults.refuseRequest('GET /changes', 'workspace_not_found');

  await device.sync.pullChanges();

  expect(device.hasLostAccess).toBe(true);
});
