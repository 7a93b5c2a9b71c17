import type {PlatformServices} from '../platform/PlatformServices';
import {createAppearanceStore} from '../stores/appearanceStore';
import type {AppearanceStore} from '../stores/appearanceStore';
import {createConnectionStore} from '../stores/connectionStore';
import type {ConnectionStore} from '../stores/connectionStore';
import {createLinkStore, subscribeToLinks} from '../stores/linkStore';
import type {LinkStore} from '../stores/linkStore';
import {createSessionStore} from '../stores/sessionStore';
import {createSession} from './createSession';
import type {Session} from './createSession';
import {openEncryptedStorage} from './encryptedStorage';

/** The root of the app's state: the session owns an account runtime, which owns a workspace runtime. */
export interface Runtime {
  services: PlatformServices;
  connectionStore: ConnectionStore;
  appearanceStore: AppearanceStore;
  linkStore: LinkStore;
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
  const linkStore = createLinkStore();
  const unsubscribeFromLinks = subscribeToLinks(linkStore);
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
    linkStore,
    session,
    stop: () => {
      unsubscribeFromConnectivity();
      unsubscribeFromLinks();
      session.activeAccountStore.getState().account?.stop();
    },
  };
}
