import {adminUser, buildAsset} from '../../test/factories';
import {runPendingWork, startUploadDevice} from '../../test/UploadDevice';
import type {UploadDevice} from '../../test/UploadDevice';

let device: UploadDevice;

beforeEach(async () => {
  device = await startUploadDevice();
});

async function closeOnOtherDevice(): Promise<void> {
  await device.server
    .createClient(adminUser)
    .post(`/tickets/${device.ticket.id}/close`, {
      version: 1,
      resolution: 'Replaced roller',
    });
}

test('moves a finished upload into the download cache', async () => {
  await device.takePhoto();
  await device.setConnected(false);

  const {path} = await device.workspace.exportFile(
    device.listServerFiles()[0]!,
  );

  expect(device.services.fileSystem.readFile(path).toString()).toBe(
    'content of rack.jpg',
  );
  expect(device.listDurableContents()).toEqual([]);
  expect(device.services.fileSystem.listPaths('/temporary')).toEqual([]);
});

test('uploads at most two files at once', async () => {
  const firstChunk = device.server.faults.delayRequest(/^PUT /);
  device.server.faults.delayRequest(/^PUT /);

  await device.chooseImages(['a.jpg', 'b.jpg', 'c.jpg']);
  expect(device.listUploadStates().map(({status}) => status)).toEqual([
    'uploading',
    'uploading',
    'waiting',
  ]);

  firstChunk.release();
  await runPendingWork();
  expect(device.listServerFiles().map(({state}) => state)).toEqual([
    'ready',
    'uploading',
    'ready',
  ]);
});

test('continues after a server error for the second of three photos, and Retry gives three records', async () => {
  device.server.faults.refuseRequest(
    ({body}) => JSON.stringify(body ?? '').includes('b.jpg'),
    'internal_error',
    3,
  );

  await device.chooseImages(['a.jpg', 'b.jpg', 'c.jpg']);
  expect(device.workspace.uploads.listUploads()).toMatchObject([
    {fileName: 'b.jpg', state: {failure: 'internal_error'}},
  ]);

  await device.retryAll();
  expect(device.listServerFiles().map(({state}) => state)).toEqual([
    'ready',
    'ready',
    'ready',
  ]);
});

test('fails at once when offline, and does not replay on reconnect', async () => {
  await device.setConnected(false);
  await device.takePhoto();

  await device.setConnected(true);

  expect(device.listUploadStates()).toMatchObject([{failure: 'offline'}]);
  expect(device.server.listRequests('POST /files')).toEqual([]);
});

test('fails a running upload as soon as the network is lost', async () => {
  device.server.faults.delayRequest(/^PUT /);
  await device.takePhoto();

  device.services.connectivity.setConnected(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.listUploadStates()).toMatchObject([
    {failure: 'connection_lost'},
  ]);
});

test('finds a photo after an app update has changed the durable directory', async () => {
  const {fileSystem} = device.services;
  device.server.faults.delayRequest(/^PUT /);
  await device.takePhoto();
  const [path = ''] = fileSystem.listPaths('/durable');
  await fileSystem.moveFile(path, path.replace('/durable', '/updated'));
  fileSystem.durableDirectory = '/updated';

  await device.startApp();
  await device.retryAll();

  expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
});

test('removes a failed upload that the feed reports as ready', async () => {
  device.server.faults.dropResponse(/complete$/, 3);
  await device.takePhoto();

  await device.workspace.pullChanges();
  await runPendingWork();

  expect(device.listUploadStates()).toEqual([]);
  expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
});

test('finishes a confirmed upload offline, after the process ended before its removal', async () => {
  jest
    .spyOn(device.workspace.downloads, 'addContent')
    .mockReturnValue(new Promise(() => {}));
  await device.takePhoto();
  device.runtime?.stop();
  await device.setConnected(false);

  await device.startApp();

  expect(device.listUploadStates()).toEqual([]);
  expect(device.listDurableContents()).toEqual([]);
});

test('keeps a photo that a closed ticket refuses, and uploads it after Reopen', async () => {
  const chunk = device.server.faults.delayRequest(/^PUT /);
  await device.takePhoto();
  await closeOnOtherDevice();
  chunk.release();
  await runPendingWork();
  expect(device.listUploadStates()).toMatchObject([{failure: 'ticket_closed'}]);

  device.workspace.writes.reopenTicket(device.ticket.id);
  await device.retryAll();

  expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
});

test('keeps a photo whose asset was deleted', async () => {
  device.parent = {parentType: 'asset', parentId: buildAsset().id};

  await device.takePhoto();

  expect(device.listUploadStates()).toMatchObject([{failure: 'not_found'}]);
  expect(device.listDurableContents()).toEqual(['content of rack.jpg']);
});

test('sends a queued Close only after the earlier upload is ready', async () => {
  const getStatus = () =>
    device.server.workspace.getRecord('tickets', device.ticket.id).status;
  await device.setConnected(false);
  await device.takePhoto();
  device.workspace.writes.closeTicket(device.ticket.id, 'Replaced roller');

  await device.setConnected(true);
  expect(getStatus()).toBe('open');

  await device.retryAll();
  expect(getStatus()).toBe('closed');
  expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
});

test('uploads a photo that follows a queued Close and Reopen', async () => {
  const {server, ticket, workspace} = device;
  await device.setConnected(false);
  workspace.writes.closeTicket(ticket.id, 'Cleaned the tray');
  workspace.writes.reopenTicket(ticket.id);
  await device.takePhoto();
  const closeResponse = server.faults.delayResponse(/close$/);
  await device.setConnected(true);

  await device.retryAll();
  closeResponse.release();
  await runPendingWork();

  expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
});

test("Reopen unblocks a queued Close that waits for a photo refused after another member's Close", async () => {
  const {server, ticket, workspace} = device;
  await device.setConnected(false);
  await device.takePhoto();
  workspace.writes.closeTicket(ticket.id, 'Cleaned the tray');
  await closeOnOtherDevice();
  await device.setConnected(true);
  await device.retryAll();

  workspace.writes.reopenTicket(ticket.id);
  await device.retryAll();

  expect(server.workspace.getRecord('tickets', ticket.id).files).toHaveLength(
    1,
  );
  expect(server.listRequests(/close$/)).not.toEqual([]);
});

describe('discarding', () => {
  test('cancels a running upload, on the device and on the server', async () => {
    const chunk = device.server.faults.delayResponse(/^PUT /);
    await device.takePhoto();

    await device.workspace.deleteFile(device.getFirstUpload());
    chunk.release();
    await runPendingWork();

    expect(device.listUploadStates()).toEqual([]);
    expect(device.listDurableContents()).toEqual([]);
    expect(device.listServerFiles()).toEqual([]);
  });

  test("offline frees the server's slot after a restart and a reconnect", async () => {
    device.server.faults.delayRequest(/^PUT /);
    await device.takePhoto();
    await device.setConnected(false);
    await device.workspace.deleteFile(device.getFirstUpload());
    await device.startApp();
    expect(device.listServerFiles()).toHaveLength(1);

    await device.setConnected(true);

    expect(device.listServerFiles()).toEqual([]);
  });
});

test('a compression during which the process ended does not run again at start', async () => {
  device.services.imageResizer.resizeToJpeg.mockReturnValueOnce(
    new Promise(() => {}),
  );
  await device.takePhoto();

  await device.startApp();

  expect(device.listUploadStates()).toMatchObject([
    {status: 'failed', failure: 'interrupted'},
  ]);
});
