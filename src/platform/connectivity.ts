import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from './PlatformServices';

/** Call once: `NetInfo.configure` removes existing subscriptions. */
export function createConnectivity(): Connectivity {
  // The default reachability check polls a Google host on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
