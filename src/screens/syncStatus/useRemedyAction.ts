import type {Action} from '../../components/controls/Action';
import {useSnackbar} from '../../components/states/useSnackbar';
import {
  usePendingChangeActions,
  useRemedy,
} from '../../hooks/usePendingChanges';
import {useUploadRetry} from '../../hooks/useUploadRetry';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import type {Mutation} from '../../sync/outbox/Mutation';
import {openEditor} from './openEditor';

/** Returns the button that can get a rejected mutation accepted. */
export function useRemedyAction(
  rejected: Mutation,
  onReview: () => void,
): Action {
  const navigation = useWorkspaceNavigation();
  const showSnackbar = useSnackbar();
  const actions = usePendingChangeActions();
  const {reopenAndRetry} = useUploadRetry();
  const remedy = useRemedy(rejected);

  switch (remedy) {
    case 'review':
      return {label: 'Review', onPress: onReview};
    case 'edit':
      return {
        label: 'Edit',
        onPress: () =>
          openEditor(navigation, rejected.resource, rejected.recordId),
      };
    case 'retry':
      return {label: 'Retry', onPress: () => actions.retryMutation(rejected)};
    case 'reopen':
      return {
        label: 'Reopen',
        onPress() {
          reopenAndRetry(rejected.recordId);
          showSnackbar('Ticket reopened');
        },
      };
    case 'recreate':
      return {
        label: 'Create again',
        onPress() {
          actions.recreateRecord(rejected);
          showSnackbar('Created again with your edits');
        },
      };
  }
}
