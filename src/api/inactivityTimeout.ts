import {REQUEST_TIMEOUT_MS} from '../config/limits';
import {UnreachableError} from './errors';

/** 128 kbit/s, the slowest connection on which an upload is expected to finish. */
const MIN_UPLOAD_BYTES_PER_MS = 16;

/** An upload passes its progress event. */
type ProgressReporter = (upload?: {loaded: number}) => void;

/**
 * Aborts `runTransfer` when it has not called `reportProgress` for `timeoutMs`.
 * A total timeout would end a slow transfer that is still advancing.
 */
export async function runWithInactivityTimeout<Result>(
  runTransfer: (
    signal: AbortSignal,
    reportProgress: ProgressReporter,
  ) => Promise<Result>,
  callerSignal?: AbortSignal,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const startedAtMs = Date.now();
  let timer = setTimeout(abortTransfer, timeoutMs);

  // `loaded` counts the bytes written to the socket's send buffer, which can hold a
  // whole chunk. No event follows while it drains, so that time is not inactivity.
  function restartTimer({loaded} = {loaded: 0}): void {
    const drainedAtMs = startedAtMs + loaded / MIN_UPLOAD_BYTES_PER_MS;
    const drainDurationMs = Math.max(0, drainedAtMs - Date.now());
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, drainDurationMs + timeoutMs);
  }

  callerSignal?.addEventListener('abort', abortTransfer);
  if (callerSignal?.aborted) {
    abortTransfer();
  }
  try {
    return await runTransfer(controller.signal, restartTimer);
  } catch (error) {
    if (controller.signal.aborted && !callerSignal?.aborted) {
      throw new UnreachableError(`no progress for ${timeoutMs} ms`);
    }
    throw error;
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortTransfer);
  }
}
