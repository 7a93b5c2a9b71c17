import {selectIsOnline} from '../../stores/connectionStore';
import type {SyncContext} from '../SyncContext';
import {isSendable, listQueueEntries} from './dependencies';

const SAVE_TIMEOUT_MS = 2_000;

/** Resolves when the mutation is accepted, rejected or blocked, when the device is offline, or after 2 s. */
export function waitForAnswer(
  {outbox, connectionStore, pendingUploads}: SyncContext,
  mutationId: string,
): Promise<void> {
  function isAnswerExpected(): boolean {
    return (
      selectIsOnline(connectionStore.getState()) &&
      listQueueEntries(
        outbox.getState().mutations,
        pendingUploads.listUploads(),
      ).some(entry => entry.mutation.id === mutationId && isSendable(entry))
    );
  }

  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, SAVE_TIMEOUT_MS);
    const unsubscribeFunctions = [
      outbox.subscribe(checkState),
      connectionStore.subscribe(checkState),
    ];

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      resolve();
    }

    function checkState(): void {
      if (!isAnswerExpected()) {
        stopWaiting();
      }
    }

    checkState();
  });
}
