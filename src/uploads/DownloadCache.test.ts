import {buildTicket, ownerUser} from '../../test/factories';
import {seedFile} from '../../test/fakeServer/storedFiles';
import {runPendingWork, startUploadDevice} from '../../test/UploadDevice';
import type {UploadDevice} from '../../test/UploadDevice';
import {UnexpectedResponseError, UnreachableError} from '../api/errors';
import type {FileRecord} from '../api/types';
import {DownloadCache} from './DownloadCache';

let device: UploadDevice;

beforeEach(async () => {
  device = await startUploadDevice();
});

function seedAttachment(content: string, fileName = 'scan.jpg'): FileRecord {
  return seedFile(
    device.server.workspace,
    {...device.parent, kind: 'attachment', fileName},
    Buffer.from(content),
  );
}

async function readContent(file: FileRecord): Promise<string> {
  const path = await device.workspace.downloads.fetchContent(file);
  return device.services.fileSystem.readFile(path).toString();
}

test('gives three files of one name their own content, also offline after a restart', async () => {
  const files = ['first', 'second', 'third'].map(content =>
    seedAttachment(content),
  );
  await Promise.all(files.map(readContent));
  await device.setConnected(false);
  await device.startApp();

  expect(await Promise.all(files.map(readContent))).toEqual([
    'first',
    'second',
    'third',
  ]);
});

test('shares one request between concurrent readers', async () => {
  const file = seedAttachment('log');

  await Promise.all([readContent(file), readContent(file)]);

  expect(device.server.listRequests(/content$/)).toHaveLength(1);
});

test('downloads a file again after the operating system has deleted it', async () => {
  const file = seedAttachment('log');
  await readContent(file);
  await device.services.fileSystem.deletePath('/cache');

  expect(await readContent(file)).toBe('log');
});

test('downloads a file after the directory could not be read at start', async () => {
  const file = seedAttachment('log');
  jest
    .spyOn(device.services.fileSystem, 'listFiles')
    .mockRejectedValueOnce(new Error('the directory was deleted'));

  await device.startApp();

  expect(await readContent(file)).toBe('log');
});

test('refreshes an expired access token', async () => {
  const file = seedAttachment('log');
  await runPendingWork();
  device.server.database.expireAccessTokens();

  expect(await readContent(file)).toBe('log');
});

test("rejects with the API's error, and stores no error body", async () => {
  device.server.faults.refuseRequest(/content$/, 'not_found');

  await expect(readContent(seedAttachment('log'))).rejects.toMatchObject({
    body: {code: 'not_found'},
  });
  expect(device.services.fileSystem.listPaths('/cache')).toEqual([]);
});

test("stores a captive portal's page neither as content nor as a thumbnail", async () => {
  const file = seedAttachment('log');
  device.server.faults.failRequest(/^GET \/files/, 200, 2);

  await expect(readContent(file)).rejects.toThrow(UnexpectedResponseError);
  await expect(
    device.workspace.downloads.fetchThumbnail(file.id),
  ).rejects.toThrow(UnexpectedResponseError);
  expect(device.services.fileSystem.listPaths('/cache')).toEqual([]);
});

test('ends a stalled download after 15 s', async () => {
  device.server.faults.delayResponse(/content$/);
  const outcome = readContent(seedAttachment('log')).catch(error => error);

  await jest.advanceTimersByTimeAsync(15_001);

  expect(await outcome).toBeInstanceOf(UnreachableError);
});

test('evicts the least recently used file before any thumbnail', async () => {
  const downloads = new DownloadCache({
    client: device.server.createClient(ownerUser),
    fileSystem: device.services.fileSystem,
    directory: '/bounded',
    maxSizeBytes: 350,
    stopSignal: new AbortController().signal,
  });
  const files = ['a', 'b', 'c'].map(letter =>
    seedAttachment(letter.repeat(100)),
  );
  await downloads.fetchThumbnail(files[0]!.id);

  for (const index of [0, 1, 0, 2]) {
    await jest.advanceTimersByTimeAsync(1);
    await downloads.fetchContent(files[index]!);
  }

  expect(files.map(file => downloads.getContentStatus(file))).toEqual([
    'cached',
    'remote',
    'cached',
  ]);
  expect(downloads.getSizeBytes()).toBe(303);
  expect(device.services.fileSystem.listPaths('/bounded')).toHaveLength(3);
});

test('Clear offline cache deletes downloads and keeps unsent photos', async () => {
  await readContent(seedAttachment('log'));
  await device.setConnected(false);
  await device.takePhoto();

  await device.workspace.clearCache();

  expect(device.services.fileSystem.listPaths('/cache')).toEqual([]);
  expect(device.listDurableContents()).toEqual(['content of rack.jpg']);
});

describe('prefetch', () => {
  const seedImage = (parentId = device.ticket.id) =>
    seedFile(device.server.workspace, {parentId}).id;
  const hasThumbnail = (fileId: string) =>
    device.workspace.downloads.hasThumbnail(fileId);

  test('covers every image of unclosed tickets, and none of closed ones', async () => {
    const closedTicket = device.server.workspace.putRecord(
      'tickets',
      buildTicket({status: 'closed'}),
    );
    const imageIds = [seedImage(), seedImage(), seedImage(closedTicket.id)];

    await runPendingWork();

    expect(imageIds.map(hasThumbnail)).toEqual([true, true, false]);
  });

  test('resumes at the next pull after a lost connection', async () => {
    device.server.faults.dropRequest(/thumbnail$/, Infinity);
    const imageId = seedImage();
    await runPendingWork();
    device.server.faults.clearFaults();

    await device.workspace.pullChanges();
    await runPendingWork();

    expect(hasThumbnail(imageId)).toBe(true);
  });

  test('asks once for an image that has no thumbnail', async () => {
    device.server.faults.refuseRequest(/thumbnail$/, 'not_found', Infinity);
    seedImage();
    await runPendingWork();

    await device.workspace.pullChanges();
    await runPendingWork();

    expect(device.server.listRequests(/thumbnail$/)).toHaveLength(1);
  });
});
