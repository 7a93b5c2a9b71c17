import {buildFailedUpload, ownerUser} from '../../../test/factories';
import {enqueueCreate} from '../../../test/sync/enqueueCreate';
import {
  SITE_FIELDS,
  startScenario,
  ticket,
  TICKET_FIELDS,
} from '../../../test/sync/startScenario';
import {flushPromises} from '../../../test/sync/SyncDevice';
import {openEditSession} from './editSession';

jest.useFakeTimers();

test('restores the drafts of two tickets and a new asset after a restart', async () => {
  const {device} = await startScenario();
  const secondId = enqueueCreate(device.sync, 'tickets', TICKET_FIELDS);
  const openSessions = () => [
    openEditSession(device.sync, 'tickets', ticket.id),
    openEditSession(device.sync, 'tickets', secondId),
    openEditSession(device.sync, 'assets'),
  ];
  const values = [{title: 'First'}, {title: 'Second'}, {name: 'Loan laptop'}];
  openSessions().forEach((session, index) =>
    session.storeValues(values[index]!),
  );

  await device.restart();

  expect(openSessions().map(session => session.restoredValues)).toEqual(values);
});

test('a new record keeps its ID across a restart, even with nothing typed', async () => {
  const {device} = await startScenario();
  const {recordId, storeValues} = openEditSession(device.sync, 'tickets');
  storeValues({});

  await device.restart();

  expect(openEditSession(device.sync, 'tickets').recordId).toBe(recordId);
});

test('a crash between the two writes of Save leaves one record and no draft', async () => {
  const {server, device} = await startScenario();
  const session = openEditSession(device.sync, 'tickets');
  session.storeValues({title: 'VPN down'});

  device.crashAfterWrites(1);
  session.saveFields({...TICKET_FIELDS, title: 'VPN down'});
  await device.restart();

  expect(server.workspace.listRecords('tickets')).toHaveLength(2);
  expect(device.sync.drafts.getState().drafts).toEqual([]);
});

test('sends only the changed fields', async () => {
  const {server, device} = await startScenario();

  openEditSession(device.sync, 'tickets', ticket.id).saveFields({
    ...TICKET_FIELDS,
    priority: 'high',
  });
  await flushPromises();

  expect(server.listRequests(/^PATCH/)[0]?.body).toEqual({
    priority: 'high',
    version: 1,
  });
});

test('queues nothing for an unchanged form', async () => {
  const {device} = await startScenario();

  openEditSession(device.sync, 'tickets', ticket.id).saveFields(TICKET_FIELDS);

  expect(device.mutations).toEqual([]);
});

test('does not overwrite a change that arrived while the editor was open', async () => {
  const {device, editAsOtherUser, getServerTicket} = await startScenario();
  const session = openEditSession(device.sync, 'tickets', ticket.id);
  await editAsOtherUser('tickets', ticket.id, {title: 'Their title'});

  session.saveFields({...TICKET_FIELDS, title: 'My title'});
  await flushPromises();

  expect(getServerTicket().title).toBe('Their title');
  expect(device.mutations).toMatchObject([
    {rejection: {code: 'stale_version'}},
  ]);
});

test('a draft does not conflict with the user’s own later change', async () => {
  const {device, getServerTicket} = await startScenario();
  const session = openEditSession(device.sync, 'tickets', ticket.id);
  session.storeValues({});
  device.sync.writes.startTicket(ticket.id);
  await flushPromises();

  session.saveFields({...TICKET_FIELDS, title: 'My title'});
  await flushPromises();

  expect(getServerTicket()).toMatchObject({
    title: 'My title',
    assigneeId: ownerUser.id,
  });
});

test('a correction replaces the rejected create, and waits for a site that was created later', async () => {
  const {device, getServerTicket} = await startScenario();
  const {writes} = device.sync;
  const ticketId = enqueueCreate(device.sync, 'tickets', {
    ...TICKET_FIELDS,
    siteId: 'deleted-site',
  });
  writes.addComment(ticketId, 'Fan ordered');
  await flushPromises();
  await device.setConnected(false);

  const siteId = enqueueCreate(device.sync, 'sites', SITE_FIELDS);
  openEditSession(device.sync, 'tickets', ticketId).saveFields({
    ...TICKET_FIELDS,
    siteId,
  });
  await device.setConnected(true);

  expect(device.mutations).toEqual([]);
  expect(getServerTicket(ticketId)).toMatchObject({
    siteId,
    version: 1,
    comments: [{body: 'Fan ordered'}],
  });
});

test('two stacked editors for a new ticket create two tickets', async () => {
  const {server, device} = await startScenario();
  const lowerSession = openEditSession(device.sync, 'tickets');
  lowerSession.storeValues({title: 'Lower editor'});
  const upperSession = openEditSession(device.sync, 'tickets');

  upperSession.saveFields({...TICKET_FIELDS, title: 'Upper editor'});
  lowerSession.saveFields({...TICKET_FIELDS, title: 'Lower editor'});
  await flushPromises();

  expect(server.workspace.listRecords('tickets')).toHaveLength(3);
});

test('discarding a new record’s draft discards its uploads', async () => {
  const {device} = await startScenario();
  const session = openEditSession(device.sync, 'tickets');
  device.setUploads([buildFailedUpload(session.recordId)]);

  session.discardDraft();

  expect(device.uploads).toEqual([]);
});
