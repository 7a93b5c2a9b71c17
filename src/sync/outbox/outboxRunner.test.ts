import {buildFailedUpload} from '../../../test/factories';
import {enqueueCreate} from '../../../test/sync/enqueueCreate';
import {
  SITE_FIELDS,
  startScenario,
  ticket,
  TICKET_FIELDS,
} from '../../../test/sync/startScenario';
import {flushPromises} from '../../../test/sync/SyncDevice';
import {retryMutation} from '../editing/remedies';

jest.useFakeTimers();

const TEN_MINUTES_MS = 600_000;

test('replays offline writes in order, without a conflict with the user’s own', async () => {
  const {device, getServerTicket} = await startScenario();
  const {writes} = device.sync;
  await device.setConnected(false);
  const ticketId = enqueueCreate(device.sync, 'tickets', TICKET_FIELDS);
  writes.editRecord('tickets', ticketId, {title: 'Switch fan noisy'});
  writes.editRecord('tickets', ticketId, {priority: 'high'});
  writes.addComment(ticketId, 'Fan ordered');
  writes.closeTicket(ticketId, 'Replaced fan');
  await device.restart();

  await device.setConnected(true);

  expect(device.mutations).toEqual([]);
  expect(getServerTicket(ticketId)).toMatchObject({
    title: 'Switch fan noisy',
    priority: 'high',
    comments: [{body: 'Fan ordered'}],
    status: 'closed',
    version: 4,
  });
});

test('applies each write once when its response is dropped', async () => {
  const {server, device, getServerTicket} = await startScenario();
  const {writes} = device.sync;
  for (const route of ['POST /tickets', 'POST /comments', 'POST /costs']) {
    server.faults.dropResponse(route);
  }

  const ticketId = enqueueCreate(device.sync, 'tickets', TICKET_FIELDS);
  writes.addComment(ticketId, 'Fan ordered');
  writes.addCost(ticketId, {
    description: 'Fan',
    quantity: '1',
    unitPrice: '45.00',
    currency: 'EUR',
  });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(device.mutations).toEqual([]);
  expect(server.workspace.listRecords('tickets')).toHaveLength(2);
  expect(getServerTicket(ticketId)).toMatchObject({
    comments: [{body: 'Fan ordered'}],
    costTotal: '45.00',
  });
});

test.each([429, 502, 503, 504])(
  'retries status %i beyond five attempts',
  async status => {
    const {server, device, getServerTicket} = await startScenario();
    server.faults.failRequest('POST /comments', status, 12);

    device.sync.writes.addComment(ticket.id, 'Fan ordered');
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(getServerTicket().comments).toHaveLength(1);
  },
);

test('waits before it repeats a failed request', async () => {
  const {server, device} = await startScenario();
  server.faults.failRequest('POST /comments', 503, Infinity);

  device.sync.writes.addComment(ticket.id, 'Fan ordered');
  await jest.advanceTimersByTimeAsync(400);

  expect(server.listRequests('POST /comments')).toHaveLength(1);
});

test('gives up after five unexpected answers, and Retry uses the same key', async () => {
  const {server, device} = await startScenario();
  server.faults.failRequest('POST /comments', 500, 5);
  device.sync.writes.addComment(ticket.id, 'Fan ordered');
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
  const {id, rejection} = device.mutations[0]!;
  expect(rejection).toEqual({code: null});

  retryMutation(device.sync, id);
  await flushPromises();

  expect(device.mutations).toEqual([]);
  expect(
    server
      .listRequests('POST /comments')
      .map(request => request.idempotencyKey),
  ).toEqual(Array(6).fill(id));
});

test('pauses, and keeps the mutation, when the workspace is gone', async () => {
  const {server, device} = await startScenario();
  server.faults.refuseRequest('POST /comments', 'workspace_not_found');

  device.sync.writes.addComment(ticket.id, 'Fan ordered');
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(device.hasLostAccess).toBe(true);
  expect(device.mutations).toMatchObject([{rejection: null}]);
});

test('a rejection blocks what depends on its record, and nothing else', async () => {
  const {server, device, getServerTicket} = await startScenario();
  const {writes} = device.sync;
  server.faults.refuseRequest('POST /sites', 'validation_failed');

  const siteId = enqueueCreate(device.sync, 'sites', SITE_FIELDS);
  const ticketId = enqueueCreate(device.sync, 'tickets', {
    ...TICKET_FIELDS,
    siteId,
  });
  writes.addComment(ticketId, 'Blocked by a blocked create');
  writes.addComment(ticket.id, 'Unrelated');
  await flushPromises();

  expect(device.mutations).toMatchObject([
    {resource: 'sites', rejection: {code: 'validation_failed'}},
    {kind: 'create', wasSent: false},
    {kind: 'comment', wasSent: false},
  ]);
  expect(getServerTicket().comments).toMatchObject([{body: 'Unrelated'}]);
});

test('a Close waits for the ticket’s earlier uploads only', async () => {
  const {device, getServerTicket} = await startScenario();
  const earlierUpload = buildFailedUpload(ticket.id);
  const laterUpload = buildFailedUpload(ticket.id);
  device.setUploads([earlierUpload]);
  device.sync.writes.closeTicket(ticket.id, 'Replaced fan');
  device.setUploads([earlierUpload, laterUpload]);
  await flushPromises();
  expect(getServerTicket().status).toBe('open');

  device.setUploads([laterUpload]);
  await flushPromises();

  expect(getServerTicket().status).toBe('closed');
});

test('an upload may start once its parent’s create is accepted', async () => {
  const {device} = await startScenario();

  const ticketId = enqueueCreate(device.sync, 'tickets', TICKET_FIELDS);
  const upload = {id: 'photo', parentId: ticketId};
  expect(device.sync.canStartUpload(upload)).toBe(false);

  await flushPromises();
  expect(device.sync.canStartUpload(upload)).toBe(true);
});
