import type {TokenSource} from '../api/client';
import type {SocketFactory} from '../platform/PlatformServices';
import {createRetryTimer} from './retryTimer';

const POLL_INTERVAL_MS = 60_000;
/** The server sends a message at least every 25 s. Android reports no dead connection by itself. */
const HEARTBEAT_TIMEOUT_MS = 60_000;

interface LiveUpdateOptions {
  url: string;
  openSocket: SocketFactory;
  tokenSource: TokenSource;
  getCachedRevision: () => number | undefined;
  pullChanges: () => Promise<void>;
}

function parseRevision(message: string): unknown {
  try {
    return JSON.parse(message).revision;
  } catch {
    return null;
  }
}

/**
 * Pulls now, on each new revision that the WebSocket announces, and periodically
 * while the socket is down. Returns the function that stops it.
 */
export function startLiveUpdates({
  url,
  openSocket,
  tokenSource,
  getCachedRevision,
  pullChanges,
}: LiveUpdateOptions): () => void {
  const reconnectTimer = createRetryTimer(connect, POLL_INTERVAL_MS);
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  let socket: ReturnType<SocketFactory> | null = null;
  let isStopped = false;

  function closeSocket(): void {
    const closingSocket = socket;
    socket = null;
    clearTimeout(heartbeatTimer);
    closingSocket?.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    if (!isStopped) {
      reconnectTimer.schedule();
    }
  }

  function restartHeartbeatTimer(): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
  }

  function handleMessage(message: string): void {
    reconnectTimer.reset();
    restartHeartbeatTimer();
    if (parseRevision(message) !== getCachedRevision()) {
      void pullChanges();
    }
  }

  function openConnection(accessToken: string): void {
    const openedSocket: typeof socket = openSocket({
      url,
      accessToken,
      // A replaced socket can still deliver events.
      onOpen: () => socket === openedSocket && restartHeartbeatTimer(),
      onMessage: message => socket === openedSocket && handleMessage(message),
      onClose: () => socket === openedSocket && scheduleReconnect(),
    });
    socket = openedSocket;
    restartHeartbeatTimer();
  }

  async function connect(): Promise<void> {
    // This pull is the polling fallback. It also refreshes an expired token, which a handshake cannot do.
    await pullChanges();
    try {
      const accessToken = await tokenSource.getAccessToken();
      if (!isStopped) {
        openConnection(accessToken);
      }
    } catch {
      scheduleReconnect();
    }
  }

  void connect();
  return () => {
    isStopped = true;
    reconnectTimer.reset();
    closeSocket();
  };
}
