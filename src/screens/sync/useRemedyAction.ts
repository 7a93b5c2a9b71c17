import type {Action} from '../../components/controls/Action';
import {useSnackbar} from '../../components/states/useSnackbar';
import {
  usePendingChangeActions,
  useRemedy,
} from '../../hooks/usePendingChanges';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import type {Mutation} from '../../sync/outbox/Mutation';

function openEditor(
  {navigate}: ReturnType<typeof useWorkspaceNavigation>,
  {resource, recordId}: Mutation,
): void {
  switch (resource) {
    case 'tickets':
      return navigate('TicketEditor', {ticketId: recordId});
    case 'assets':
      return navigate('AssetEditor', {assetId: recordId});
    case 'sites':
      return navigate('SiteEditor', {siteId: recordId});
    case 'contracts':
      return navigate('ContractEditor', {contractId: recordId});
    case 'categories':
      return navigate('CategoryEditor', {categoryId: recordId});
    case 'templates':
      return navigate('TemplateEditor', {templateId: recordId});
    case 'queries':
      return navigate('QueryEditor', {queryId: recordId});
  }
}

/** Returns the button that can get a rejected mutation accepted. */
export function useRemedyAction(
  rejected: Mutation,
  onReview: () => void,
): Action {
  const navigation = useWorkspaceNavigation();
  const showSnackbar = useSnackbar();
  const actions = usePendingChangeActions();
  const remedy = useRemedy(rejected);

  switch (remedy) {
    case 'review':
      return {label: 'Review', onPress: onReview};
    case 'edit':
      return {label: 'Edit', onPress: () => openEditor(navigation, rejected)};
    case 'retry':
      return {label: 'Retry', onPress: () => actions.retryMutation(rejected)};
    case 'reopen':
      return {
        label: 'Reopen',
        onPress() {
          actions.reopenTicket(rejected.recordId);
          showSnackbar('Ticket reopened');
        },
      };
    case 'recreate':
      return {
        label: 'Create again',
        onPress() {
          actions.recreateRecord(rejected.recordId);
          showSnackbar('Created again with your edits');
        },
      };
  }
}
