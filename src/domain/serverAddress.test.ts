import {parseServerAddress} from './serverAddress';

test.each([
  'desk.example.test',
  'https://desk.example.test/ ',
  'HTTPS://Desk.Example.Test',
  'desk.example.test:443',
  'https://desk.example.test/?source=mail#top',
])('normalizes %j to the same base URL', address => {
  expect(parseServerAddress(address, false)).toEqual({
    serverUrl: 'https://desk.example.test',
  });
});

test('keeps a port and a path', () => {
  expect(parseServerAddress('intranet:8443/Desk/', false)).toEqual({
    serverUrl: 'https://intranet:8443/Desk',
  });
});

test('accepts an IPv6 address', () => {
  expect(parseServerAddress('[::1]:8443', false)).toEqual({
    serverUrl: 'https://[::1]:8443',
  });
});

test.each([
  'desk example.test',
  'admin@example.test',
  'ftp://desk.example.test',
  'https://',
  'desk.example.test:99999',
])('refuses the malformed address %j', address => {
  expect(parseServerAddress(address, false)).toEqual({problem: 'malformed'});
});

test('reports a blank address as empty', () => {
  expect(parseServerAddress('  ', false)).toEqual({problem: 'empty'});
});

test('refuses http in a release build', () => {
  expect(parseServerAddress('http://desk.example.test', false)).toEqual({
    problem: 'insecure',
  });
});

test('accepts http in a debug build', () => {
  expect(parseServerAddress('http://127.0.0.1:8080', true)).toEqual({
    serverUrl: 'http://127.0.0.1:8080',
  });
});
