import {adminUser} from '../../../test/factories';
import {startScenario, ticket} from '../../../test/sync/startScenario';
import {flushPromises} from '../../../test/sync/SyncDevice';
import {keepMyChanges, reloadTheirChanges} from './resolveConflict';

jest.useFakeTimers();

/** Both change the title. The user also changes the priority, in a second edit, and the other the description. */
async function startTitleConflict() {
  const scenario = await startScenario();
  const {device, editTicket, editAsOtherUser} = scenario;
  await device.setConnected(false);
  editTicket({title: 'My title'});
  editTicket({priority: 'high'});
  await editAsOtherUser('tickets', ticket.id, {
    title: 'Their title',
    description: 'Their text',
  });
  await device.setConnected(true);
  return {...scenario, conflict: device.findConflict(device.mutations[0]!)!};
}

async function startCloseConflict() {
  const scenario = await startScenario();
  const {device, closeAsOtherUser, getServerTicket} = scenario;
  device.sync.writes.storeTextDraft('resolution', ticket.id, 'My fix');
  await closeAsOtherUser('Their fix');
  const theirClosedAt = getServerTicket().closedAt;
  jest.setSystemTime(Date.now() + 5_000);
  device.sync.writes.closeTicket(ticket.id, 'My fix');
  await flushPromises();
  return {
    ...scenario,
    theirClosedAt,
    conflict: device.findConflict(device.mutations[0]!)!,
  };
}

test('a conflict names the other user, their changes and both values', async () => {
  const {conflict} = await startTitleConflict();

  expect(conflict).toMatchObject({
    editorIds: [adminUser.id],
    changedFieldNames: ['title', 'description'],
    fieldConflicts: [
      {name: 'title', theirValue: 'Their title', myValue: 'My title'},
    ],
  });
});

test('Keep mine sends all pending edits, and keeps their other fields', async () => {
  const {device, conflict, getServerTicket} = await startTitleConflict();

  keepMyChanges(device.sync, conflict);
  await flushPromises();

  expect(getServerTicket()).toMatchObject({
    title: 'My title',
    priority: 'high',
    description: 'Their text',
  });
});

test('Keep mine does not overwrite a change made after the conflict was shown', async () => {
  const {device, conflict, editAsOtherUser, getServerTicket} =
    await startTitleConflict();
  await editAsOtherUser('tickets', ticket.id, {title: 'Their second title'});

  keepMyChanges(device.sync, conflict);
  await flushPromises();

  expect(getServerTicket().title).toBe('Their second title');
});

test('Reload takes their value and keeps the edits to other fields', async () => {
  const {device, conflict, getServerTicket} = await startTitleConflict();

  reloadTheirChanges(device.sync, conflict);
  await flushPromises();

  expect(device.mutations).toEqual([]);
  expect(getServerTicket()).toMatchObject({
    title: 'Their title',
    priority: 'high',
  });
});

test('Undo restores the dropped value after the other edits were sent', async () => {
  const {device, conflict, getServerTicket} = await startTitleConflict();
  const undoReload = reloadTheirChanges(device.sync, conflict);
  await flushPromises();

  undoReload();
  await flushPromises();

  expect(getServerTicket()).toMatchObject({
    title: 'My title',
    priority: 'high',
  });
});

test('Undo raises a new conflict if the field has changed again', async () => {
  const {device, conflict, editAsOtherUser} = await startTitleConflict();
  const undoReload = reloadTheirChanges(device.sync, conflict);
  await flushPromises();
  await editAsOtherUser('tickets', ticket.id, {title: 'Their second title'});

  undoReload();
  await flushPromises();

  expect(device.findConflict(device.mutations[0]!)?.fieldConflicts).toEqual([
    {name: 'title', theirValue: 'Their second title', myValue: 'My title'},
  ]);
});

test('the second Close of one version is rejected, and the first resolution stays', async () => {
  const {conflict, theirClosedAt, getServerTicket} = await startCloseConflict();

  expect(getServerTicket()).toMatchObject({
    resolution: 'Their fix',
    closedAt: theirClosedAt,
  });
  expect(conflict.fieldConflicts).toEqual([
    {name: 'resolution', theirValue: 'Their fix', myValue: 'My fix'},
  ]);
});

test('Keep mine reopens a ticket that the other user has closed', async () => {
  const {device, conflict, getServerTicket} = await startCloseConflict();

  keepMyChanges(device.sync, conflict);
  await flushPromises();

  expect(getServerTicket()).toMatchObject({
    status: 'closed',
    resolution: 'My fix',
    version: 4,
  });
});

test('Reload drops a Start that the other user has made redundant', async () => {
  const {device, editAsOtherUser} = await startScenario();
  await device.setConnected(false);
  device.sync.writes.startTicket(ticket.id);
  await editAsOtherUser('tickets', ticket.id, {assigneeId: adminUser.id});
  await device.setConnected(true);

  reloadTheirChanges(device.sync, device.findConflict(device.mutations[0]!)!);

  expect(device.mutations).toEqual([]);
});

test('Keep mine reopens and starts a ticket that was closed before the Start arrived', async () => {
  const {device, closeAsOtherUser, getServerTicket} = await startScenario();
  await device.setConnected(false);
  device.sync.writes.startTicket(ticket.id);
  await closeAsOtherUser('Their fix');
  await device.setConnected(true);

  keepMyChanges(device.sync, device.findConflict(device.mutations[0]!)!);
  await flushPromises();

  expect(getServerTicket().status).toBe('in_progress');
});
