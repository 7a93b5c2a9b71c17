import {buildFailedUpload} from '../../../test/factories';
import {queuePhoto} from '../../../test/pickers';
import {enqueueCreate} from '../../../test/sync/enqueueCreate';
import {
  asset,
  SITE_FIELDS,
  startScenario,
  ticket,
  TICKET_FIELDS,
} from '../../../test/sync/startScenario';
import {flushPromises} from '../../../test/sync/SyncDevice';
import {discardMutation, recreateRecord, retryMutation} from './remedies';

jest.useFakeTimers();

test('Retry sends a rejected mutation under a new key', async () => {
  const {device, otherClient, closeAsOtherUser, getServerTicket} =
    await startScenario();
  await closeAsOtherUser('Their fix');
  device.sync.writes.addComment(ticket.id, 'Still jams');
  await flushPromises();
  await otherClient.post(`/tickets/${ticket.id}/reopen`, {version: 2});

  retryMutation(device.sync, device.mutations[0]!.id);
  await flushPromises();

  expect(getServerTicket().comments).toMatchObject([{body: 'Still jams'}]);
});

test('Reopen goes ahead of the comment that a closed ticket refused', async () => {
  const {device, closeAsOtherUser, getServerTicket} = await startScenario();
  await closeAsOtherUser('Their fix');
  device.sync.writes.addComment(ticket.id, 'Still jams');
  await flushPromises();

  device.sync.writes.reopenTicket(ticket.id);
  await flushPromises();

  expect(device.mutations).toEqual([]);
  expect(getServerTicket()).toMatchObject({
    status: 'open',
    comments: [{body: 'Still jams'}],
  });
});

test('a Close behind a refused comment does not conflict with the Reopen', async () => {
  const {device, closeAsOtherUser, getServerTicket} = await startScenario();
  await device.setConnected(false);
  device.sync.writes.addComment(ticket.id, 'Still jams');
  device.sync.writes.closeTicket(ticket.id, 'Replaced roller');
  await closeAsOtherUser('Their fix');
  await device.setConnected(true);

  device.sync.writes.reopenTicket(ticket.id);
  await flushPromises();

  expect(device.mutations).toEqual([]);
  expect(getServerTicket().resolution).toBe('Replaced roller');
});

test('an edit behind a refused comment still conflicts with an edit before the Close', async () => {
  const {device, otherClient} = await startScenario();
  await device.setConnected(false);
  device.sync.writes.addComment(ticket.id, 'Still jams');
  device.sync.writes.editRecord('tickets', ticket.id, {title: 'My title'});
  await otherClient.patch(`/tickets/${ticket.id}`, {
    version: 1,
    title: 'Their title',
  });
  await otherClient.post(`/tickets/${ticket.id}/close`, {
    version: 2,
    resolution: 'Their fix',
  });
  await device.setConnected(true);

  device.sync.writes.reopenTicket(ticket.id);
  await flushPromises();

  expect(device.mutations).toMatchObject([
    {kind: 'edit', rejection: {code: 'stale_version'}},
  ]);
});

test('discarding a create discards its dependents and their uploads, and nothing else', async () => {
  const {device} = await startScenario();
  const {writes} = device.sync;
  await device.setConnected(false);
  const siteId = enqueueCreate(device.sync, 'sites', SITE_FIELDS);
  const ticketId = enqueueCreate(device.sync, 'tickets', {
    ...TICKET_FIELDS,
    siteId,
  });
  writes.addComment(ticketId, 'Depends on the new ticket');
  writes.addComment(ticket.id, 'Unrelated');
  device.setUploads([ticketId, ticket.id].map(buildFailedUpload));

  discardMutation(device.sync, device.mutations[0]!.id);

  expect(device.mutations).toMatchObject([{fields: {body: 'Unrelated'}}]);
  expect(device.uploads).toMatchObject([{parentId: ticket.id}]);
});

test('a mutation whose request is on its way cannot be discarded', async () => {
  const {server, device, editTicket} = await startScenario();
  const delay = server.faults.delayResponse(/^PATCH/);
  editTicket({priority: 'high'});
  await delay.arrival;

  expect(discardMutation(device.sync, device.mutations[0]!.id)).toBe(false);
  expect(device.mutations).toHaveLength(1);
});

test('creates a deleted record again with all pending edits', async () => {
  const {server, device, otherClient} = await startScenario();
  await device.setConnected(false);
  device.sync.writes.editRecord('assets', asset.id, {notes: 'Fan replaced'});
  device.sync.writes.editRecord('assets', asset.id, {status: 'in_use'});
  await otherClient.delete(`/assets/${asset.id}`);
  await device.setConnected(true);

  recreateRecord(device.sync, device.mutations[0]!);
  await flushPromises();

  expect(device.mutations).toEqual([]);
  expect(server.workspace.listRecords('assets')).toMatchObject([
    {name: 'Core switch', notes: 'Fan replaced', status: 'in_use'},
  ]);
});

test('a waiting ticket is linked to the asset that was created again', async () => {
  const {server, device, otherClient, getServerTicket} = await startScenario();
  await device.setConnected(false);
  device.sync.writes.editRecord('assets', asset.id, {notes: 'Fan replaced'});
  device.sync.writes.editRecord('tickets', ticket.id, {assetId: asset.id});
  await otherClient.delete(`/assets/${asset.id}`);
  await device.setConnected(true);

  recreateRecord(device.sync, device.mutations[0]!);
  await flushPromises();

  expect(device.mutations).toEqual([]);
  expect(server.workspace.listRecords('assets')).toMatchObject([
    {id: getServerTicket().assetId},
  ]);
});

test('an unsent document goes to the asset that was created again', async () => {
  const {server, device, otherClient} = await startScenario();
  await device.setConnected(false);
  device.sync.writes.editRecord('assets', asset.id, {notes: 'Fan replaced'});
  queuePhoto(device.services, 'label.jpg');
  await device.sync.uploads.selectFiles(
    {parentType: 'asset', parentId: asset.id},
    'camera',
  );
  await otherClient.delete(`/assets/${asset.id}`);
  await device.setConnected(true);

  recreateRecord(device.sync, device.mutations[0]!);
  await flushPromises();

  expect(server.workspace.listRecords('assets')).toMatchObject([
    {files: [{fileName: 'label.jpg'}]},
  ]);
});

test('discarding a Close discards the Reopen behind it', async () => {
  const {device} = await startScenario();
  await device.setConnected(false);
  device.sync.writes.closeTicket(ticket.id, 'Replaced roller');
  device.sync.writes.reopenTicket(ticket.id);

  discardMutation(device.sync, device.mutations[0]!.id);

  expect(device.mutations).toEqual([]);
});
