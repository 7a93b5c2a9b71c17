import {randomBytes} from 'node:crypto';

import {ownerUser} from '../../test/factories';
import {computeSha256} from '../../test/fakeServer/storedFiles';
import {startUploadDevice} from '../../test/UploadDevice';
import type {UploadDevice} from '../../test/UploadDevice';

const THREE_CHUNKS = randomBytes(1_500_000);

let device: UploadDevice;

beforeEach(async () => {
  device = await startUploadDevice();
});

test.each([
  [716_800, 1],
  [716_801, 2],
  [5_242_880, 8],
])(
  'sends %i bytes in %i chunks, and downloads the same SHA-256',
  async (sizeBytes, chunkCount) => {
    const content = randomBytes(sizeBytes);
    await device.chooseFile('dump.bin', content);
    const {downloads} = device.workspace;
    await downloads.clear();

    const path = await downloads.fetchContent(device.listServerFiles()[0]!);

    expect(device.listSentChunkIndexes()).toHaveLength(chunkCount);
    expect(await device.services.fileSystem.computeSha256(path)).toBe(
      computeSha256(content),
    );
  },
);

test('succeeds at the third attempt of a chunk', async () => {
  device.server.faults.dropRequest(/chunks\/1$/, 2);

  await device.chooseFile('dump.bin', THREE_CHUNKS);

  expect(device.listSentChunkIndexes()).toEqual([0, 1, 1, 1, 2]);
  expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
});

describe('after three lost attempts of the second chunk', () => {
  beforeEach(async () => {
    device.server.faults.dropRequest(/chunks\/1$/, 3);
    await device.chooseFile('dump.bin', THREE_CHUNKS);
  });

  test('the upload has failed, with the percentage that it reached', () => {
    expect(device.listUploadStates()).toEqual([
      {status: 'failed', failure: 'connection_lost', percent: 47},
    ]);
  });

  test('Retry after a restart sends only the missing chunks', async () => {
    await device.startApp();
    await device.retryAll();

    expect(device.listSentChunkIndexes().slice(4)).toEqual([1, 2]);
    expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
  });

  test('Retry starts again when the server has deleted the unfinished upload', async () => {
    device.server.workspace.files.clear();
    await device.retryAll();

    expect(device.listSentChunkIndexes().slice(4)).toEqual([0, 1, 2]);
    expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
  });
});

test('repeats a complete request whose response never arrives, and stores one record', async () => {
  device.server.faults.delayResponse(/complete$/);
  await device.takePhoto();
  expect(device.listUploadStates()).toEqual([{status: 'uploading'}]);

  await jest.advanceTimersByTimeAsync(11_000);

  expect(device.listUploadStates()).toEqual([]);
  expect(
    device.workspace.cache.getRecord('tickets', device.ticket.id)?.files,
  ).toHaveLength(1);
});

test('keeps a file that the server reports as incomplete', async () => {
  device.server.faults.interceptRequest(/chunks\/1$/, () => ({status: 204}));

  await device.chooseFile('dump.bin', Buffer.alloc(900_000));

  expect(device.listUploadStates()).toMatchObject([
    {failure: 'upload_incomplete'},
  ]);
  expect(device.listServerFiles()).toMatchObject([{state: 'uploading'}]);
});

test("does not take a captive portal's page for a confirmation", async () => {
  device.server.faults.failRequest(/complete$/, 200, 3);

  await device.takePhoto();

  expect(device.listUploadStates()).toMatchObject([
    {failure: 'unexpected_response'},
  ]);
  expect(device.listDurableContents()).toEqual(['content of rack.jpg']);
});

test('does not repeat a refused request', async () => {
  device.server.faults.refuseRequest('POST /files', 'file_limit_reached');

  await device.takePhoto();

  expect(device.listUploadStates()).toMatchObject([
    {failure: 'file_limit_reached'},
  ]);
  expect(device.server.listRequests('POST /files')).toHaveLength(1);
});

test('shows a file whose session expired after its first chunk, and Retry stores one record', async () => {
  const {faults, database} = device.server;
  faults.interceptRequest(/chunks\/0$/, runRoute => {
    const response = runRoute();
    database.revokeSessions(ownerUser);
    return response;
  });
  await device.chooseFile('dump.bin', Buffer.alloc(900_000));

  await device.startApp();
  expect(device.services.auth.signIn).toHaveBeenCalledTimes(2);
  expect(device.listUploadStates()).toMatchObject([{failure: 'interrupted'}]);

  await device.retryAll();
  expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
});
