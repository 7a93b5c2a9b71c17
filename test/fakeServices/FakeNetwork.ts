import type {
  Connectivity,
  SocketFactory,
} from '../../src/platform/PlatformServices';
import type {Transport} from '../fakeServer/createAdapter';
import type {FakeServer} from '../fakeServer/FakeServer';
import {parseRequest} from '../fakeServer/http';

/** One device's connection to the fake server. */
export class FakeNetwork implements Connectivity {
  /** Set to false for a proxy that refuses WebSockets. */
  acceptsSockets = true;
  isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private readonly sockets = new Set<{close: () => void}>();
  private readonly server: FakeServer;

  constructor(server: FakeServer) {
    this.server = server;
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (!isConnected) {
      this.closeSockets();
    }
    this.listeners.forEach(listener => listener(isConnected));
  }

  closeSockets(): void {
    this.sockets.forEach(socket => socket.close());
  }

  subscribe: Connectivity['subscribe'] = listener => {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  };

  sendRequest: Transport = async request => {
    const response = this.isConnected
      ? await this.server.sendRequest(request)
      : null;
    return this.isConnected ? response : null;
  };

  /** Like a real socket, it never calls a handler synchronously. */
  openSocket: SocketFactory = ({
    url,
    accessToken,
    onOpen,
    onMessage,
    onClose,
  }) => {
    const {workspaces, accessTokens} = this.server.database;
    const workspace = workspaces.get(
      parseRequest('GET', url, {}).workspaceId ?? '',
    );
    const userId = accessTokens.get(accessToken)?.id ?? '';
    const emitEvent = (handler: () => void) =>
      void Promise.resolve().then(() => this.sockets.has(socket) && handler());
    const announceRevision = () =>
      emitEvent(() =>
        onMessage(JSON.stringify({revision: workspace?.revision})),
      );
    const socket = {
      close: () => {
        workspace?.revisionListeners.delete(announceRevision);
        if (this.sockets.delete(socket)) {
          void Promise.resolve().then(onClose);
        }
      },
    };

    this.sockets.add(socket);
    if (
      this.isConnected &&
      this.acceptsSockets &&
      workspace?.findRole(userId)
    ) {
      workspace.revisionListeners.add(announceRevision);
      emitEvent(onOpen);
      announceRevision();
    } else {
      socket.close();
    }
    return socket;
  };
}
