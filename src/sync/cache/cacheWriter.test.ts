import {asset, startScenario, ticket} from '../../../test/sync/startScenario';
import {flushPromises} from '../../../test/sync/SyncDevice';

jest.useFakeTimers();

test('a late pull does not restore a deleted record', async () => {
  const {server, device, editAsOtherUser} = await startScenario();
  const delay = server.faults.delayResponse('GET /changes');
  await editAsOtherUser('assets', asset.id, {name: 'Edge switch'});
  server.faults.dropRequest('GET /changes', Infinity);

  const deletion = device.sync.deleteRecord('assets', asset.id);
  await flushPromises();
  delay.release();
  await deletion;
  await flushPromises();

  expect(device.sync.records.listRecords('assets')).toEqual([]);
});

test('a late pull does not replace an accepted edit', async () => {
  const {server, otherClient, editTicket, getShownTicket} =
    await startScenario();
  const delay = server.faults.delayResponse('GET /changes');
  await otherClient.post('/comments', {ticketId: ticket.id, body: 'On my way'});
  await delay.arrival;
  server.faults.dropRequest('GET /changes', Infinity);

  editTicket({title: 'Tray 2 jams'});
  await flushPromises();
  delay.release();
  await flushPromises();

  expect(getShownTicket()).toMatchObject({title: 'Tray 2 jams', version: 2});
});

test('a refused delete keeps the record and rejects with the reason', async () => {
  const {device} = await startScenario();

  await expect(
    device.sync.deleteRecord('sites', asset.siteId),
  ).rejects.toMatchObject({
    body: {code: 'record_in_use'},
  });

  expect(device.sync.records.listRecords('sites')).toHaveLength(1);
});

test('clearing the cache keeps the outbox and the drafts', async () => {
  const {device, editTicket} = await startScenario();
  await device.setConnected(false);
  editTicket({title: 'Tray 2 jams'});
  device.sync.writes.storeTextDraft('comment', ticket.id, 'Cable swapped');

  await device.sync.clearCache();
  await device.restart();

  expect(device.storage.cacheStore.getAllKeys()).toEqual([]);
  expect(device.mutations).toMatchObject([{fields: {title: 'Tray 2 jams'}}]);
  expect(device.sync.drafts.getState().drafts).toMatchObject([
    {values: {text: 'Cable swapped'}},
  ]);
});
