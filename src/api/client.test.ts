import {ownerUser, SERVER_URL} from '../../test/factories';
import {createAdapter} from '../../test/fakeServer/createAdapter';
import {FakeServer} from '../../test/fakeServer/FakeServer';
import {getCurrentUser} from './account';
import {createApiClient} from './client';
import {UnexpectedResponseError, UnreachableError} from './errors';

function createFixture() {
  const server = new FakeServer();
  const onReachabilityChange = jest.fn();
  const client = createApiClient({
    baseUrl: SERVER_URL,
    adapter: createAdapter(server.sendRequest),
    tokenSource: server.createTokenSource(ownerUser),
    onReachabilityChange,
  });
  return {server, client, onReachabilityChange};
}

test('repeats a request with a new token after a 401', async () => {
  const {server, client} = createFixture();
  server.faults.refuseRequest('GET /me', 'unauthenticated');

  await expect(getCurrentUser(client)).resolves.toEqual(ownerUser);
});

test('repeats a request only once when the new token is refused too', async () => {
  const {server, client} = createFixture();
  server.faults.refuseRequest('GET /me', 'unauthenticated', Infinity);

  await expect(getCurrentUser(client)).rejects.toMatchObject({status: 401});
  expect(server.listRequests('GET /me')).toHaveLength(2);
});

test('rejects with the error body of the API', async () => {
  const {server, client} = createFixture();
  server.faults.refuseRequest('GET /me', 'forbidden');

  await expect(getCurrentUser(client)).rejects.toMatchObject({
    status: 403,
    body: {code: 'forbidden'},
  });
});

test('rejects an HTML page with status 200 as an unexpected response', async () => {
  const {server, client} = createFixture();
  server.faults.failRequest('GET /me', 200);

  await expect(getCurrentUser(client)).rejects.toBeInstanceOf(
    UnexpectedResponseError,
  );
});

test.each([502, 503, 504])('treats status %i as unreachable', async status => {
  const {server, client} = createFixture();
  server.faults.failRequest('GET /me', status);

  await expect(getCurrentUser(client)).rejects.toBeInstanceOf(UnreachableError);
});

test('reports the server as unreachable after a lost request, and as reachable after the next answer', async () => {
  const {server, client, onReachabilityChange} = createFixture();
  server.faults.dropRequest('GET /me');

  await getCurrentUser(client).catch(() => getCurrentUser(client));

  expect(onReachabilityChange.mock.calls).toEqual([[false], [true]]);
});
