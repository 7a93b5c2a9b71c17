import {act, screen, waitFor} from '@testing-library/react-native';

import {listImportRequests, renderImportExport} from '../../../test/csvImport';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {pressButton} from '../../../test/interactions';
import {queueDocument} from '../../../test/pickers';

test.each(['assets', 'tickets'])(
  'hands the exported %s to the share sheet',
  async resource => {
    const server = new FakeServer();
    server.faults.interceptRequest(`GET /${resource}/export`, () => ({
      status: 200,
      body: 'a,b',
    }));
    const {sharing, fileSystem} = await renderImportExport(server);

    await pressButton(`Export ${resource}`);

    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalledTimes(1));
    const [{path, mimeType}] = sharing.shareFile.mock.calls[0]!;
    expect(mimeType).toBe('text/csv');
    expect(fileSystem.readFile(path).toString()).toBe('a,b');
  },
);

test('reports a failed export and shares nothing', async () => {
  const server = new FakeServer();
  server.faults.refuseRequest('GET /assets/export', 'internal_error');
  const {sharing} = await renderImportExport(server);

  await pressButton('Export assets');

  expect(
    await screen.findByText('The server had a problem. Try again.'),
  ).toBeOnTheScreen();
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

test.each([
  [5_242_881, /One import takes up to 5 MB/],
  [0, /needs a row of column names/],
])(
  'refuses a file of %i bytes without sending it',
  async (sizeBytes, expectedText) => {
    const server = new FakeServer();
    const services = await renderImportExport(server);
    queueDocument(services, 'devices.csv', Buffer.alloc(sizeBytes));

    await pressButton('Choose CSV file');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(listImportRequests(server)).toEqual([]);
  },
);

test('says that a connection is needed while offline', async () => {
  const {connectivity} = await renderImportExport(new FakeServer());

  await act(async () => connectivity.setConnected(false));

  expect(
    screen.getByText('Importing and exporting need a connection.'),
  ).toBeOnTheScreen();
});
