import {useStore} from 'zustand';

import {useSnackbar} from '../components/states/useSnackbar';
import type {Upload} from '../domain/files';
import {useWorkspaceRuntime} from './useRuntime';

interface UploadRetry {
  /** False while the device has no network, where a Retry fails at once. */
  canRetry: boolean;
  retryUploads: (failedUploads: readonly Upload[]) => void;
  /** Reopens the ticket, after which its failed uploads start again. */
  reopenAndRetry: (ticketId: string) => void;
}

export function useUploadRetry(): UploadRetry {
  const {uploads, writes, connectionStore, sendMutations} =
    useWorkspaceRuntime();
  const canRetry = useStore(connectionStore, state => state.isConnected);
  const showSnackbar = useSnackbar();

  function retryUploads(failedUploads: readonly Upload[]): void {
    if (!canRetry && failedUploads.length > 0) {
      showSnackbar(
        'No connection. Your files stay on this device until you retry.',
      );
      return;
    }
    failedUploads.forEach(({id}) => uploads.retryUpload(id));
    // An upload waits for its parent's create, which may be in a backoff delay.
    void sendMutations();
  }

  function reopenAndRetry(ticketId: string): void {
    writes.reopenTicket(ticketId);
    retryUploads(
      uploads.listUploads().filter(({parentId}) => parentId === ticketId),
    );
  }

  return {canRetry, retryUploads, reopenAndRetry};
}
