const FIRST_DELAY_MS = 1_000;
const DEFAULT_MAX_DELAY_MS = 30_000;

interface RetryTimer {
  /** Schedules the callback. The delay doubles with each call until `reset`. */
  schedule: () => void;
  /** Cancels a scheduled call and restores the first delay. */
  reset: () => void;
}

export function createRetryTimer(
  callback: () => void,
  maxDelayMs = DEFAULT_MAX_DELAY_MS,
): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_DELAY_MS;

  return {
    schedule() {
      clearTimeout(timer);
      // The jitter spreads the requests of all devices after a server restart.
      timer = setTimeout(callback, delayMs * (1 - Math.random() / 2));
      delayMs = Math.min(delayMs * 2, maxDelayMs);
    },
    reset() {
      clearTimeout(timer);
      delayMs = FIRST_DELAY_MS;
    },
  };
}
