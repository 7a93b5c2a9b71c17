import type {ConnectionState} from '../stores/connectionStore';
import type {SyncContext} from './SyncContext';

interface SyncTasks {
  pullChanges: () => void;
  sendMutations: () => void;
  /** Returns the function that stops the updates. */
  startLiveUpdates: () => () => void;
}

interface SyncTriggers {
  start: () => void;
  setForeground: (isForeground: boolean) => void;
}

/** Decides when to pull, when to send, and when to keep the WebSocket open. */
export function createSyncTriggers(
  {connectionStore, outbox, pendingUploads, stopSignal}: SyncContext,
  {pullChanges, sendMutations, startLiveUpdates}: SyncTasks,
): SyncTriggers {
  let isForeground = true;
  let stopLiveUpdates: (() => void) | null = null;

  function restartTasks(): void {
    const isLive =
      isForeground &&
      connectionStore.getState().isConnected &&
      !stopSignal.aborted;
    stopLiveUpdates?.();
    stopLiveUpdates = isLive ? startLiveUpdates() : null;
    sendMutations();
  }

  function handleConnectionChange(
    state: ConnectionState,
    previousState: ConnectionState,
  ): void {
    if (state.isConnected !== previousState.isConnected) {
      restartTasks();
    } else if (state.isServerReachable && !previousState.isServerReachable) {
      sendMutations();
    }
  }

  function start(): void {
    const unsubscribeFunctions = [
      connectionStore.subscribe(handleConnectionChange),
      outbox.subscribe(sendMutations),
      pendingUploads.subscribe(sendMutations),
    ];
    stopSignal.addEventListener('abort', () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      stopLiveUpdates?.();
    });
    // Also without a network, so that an empty cache shows an error and no endless skeleton.
    pullChanges();
    restartTasks();
  }

  function setForeground(isNowForeground: boolean): void {
    if (isNowForeground !== isForeground) {
      isForeground = isNowForeground;
      restartTasks();
    }
  }

  return {start, setForeground};
}
