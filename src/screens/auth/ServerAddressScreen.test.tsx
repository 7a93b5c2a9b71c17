import {screen} from '@testing-library/react-native';

import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {createFakeServices} from '../../../test/fakeServices/createFakeServices';
import {fillField, pressButton} from '../../../test/interactions';
import {launchApp} from '../../../test/renderApp';

const DISCOVERY_REQUEST = /openid-configuration/;

async function submitAddress(server, address = 'desk.example.test') {
  const services = createFakeServices(server);
  services.buildConfig.defaultServerUrl = null;
  await launchApp(services);
  await fillField('Server address', address);
  await pressButton('Continue');
}

test('continues to Sign-in when a Deskrover server answers', async () => {
  await submitAddress(new FakeServer(), 'https://desk.example.test/ ');

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('desk.example.test')).toBeOnTheScreen();
});

test('says when the host is unreachable', async () => {
  const server = new FakeServer();
  server.faults.dropRequest(DISCOVERY_REQUEST);

  await submitAddress(server);

  expect(await screen.findByText(/Can’t reach this server/)).toBeOnTheScreen();
});

test('says that an HTML page with status 200 is another service', async () => {
  const server = new FakeServer();
  server.faults.failRequest(DISCOVERY_REQUEST, 200);

  await submitAddress(server);

  expect(await screen.findByText(/not a Deskrover server/)).toBeOnTheScreen();
});

test('says that another OpenID provider is another service', async () => {
  const server = new FakeServer();
  server.faults.interceptRequest(DISCOVERY_REQUEST, () => ({
    status: 200,
    body: {issuer: 'https://desk.example.test'},
  }));

  await submitAddress(server);

  expect(await screen.findByText(/not a Deskrover server/)).toBeOnTheScreen();
});

test('says that a server that answers 502 is not available', async () => {
  const server = new FakeServer();
  server.faults.failRequest(DISCOVERY_REQUEST, 502);

  await submitAddress(server);

  expect(await screen.findByText(/not available right now/)).toBeOnTheScreen();
});

test('refuses an http address without contacting it', async () => {
  const server = new FakeServer();

  await submitAddress(server, 'http://desk.example.test');

  expect(await screen.findByText(/needs a secure address/)).toBeOnTheScreen();
  expect(server.listRequests(DISCOVERY_REQUEST)).toEqual([]);
});
