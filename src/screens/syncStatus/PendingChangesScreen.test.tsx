import {act, screen, waitFor} from '@testing-library/react-native';

import {adminUser, buildAsset} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {createFakeServices} from '../../../test/fakeServices/createFakeServices';
import {fillField, pressButton} from '../../../test/interactions';
import {queuePhoto} from '../../../test/pickers';
import {launchApp} from '../../../test/renderApp';
import {renderTicketDetail} from '../../../test/renderTicketDetail';
import {startRuntime} from '../../../test/startRuntime';
import {enqueueCreate} from '../../../test/sync/enqueueCreate';
import {
  asset,
  site,
  ticket,
  TICKET_FIELDS,
} from '../../../test/sync/startScenario';
import type {ApiClient} from '../../api/client';
import type {WorkspaceRuntime} from '../../runtime/createWorkspaceRuntime';
import {openEditSession} from '../../sync/editing/editSession';

/** Makes changes offline and opens Pending changes. The device reconnects only after `changeOnServer`. */
async function openPendingChanges(
  changeOffline: (workspace: WorkspaceRuntime) => unknown,
  changeOnServer?: (otherClient: ApiClient) => Promise<unknown>,
): Promise<FakeServer> {
  const server = new FakeServer({
    sites: [site],
    tickets: [ticket],
    assets: [asset, buildAsset({siteId: site.id, inventoryNo: 'LT-0420'})],
  });
  const services = createFakeServices(server);
  const {runtime, workspace} = await startRuntime(server, services);
  services.connectivity.setConnected(false);
  queuePhoto(services);
  await changeOffline(workspace);
  runtime.stop();
  await changeOnServer?.(server.createClient(adminUser));
  services.connectivity.setConnected(changeOnServer !== undefined);

  await launchApp(services);
  await pressButton(/^More/);
  await pressButton(/^Pending changes/);
  return server;
}

test('says so when nothing is pending', async () => {
  await openPendingChanges(() => {});

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a conflict offers Review, and the Close behind it says what it waits for', async () => {
  const server = await openPendingChanges(
    ({writes}) => {
      writes.editRecord('tickets', ticket.id, {title: 'My title'});
      writes.closeTicket(ticket.id, 'Replaced roller');
    },
    client =>
      client.patch(`/tickets/${ticket.id}`, {version: 1, title: 'Their title'}),
  );
  expect(await screen.findByText('Waits for 1 edit')).toBeOnTheScreen();

  await pressButton('Review: Edit to #1');
  await pressButton('Keep mine');

  await screen.findByText('Everything is synced');
  expect(server.workspace.listRecords('tickets')).toMatchObject([
    {title: 'My title', status: 'closed'},
  ]);
});

test('a comment on a ticket that was closed meanwhile offers Reopen', async () => {
  const server = await openPendingChanges(
    ({writes}) => writes.addComment(ticket.id, 'Still jams'),
    client =>
      client.post(`/tickets/${ticket.id}/close`, {
        version: 1,
        resolution: 'Their fix',
      }),
  );

  await pressButton('Reopen: Comment on #1');

  await screen.findByText('Everything is synced');
  expect(server.workspace.listRecords('tickets')).toMatchObject([
    {status: 'open', comments: [{body: 'Still jams'}]},
  ]);
});

test('Reopen also retries the failed uploads of the ticket', async () => {
  const {server, services, getServerTicket} = await renderTicketDetail();
  await act(async () => services.connectivity.setConnected(false));
  queuePhoto(services);
  await pressButton('Take photo');
  await screen.findByText('1 image was not uploaded');
  await fillField('Add comment', 'Still jams');
  await pressButton('Send comment');
  await server
    .createClient(adminUser)
    .post(`/tickets/${getServerTicket().id}/close`, {
      version: 1,
      resolution: 'Their fix',
    });
  await act(async () => services.connectivity.setConnected(true));

  await pressButton(/needs your attention/);
  await pressButton('Reopen: Comment on #1');

  await screen.findByText('Everything is synced');
  expect(getServerTicket().files).toMatchObject([{fileName: 'rack.jpg'}]);
});

test('a used inventory number offers Edit, which shows the error beside the field', async () => {
  const server = await openPendingChanges(
    ({writes}) =>
      writes.editRecord('assets', asset.id, {inventoryNo: 'LT-0420'}),
    async () => {},
  );

  await pressButton('Edit: Edit to asset “Core switch (LT-0420)”');
  await screen.findByText('Edit asset');
  expect(screen.getByText('Inventory number already used')).toBeOnTheScreen();
  await fillField('Inventory number', 'LT-0421');
  await pressButton('Save');

  await screen.findByText('Everything is synced');
  expect(server.workspace.getRecord('assets', asset.id).inventoryNo).toBe(
    'LT-0421',
  );
});

test('the draft of a deleted asset can be saved and created again', async () => {
  const server = await openPendingChanges(
    sync =>
      openEditSession(sync, 'assets', asset.id).storeValues({
        notes: 'Fan replaced',
      }),
    client => client.delete(`/assets/${asset.id}`),
  );

  await pressButton(/^Edit to asset “Core switch”/);
  await pressButton('Save');
  await pressButton('Open Pending changes');
  await pressButton(/^Create again/);

  await waitFor(() =>
    expect(server.workspace.listRecords('assets')[1]).toMatchObject({
      name: 'Core switch',
      notes: 'Fan replaced',
    }),
  );
});

test('discarding a new ticket first names what depends on it', async () => {
  await openPendingChanges(sync =>
    sync.writes.addComment(
      enqueueCreate(sync, 'tickets', TICKET_FIELDS),
      'Fan ordered',
    ),
  );

  await pressButton('Discard: New ticket “Printer jam”');
  expect(
    await screen.findByText(
      'This also discards what depends on it: 1 other change.',
    ),
  ).toBeOnTheScreen();
  await pressButton('Discard');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a comment draft shows its text before it is discarded', async () => {
  await openPendingChanges(({writes}) =>
    writes.storeTextDraft('comment', ticket.id, 'Cable swapped'),
  );

  await pressButton('Discard: Comment on #1');
  expect(await screen.findByText('Cable swapped')).toBeOnTheScreen();
  await pressButton('Discard');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a cost draft leads to its ticket, whose cost form holds it', async () => {
  await openPendingChanges(({writes}) =>
    writes.storeCostDraft(ticket.id, {description: 'Patch cable'}),
  );

  await pressButton(/^Cost for #1/);
  await pressButton('Add cost');

  expect(await screen.findByDisplayValue('Patch cable')).toBeOnTheScreen();
});

test('offers Reopen for a refused photo, also with a Close and a Reopen waiting for it', async () => {
  const server = await openPendingChanges(
    async ({uploads, writes}) => {
      await uploads.selectFiles(
        {parentType: 'ticket', parentId: ticket.id},
        'camera',
      );
      writes.closeTicket(ticket.id, 'Cleaned the tray');
      writes.reopenTicket(ticket.id);
    },
    otherClient =>
      otherClient.post(`/tickets/${ticket.id}/close`, {
        version: 1,
        resolution: 'Replaced roller',
      }),
  );
  await pressButton('Retry failed upload of rack.jpg');
  await pressButton('Review failed upload of rack.jpg');

  await pressButton('Reopen and retry');

  await waitFor(() =>
    expect(server.workspace.getRecord('tickets', ticket.id).files).toHaveLength(
      1,
    ),
  );
});
