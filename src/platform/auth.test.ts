import {authorize, refresh, revoke} from 'react-native-app-auth';

import {auth} from './auth';

jest.mock('react-native-app-auth', () => ({
  authorize: jest.fn(),
  refresh: jest.fn(),
  revoke: jest.fn(),
}));

const SERVER_URL = 'https://desk.example.test';
const authorizeMock = authorize as jest.Mock;
const refreshMock = refresh as jest.Mock;

beforeEach(() => {
  authorizeMock.mockResolvedValue({accessToken: 'a1', refreshToken: 'r1'});
});

describe('signIn', () => {
  test('returns the tokens of a completed login', async () => {
    expect(await auth.signIn(SERVER_URL)).toEqual({
      status: 'signedIn',
      tokens: {accessToken: 'a1', refreshToken: 'r1'},
    });
  });

  test.each([
    ['https://desk.example.test', false],
    ['http://127.0.0.1:8080', true],
  ])(
    'allows insecure requests to %s in a debug build: %s',
    async (serverUrl, expected) => {
      await auth.signIn(serverUrl);

      expect(authorize).toHaveBeenLastCalledWith(
        expect.objectContaining({
          issuer: serverUrl,
          dangerouslyAllowInsecureHttpRequests: expected,
        }),
      );
    },
  );

  test.each([
    ['authentication_error', 'User cancelled flow'],
    ['authentication_error', 'Data intent is null'],
    [
      'authentication_failed',
      'Vorgang abgebrochen. (org.openid.appauth.general-Fehler -3.)',
    ],
  ])('treats %s with "%s" as cancelled', async (code, message) => {
    authorizeMock.mockRejectedValue({code, message});

    expect(await auth.signIn(SERVER_URL)).toEqual({status: 'cancelled'});
  });

  test.each([
    [
      {code: 'access_denied', message: 'This account is locked.'},
      'This account is locked.',
    ],
    [
      {code: 'service_configuration_fetch_error', message: 'JSON error'},
      'could not be reached',
    ],
    [
      {code: 'token_exchange_failed', message: 'Network error'},
      'could not be reached',
    ],
    [
      {code: 'browser_not_found', message: 'No activity'},
      'needs a web browser',
    ],
    [
      {
        message: 'Invalid ID Token',
        nativeError: 'Issued at time is more than 10 minutes before',
      },
      'date or time',
    ],
  ])('explains the failure %j', async (error, expected) => {
    authorizeMock.mockRejectedValue(error);

    expect(await auth.signIn(SERVER_URL)).toEqual({
      status: 'failed',
      message: expect.stringContaining(expected),
    });
  });

  test('fails when the response has no refresh token', async () => {
    authorizeMock.mockResolvedValue({accessToken: 'a1', refreshToken: ''});

    expect(await auth.signIn(SERVER_URL)).toMatchObject({status: 'failed'});
  });
});

describe('refreshTokens', () => {
  test.each([
    ['r2', 'r2'],
    ['', 'r1'],
    [null, 'r1'],
  ])(
    'given the refresh token %p, continues with %p',
    async (refreshToken, expected) => {
      refreshMock.mockResolvedValue({accessToken: 'a2', refreshToken});

      expect(await auth.refreshTokens(SERVER_URL, 'r1')).toEqual({
        status: 'refreshed',
        tokens: {accessToken: 'a2', refreshToken: expected},
      });
    },
  );

  test.each(['invalid_grant', 'invalid_client', 'unauthorized_client'])(
    'reports %s as refused',
    async code => {
      refreshMock.mockRejectedValue({code});

      expect(await auth.refreshTokens(SERVER_URL, 'r1')).toEqual({
        status: 'refused',
      });
    },
  );

  test.each([
    'token_refresh_failed',
    'service_configuration_fetch_error',
    'server_error',
  ])('rejects on %s, which keeps the session', async code => {
    refreshMock.mockRejectedValue({code});

    await expect(auth.refreshTokens(SERVER_URL, 'r1')).rejects.toEqual({code});
  });

  test('rejects a response without an access token', async () => {
    refreshMock.mockResolvedValue({accessToken: null, refreshToken: null});

    await expect(auth.refreshTokens(SERVER_URL, 'r1')).rejects.toThrow(
      'no access_token',
    );
  });
});

test('revokeToken identifies the public client', async () => {
  await auth.revokeToken(SERVER_URL, 'r1');

  expect(revoke).toHaveBeenCalledWith(
    expect.objectContaining({clientId: 'deskrover-app'}),
    {
      tokenToRevoke: 'r1',
      sendClientId: true,
    },
  );
});
