import {enqueueCreate} from '../../test/sync/enqueueCreate';
import {
  startScenario,
  ticket,
  TICKET_FIELDS,
} from '../../test/sync/startScenario';
import {flushPromises} from '../../test/sync/SyncDevice';

jest.useFakeTimers();

test('an incoming change keeps the identity of other records and lists', async () => {
  const {device, otherClient} = await startScenario();
  const {records} = device.sync;
  const listedTicket = records.getListedRecord('tickets', ticket.id);
  const assets = records.listRecords('assets');

  await otherClient.post('/tickets', {title: 'VPN down'});
  await flushPromises();

  expect(records.listRecords('tickets')).toHaveLength(2);
  expect(records.listRecords('tickets')).toContain(listedTicket);
  expect(records.listRecords('assets')).toBe(assets);
});

test('a pending record keeps its identity when another mutation is queued', async () => {
  const {device, editTicket, getShownTicket} = await startScenario();
  await device.setConnected(false);
  editTicket({priority: 'high'});
  const pendingTicket = getShownTicket();

  enqueueCreate(device.sync, 'tickets', TICKET_FIELDS);

  expect(getShownTicket()).toBe(pendingTicket);
});

test('lists a create once while both the cache and the outbox hold it', async () => {
  const {server, device} = await startScenario();
  server.faults.dropResponse('POST /tickets', Infinity);

  enqueueCreate(device.sync, 'tickets', TICKET_FIELDS);
  await flushPromises();

  expect(device.mutations).toHaveLength(1);
  expect(device.sync.records.listRecords('tickets')).toMatchObject([
    {number: 1},
    {number: 2},
  ]);
});
