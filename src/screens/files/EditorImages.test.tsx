import {act, screen, waitFor} from '@testing-library/react-native';

import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {fillField, pressButton} from '../../../test/interactions';
import {queueImages} from '../../../test/pickers';
import {renderApp, restartApp} from '../../../test/renderApp';

async function stageTwoImages({isConnected}: {isConnected: boolean}) {
  const server = new FakeServer();
  const services = await renderApp(server);
  await act(async () => services.connectivity.setConnected(isConnected));
  queueImages(services, ['front.jpg', 'rear.jpg']);
  await pressButton('Create');
  await pressButton('Add image');
  await pressButton('Choose images');
  await screen.findByLabelText('Discard rear.jpg');
  return {server, services};
}

async function saveTicket(): Promise<void> {
  await fillField('Title', 'Switch fan noisy');
  await pressButton('Save');
}

function waitForTicketWithImages(server: FakeServer): Promise<void> {
  return waitFor(() =>
    expect(server.workspace.listRecords('tickets')).toMatchObject([
      {
        title: 'Switch fan noisy',
        files: [{fileName: 'front.jpg'}, {fileName: 'rear.jpg'}],
      },
    ]),
  );
}

test('restores the images of an unsaved ticket after a restart, and uploads them on Save', async () => {
  const {server, services} = await stageTwoImages({isConnected: true});

  await restartApp(services);
  await pressButton('Create');
  expect(await screen.findByLabelText('Open front.jpg')).toBeOnTheScreen();
  expect(server.listRequests('POST /files')).toEqual([]);

  await saveTicket();
  await waitForTicketWithImages(server);
});

test('keeps both photos of a ticket created offline through a restart, and Retry all uploads them', async () => {
  const {server, services} = await stageTwoImages({isConnected: false});
  await saveTicket();
  await screen.findByText('Timeline');

  await restartApp(services);
  await act(async () => services.connectivity.setConnected(true));
  expect(
    await screen.findByText('2 images were not uploaded'),
  ).toBeOnTheScreen();

  await pressButton(/Retry all/);
  await waitForTicketWithImages(server);
});
