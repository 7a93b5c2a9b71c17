import {REQUEST_TIMEOUT_MS} from '../config/limits';
import {UnreachableError} from './errors';

/**
 * Aborts `runTransfer` when it has not called `reportProgress` for `REQUEST_TIMEOUT_MS`.
 * A total timeout would end a slow transfer that is still advancing.
 */
export async function runWithInactivityTimeout<Result>(
  runTransfer: (
    signal: AbortSignal,
    reportProgress: () => void,
  ) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  }

  callerSignal?.addEventListener('abort', abortTransfer);
  if (callerSignal?.aborted) {
    abortTransfer();
  }
  try {
    return await runTransfer(controller.signal, restartTimer);
  } catch (error) {
    if (controller.signal.aborted && !callerSignal?.aborted) {
      throw new UnreachableError(`no progress for ${REQUEST_TIMEOUT_MS} ms`);
    }
    throw error;
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortTransfer);
  }
}
