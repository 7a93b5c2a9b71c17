import {ownerUser} from '../../test/factories';
import {createAdapter} from '../../test/fakeServer/createAdapter';
import {FakeServer} from '../../test/fakeServer/FakeServer';
import {FakeFileSystem} from '../../test/fakeServices/FakeFileSystem';
import {downloadExport, importAssets} from './csv';
import {UnreachableError} from './errors';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The server answers the next request with `body` after `delayMs`. */
function createFixture(delayMs: number, body: unknown) {
  const server = new FakeServer();
  server.faults.interceptRequest(
    () => true,
    () =>
      new Promise(resolve =>
        setTimeout(() => resolve({status: 200, body}), delayMs),
      ),
  );
  return {
    client: server.createClient(ownerUser, createAdapter(server.sendRequest)),
    fileSystem: new FakeFileSystem(server.sendRequest),
  };
}

test('waits for an import that takes the server 50 s', async () => {
  const {client, fileSystem} = createFixture(50_000, {createdCount: 20_000});
  const file = {path: '/a.csv', fileName: 'a.csv', mimeType: 'text/csv'};
  fileSystem.writeFile(file.path, Buffer.from('a,b'));

  const [result] = await Promise.all([
    importAssets(client, fileSystem, {file, options: {}, dryRun: false}),
    jest.runAllTimersAsync(),
  ]);

  expect(result.createdCount).toBe(20_000);
});

test('waits for an export that takes the server 50 s', async () => {
  const {client, fileSystem} = createFixture(50_000, 'a,b');

  await Promise.all([
    downloadExport(client, fileSystem, 'tickets', '/tickets.csv'),
    jest.runAllTimersAsync(),
  ]);

  expect(fileSystem.readFile('/tickets.csv').toString()).toBe('a,b');
});

test('aborts an export without a response for 60 s', async () => {
  const {client, fileSystem} = createFixture(61_000, 'a,b');

  await expect(
    Promise.all([
      downloadExport(client, fileSystem, 'tickets', '/tickets.csv'),
      jest.runAllTimersAsync(),
    ]),
  ).rejects.toThrow(UnreachableError);
});
