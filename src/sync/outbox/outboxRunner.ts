import {createRetryTimer} from '../retryTimer';
import type {SyncContext} from '../SyncContext';
import {isSendable, listQueueEntries} from './dependencies';
import type {Mutation} from './Mutation';
import {createMutationSender} from './mutationSender';

/**
 * Returns a function that sends the outbox in order until nothing is sendable or a
 * request fails. A call during a run has no effect, because the run sees new mutations.
 */
export function createOutboxRunner(
  context: SyncContext,
  onRejection: () => void,
): () => Promise<void> {
  const {outbox, pendingUploads, connectionStore, writeCache, stopSignal} =
    context;
  const sendMutation = createMutationSender(context);
  const retryTimer = createRetryTimer(sendMutations);
  let isRunning = false;
  let isPaused = false;
  stopSignal.addEventListener('abort', pause);

  function pause(): void {
    isPaused = true;
    retryTimer.reset();
  }

  function findNextMutation(): Mutation | undefined {
    if (isPaused || !connectionStore.getState().isConnected) {
      return undefined;
    }
    return listQueueEntries(
      outbox.getState().mutations,
      pendingUploads.listUploads(),
    ).find(isSendable)?.mutation;
  }

  /** Resolves false if the mutation must be sent again later. */
  async function sendNextMutation(): Promise<boolean> {
    // The outbox can change while this task waits for the cache writer.
    const mutation = findNextMutation();
    const outcome = mutation && (await sendMutation(mutation));
    if (outcome === 'paused') {
      pause();
    } else if (outcome === 'rejected') {
      onRejection();
    }
    return outcome !== 'retry';
  }

  async function sendMutations(): Promise<void> {
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (findNextMutation()) {
      const isAnswered = await writeCache(sendNextMutation).catch(() => false);
      if (!isAnswered && !isPaused) {
        retryTimer.schedule();
        break;
      }
      retryTimer.reset();
    }
    isRunning = false;
  }

  return sendMutations;
}
