import type {PlatformServices} from '../platform/PlatformServices';
import {createAppearanceStore} from '../stores/appearanceStore';
import type {AppearanceStore} from '../stores/appearanceStore';
import {createConnectionStore} from '../stores/connectionStore';
import type {ConnectionStore} from '../stores/connectionStore';
import {createSessionStore} from '../stores/sessionStore';
import {createSession} from './createSession';
import type {Session} from './createSession';
import {openEncryptedStorage} from './encryptedStorage';

/** The root of the app's state: the session owns an account runtime, which owns a workspace runtime. */
export interface Runtime {
  services: PlatformServices;
  connectionStore: ConnectionStore;
  appearanceStore: AppearanceStore;
  session: Session;
  stop: () => void;
}

export async function createRuntime(
  services: PlatformServices,
): Promise<Runtime> {
  const openStore = await openEncryptedStorage(services);
  const deviceStore = openStore('device');

  const connectionStore = createConnectionStore();
  const unsubscribeFromConnectivity = services.connectivity.subscribe(
    isConnected => connectionStore.setState({isConnected}),
  );
  const session = createSession({
    services,
    openStore,
    connectionStore,
    store: createSessionStore(
      deviceStore,
      services.buildConfig.defaultServerUrl,
    ),
  });

  return {
    services,
    connectionStore,
    appearanceStore: createAppearanceStore(deviceStore),
    session,
    stop: () => {
      unsubscribeFromConnectivity();
      session.activeAccountStore.getState().account?.stop();
    },
  };
}
