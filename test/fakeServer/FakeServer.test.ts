import {UnreachableError} from '../../src/api/errors';
import {
  adminUser,
  buildSavedQuery,
  buildSite,
  buildTicket,
  ownerUser,
} from '../factories';
import {createAdapter} from './createAdapter';
import {FakeServer} from './FakeServer';

const withKey = {headers: {'Idempotency-Key': 'key-1'}};

test('applies a write once when its response is dropped and its key is repeated', async () => {
  const server = new FakeServer();
  const client = server.createClient(
    ownerUser,
    createAdapter(server.sendRequest),
  );
  const createTicket = () =>
    client.post('/tickets', {title: 'VPN down'}, withKey);
  server.faults.dropResponse('POST /tickets');

  await expect(createTicket()).rejects.toThrow(UnreachableError);
  await expect(createTicket()).resolves.toMatchObject({data: {number: 1}});
  expect(server.workspace.listRecords('tickets')).toHaveLength(1);
});

test('answers a repeated key with 204 after its record was deleted', async () => {
  const client = new FakeServer().createClient(ownerUser);
  const createSite = () =>
    client.post('/sites', {name: 'Depot', code: 'DP'}, withKey);
  const {data: site} = await createSite();
  await client.delete(`/sites/${site.id}`);

  await expect(createSite()).resolves.toMatchObject({status: 204});
});

test('refuses a stale version with the current record', async () => {
  const ticket = buildTicket({version: 2});
  const client = new FakeServer({tickets: [ticket]}).createClient(ownerUser);

  await expect(
    client.patch(`/tickets/${ticket.id}`, {version: 1}),
  ).rejects.toMatchObject({
    status: 409,
    body: {code: 'stale_version', currentRecord: {version: 2}},
  });
});

test('lists only the changes after a cursor', async () => {
  const site = buildSite();
  const client = new FakeServer({
    sites: [site],
    tickets: [buildTicket()],
  }).createClient(ownerUser);
  const {data: firstPage} = await client.get('/changes');
  await client.delete(`/sites/${site.id}`);

  const {data} = await client.get('/changes', {
    params: {cursor: firstPage.nextCursor},
  });

  expect(data).toMatchObject({
    tickets: [],
    deletions: [{resource: 'sites', id: site.id}],
  });
});

test("omits another member's saved queries from the feed", async () => {
  const server = new FakeServer({
    queries: [buildSavedQuery({ownerId: adminUser.id})],
  });

  const {data} = await server.createClient(ownerUser).get('/changes');

  expect(data.queries).toEqual([]);
});
