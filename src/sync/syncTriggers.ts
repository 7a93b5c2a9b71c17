import type {ConnectionState} from '../stores/connectionStore';
import type {SyncContext} from './SyncContext';

const REACHABILITY_CHECK_DELAY_MS = 5_000;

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
  let uploadCount = 0;
  let reachabilityTimer: ReturnType<typeof setTimeout> | undefined;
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

  function handleReachabilityChange(isServerReachable: boolean): void {
    clearTimeout(reachabilityTimer);
    if (isServerReachable) {
      sendMutations();
    } else {
      // The failed request may be one that nothing repeats, such as a thumbnail's.
      reachabilityTimer = setTimeout(pullChanges, REACHABILITY_CHECK_DELAY_MS);
    }
  }

  function handleConnectionChange(
    state: ConnectionState,
    previousState: ConnectionState,
  ): void {
    if (state.isConnected !== previousState.isConnected) {
      restartTasks();
    } else if (state.isServerReachable !== previousState.isServerReachable) {
      handleReachabilityChange(state.isServerReachable);
    }
  }

  /** A finished upload can unblock a Close. Mere progress must not cut a retry delay short. */
  function handleUploadChange(): void {
    const previousCount = uploadCount;
    uploadCount = pendingUploads.listUploads().length;
    if (uploadCount < previousCount) {
      sendMutations();
    }
  }

  function start(): void {
    uploadCount = pendingUploads.listUploads().length;
    const unsubscribeFunctions = [
      connectionStore.subscribe(handleConnectionChange),
      outbox.subscribe(sendMutations),
      pendingUploads.subscribe(handleUploadChange),
    ];
    stopSignal.addEventListener('abort', () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      clearTimeout(reachabilityTimer);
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
