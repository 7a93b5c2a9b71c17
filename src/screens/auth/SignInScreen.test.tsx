import {screen} from '@testing-library/react-native';

import {ownerUser} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {createFakeServices} from '../../../test/fakeServices/createFakeServices';
import {pressButton} from '../../../test/interactions';
import {launchApp, renderApp, restartApp} from '../../../test/renderApp';

async function failSignIn() {
  const services = createFakeServices(new FakeServer());
  services.auth.signIn.mockResolvedValueOnce({
    status: 'failed',
    message: 'Your account is not allowed.',
  });
  await launchApp(services);
  await pressButton('Sign in');
}

test("shows the provider's message when sign-in fails", async () => {
  await failSignIn();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Sign-in failed. Your account is not allowed.',
  );
});

test('opens Workspace select when Retry succeeds', async () => {
  await failSignIn();

  await pressButton('Retry');

  expect(await screen.findByText('Ops')).toBeOnTheScreen();
});

test('returns to Sign-in with an explanation when the session has ended', async () => {
  const server = new FakeServer();
  const services = await renderApp(server);
  server.database.revokeSessions(ownerUser);

  await restartApp(services);

  expect(
    await screen.findByText(/drafts and unsent changes are kept/),
  ).toBeOnTheScreen();
});

test('starts on Retry after the keychain was locked', async () => {
  const services = createFakeServices(new FakeServer());
  jest
    .spyOn(services.secrets, 'getSecret')
    .mockRejectedValueOnce(new Error('the keychain is locked'));
  await launchApp(services);

  await pressButton('Retry');

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
});
