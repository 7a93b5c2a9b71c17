import NetInfo from '@react-native-community/netinfo';
import type {NetInfoState} from '@react-native-community/netinfo';

import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns off the reachability requests to an outside host', () => {
  createConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [{isConnected: true, isInternetReachable: false}, true],
  [{isConnected: null}, true],
  [{isConnected: false}, false],
])('reports %j as connected: %s', (state, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall![0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
