import {milliseconds} from 'date-fns/milliseconds';

import {buildFailedUpload} from '../../../test/factories';
import {startScenario, ticket} from '../../../test/sync/startScenario';
import type {SyncDevice} from '../../../test/sync/SyncDevice';

jest.useFakeTimers();

async function startWithClosedTicket(): Promise<SyncDevice> {
  const {device, closeAsOtherUser} = await startScenario();
  await closeAsOtherUser('Replaced roller');
  await device.setConnected(false);
  return device;
}

async function countTicketsAfter(
  device: SyncDevice,
  days: number,
): Promise<number> {
  jest.setSystemTime(Date.now() + milliseconds({days}));
  await device.restart();
  return device.sync.cache.listRecords('tickets').length;
}

test('evicts a closed ticket 30 days after it was stored', async () => {
  const device = await startWithClosedTicket();

  expect(await countTicketsAfter(device, 29)).toBe(1);
  expect(await countTicketsAfter(device, 2)).toBe(0);
  expect(device.storage.cacheStore.getAllKeys().join()).not.toContain(
    ticket.id,
  );
});

test('keeps a ticket that was reopened', async () => {
  const device = await startWithClosedTicket();
  device.sync.writes.reopenTicket(ticket.id);
  await device.setConnected(true);

  expect(await countTicketsAfter(device, 31)).toBe(1);
});

test('keeps a closed ticket that a mutation refers to', async () => {
  const device = await startWithClosedTicket();
  device.sync.writes.reopenTicket(ticket.id);

  expect(await countTicketsAfter(device, 31)).toBe(1);
});

test('keeps a closed ticket that an upload refers to', async () => {
  const device = await startWithClosedTicket();
  device.setUploads([buildFailedUpload(ticket.id)]);

  expect(await countTicketsAfter(device, 31)).toBe(1);
});
