import {useState} from 'react';

import {useSnackbar} from '../components/states/useSnackbar';
import {describeError} from '../utils/errorText';

interface DirectAction {
  /** Shows `successMessage`, or the reason for the failure, in a snackbar. Never rejects. */
  runAction: (
    action: () => Promise<unknown>,
    successMessage?: string,
  ) => Promise<void>;
  isRunning: boolean;
}

/** Runs an action that does not go through the outbox. */
export function useDirectAction(): DirectAction {
  const showSnackbar = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(
    action: () => Promise<unknown>,
    successMessage?: string,
  ): Promise<void> {
    setIsRunning(true);
    try {
      await action();
      if (successMessage !== undefined) {
        showSnackbar(successMessage);
      }
    } catch (error) {
      showSnackbar(describeError(error));
    }
    setIsRunning(false);
  }

  return {runAction, isRunning};
}
