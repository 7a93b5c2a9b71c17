import {screen} from '@testing-library/react-native';

import {adminUser, buildTicket} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {createFakeServices} from '../../../test/fakeServices/createFakeServices';
import {pressButton} from '../../../test/interactions';
import {queuePhoto} from '../../../test/pickers';
import {launchApp} from '../../../test/renderApp';
import {startRuntime} from '../../../test/startRuntime';
import {deleteMember} from '../../api/members';

/** A member works offline, is removed, reconnects, and opens what was not sent. */
async function renderUnsentWork() {
  const ticket = buildTicket();
  const server = new FakeServer({tickets: [ticket]});
  const services = createFakeServices(server, adminUser);
  const {runtime, workspace} = await startRuntime(server, services);
  services.connectivity.setConnected(false);
  workspace.writes.addComment(ticket.id, 'Cable swapped');
  workspace.writes.storeTextDraft('resolution', ticket.id, 'Port 7 was dead');
  queuePhoto(services);
  await workspace.uploads.selectFiles(
    {parentType: 'ticket', parentId: ticket.id},
    'camera',
  );
  runtime.stop();
  await deleteMember(server.createClient(adminUser), adminUser.id);
  services.connectivity.setConnected(true);
  await launchApp(services);
  await pressButton('Review the unsent work of Ops');
  return services;
}

test('shows a removed member the text of a queued change and of a draft', async () => {
  await renderUnsentWork();

  expect(await screen.findByText('Cable swapped')).toBeOnTheScreen();
  expect(screen.getByText('Port 7 was dead')).toBeOnTheScreen();
});

test('lets a removed member save an unsent photo', async () => {
  const {sharing, fileSystem} = await renderUnsentWork();

  await pressButton('Save rack.jpg to device');

  await screen.findByText('Saved rack.jpg');
  const [{path}] = sharing.saveFile.mock.lastCall!;
  expect(fileSystem.readFile(path).toString()).toBe('content of rack.jpg');
});
