import {ownerUser, SERVER_URL} from '../../test/factories';
import {FakeServer} from '../../test/fakeServer/FakeServer';
import {createFakeServices} from '../../test/fakeServices/createFakeServices';
import {SessionEndedError, UnreachableError} from '../api/errors';
import {createSessionTokens} from './sessionTokens';

const rotatedTokens = {accessToken: 'access-2', refreshToken: 'refresh-2'};

async function createRestartedSession() {
  const services = createFakeServices(new FakeServer(), ownerUser);
  await services.secrets.setSecret('refreshToken', 'refresh-1');
  services.auth.refreshTokens.mockResolvedValue({
    status: 'refreshed',
    tokens: rotatedTokens,
  });
  const onRefreshRefused = jest.fn();
  const tokens = createSessionTokens({
    services,
    serverUrl: SERVER_URL,
    initialTokens: null,
    onRefreshRefused,
  });
  return {...services, tokens, onRefreshRefused};
}

test('shares one refresh between concurrent requests', async () => {
  const {tokens, auth} = await createRestartedSession();

  const accessTokens = await Promise.all([
    tokens.getAccessToken(),
    tokens.refreshAccessToken('access-1'),
  ]);

  expect(accessTokens).toEqual(['access-2', 'access-2']);
  expect(auth.refreshTokens).toHaveBeenCalledTimes(1);
});

test('does not refresh again for a 401 on a token that is already replaced', async () => {
  const {tokens, auth} = await createRestartedSession();
  await tokens.getAccessToken();

  await tokens.refreshAccessToken('access-1');

  expect(auth.refreshTokens).toHaveBeenCalledTimes(1);
});

test('stores the rotated refresh token in the keychain', async () => {
  const {tokens, secrets} = await createRestartedSession();

  await tokens.getAccessToken();

  await expect(secrets.getSecret('refreshToken')).resolves.toBe('refresh-2');
});

test('keeps the session when the refresh gets no answer', async () => {
  const {tokens, auth, onRefreshRefused} = await createRestartedSession();
  auth.refreshTokens.mockRejectedValueOnce(new Error('status 503'));

  await expect(tokens.getAccessToken()).rejects.toBeInstanceOf(
    UnreachableError,
  );

  expect(onRefreshRefused).not.toHaveBeenCalled();
});

test('sends the same refresh token again after a lost response', async () => {
  const {tokens, auth} = await createRestartedSession();
  auth.refreshTokens.mockRejectedValueOnce(new Error('timeout'));

  await tokens.getAccessToken().catch(tokens.getAccessToken);

  expect(auth.refreshTokens).toHaveBeenNthCalledWith(
    2,
    SERVER_URL,
    'refresh-1',
  );
});

test('ends the session when the refresh token is refused', async () => {
  const {tokens, auth, onRefreshRefused} = await createRestartedSession();
  auth.refreshTokens.mockResolvedValueOnce({status: 'refused'});

  await expect(tokens.getAccessToken()).rejects.toBeInstanceOf(
    SessionEndedError,
  );

  expect(onRefreshRefused).toHaveBeenCalledTimes(1);
});

test('does not store a token that arrives after sign-out', async () => {
  const {tokens, secrets} = await createRestartedSession();
  const refresh = tokens.getAccessToken();

  tokens.close();

  await expect(refresh).rejects.toBeInstanceOf(SessionEndedError);
  await expect(secrets.getSecret('refreshToken')).resolves.toBe('refresh-1');
});
