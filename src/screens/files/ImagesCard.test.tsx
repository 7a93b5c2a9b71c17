import {act, screen, waitFor} from '@testing-library/react-native';

import {adminUser} from '../../../test/factories';
import {pressButton} from '../../../test/interactions';
import {queuePhoto} from '../../../test/pickers';
import {renderTicketDetail} from '../../../test/renderTicketDetail';

async function startDelayedUpload() {
  const app = await renderTicketDetail();
  const chunk = app.server.faults.delayRequest(/^PUT /);
  queuePhoto(app.services);
  await pressButton('Take photo');
  await screen.findByText('0%');
  return {...app, releaseChunk: () => act(async () => chunk.release())};
}

test('shows a tile while the photo is still being compressed', async () => {
  const {services} = await renderTicketDetail();
  services.imageResizer.resizeToJpeg.mockReturnValue(new Promise(() => {}));
  queuePhoto(services);

  await pressButton('Take photo');

  expect(await screen.findByText('Preparing')).toBeOnTheScreen();
  expect(screen.getByText('1 of 20 files')).toBeOnTheScreen();
});

test('asks before it cancels an upload', async () => {
  const {server} = await startDelayedUpload();

  await pressButton('Cancel upload of rack.jpg');
  expect(await screen.findByText(/may be its only copy/)).toBeOnTheScreen();
  await pressButton('Discard');

  expect(await screen.findByText('0 of 20 files')).toBeOnTheScreen();
  expect(server.workspace.files.size).toBe(0);
});

test('keeps the banner after a reconnect until Retry all has uploaded the image', async () => {
  const {services, getServerTicket} = await renderTicketDetail();
  await act(async () => services.connectivity.setConnected(false));
  queuePhoto(services);
  await pressButton('Take photo');
  await screen.findByText('Failed · Retry');
  await act(async () => services.connectivity.setConnected(true));

  await pressButton(/Retry all/);

  await waitFor(() => expect(getServerTicket().files).toHaveLength(1));
  expect(screen.queryByText('1 image was not uploaded')).toBeNull();
});

describe('an upload to a ticket that someone has closed', () => {
  async function reviewRefusedUpload() {
    const app = await startDelayedUpload();
    await act(() =>
      app.server
        .createClient(adminUser)
        .post(`/tickets/${app.getServerTicket().id}/close`, {
          version: 1,
          resolution: 'Replaced roller',
        }),
    );
    await app.releaseChunk();
    await pressButton('Review failed upload of rack.jpg');
    return app;
  }

  test('states the reason, and can be saved to the device', async () => {
    const {services} = await reviewRefusedUpload();
    expect(await screen.findByText('The ticket was closed')).toBeOnTheScreen();

    await pressButton('Save to device');

    await screen.findByText('Saved rack.jpg');
    const [{path}] = services.sharing.saveFile.mock.lastCall!;
    expect(services.fileSystem.readFile(path).toString()).toBe(
      'content of rack.jpg',
    );
  });

  test('is uploaded by Reopen and retry', async () => {
    const {getServerTicket} = await reviewRefusedUpload();

    await pressButton('Reopen and retry');

    await waitFor(() =>
      expect(getServerTicket()).toMatchObject({
        status: 'open',
        files: [{fileName: 'rack.jpg'}],
      }),
    );
  });
});
